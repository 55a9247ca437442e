import type { SqlValue } from '../adapters/database/types';
import { AppError } from '../domain/errors';
import type { Camera, CameraInput, CameraLabel, Session } from '../domain/sessions/types';
import type { Sql } from './database';
import { listSourcesByIds, NEWEST_SOURCE_ID_SQL } from './syncSourceRepository';

/** One row per camera. */
interface SessionRow extends Omit<Session, 'cameras'> {
  cameraId: string;
  label: CameraLabel;
  inputJson: string | null;
  sourceId: string;
}

export type SessionColumns = Omit<Session, 'cameras' | 'markerCount' | 'projectName'>;

async function selectSessions(sql: Sql, clauses: string, parameters: SqlValue[] = []): Promise<Session[]> {
  const rows = await sql.getAll<SessionRow>(
    `SELECT sessions.id, project_id AS projectId, projects.name AS projectName, sessions.name,
       camera_mode AS cameraMode, frame_rate AS frameRate, camera_target AS cameraTarget,
       recording_since_ms AS recordingSinceMs, marker_count AS markerCount, sessions.created_at AS createdAt,
       cameras.id AS cameraId, label, input_json AS inputJson, ${NEWEST_SOURCE_ID_SQL} AS sourceId
     FROM sessions
     JOIN projects ON projects.id = project_id
     JOIN cameras ON cameras.session_id = sessions.id
     ${clauses}`,
    parameters,
  );
  const sources = await listSourcesByIds(
    sql,
    rows.map((row) => row.sourceId),
  );
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  const sessionsById = new Map<string, Session>();
  for (const { cameraId, label, inputJson, sourceId, ...columns } of rows) {
    const source = sourcesById.get(sourceId);
    if (source === undefined) throw new Error(`cameraId "${cameraId}" has no sync source`);
    const input = inputJson === null ? null : (JSON.parse(inputJson) as CameraInput);
    const session = sessionsById.get(columns.id) ?? { ...columns, cameras: [] };
    session.cameras.push({ id: cameraId, sessionId: session.id, label, source, input });
    sessionsById.set(session.id, session);
  }
  return [...sessionsById.values()];
}

/** Newest first. */
export function listSessions(sql: Sql, projectId: string): Promise<Session[]> {
  return selectSessions(sql, 'WHERE project_id = ? ORDER BY sessions.rowid DESC, label', [projectId]);
}

export async function getSession(sql: Sql, sessionId: string): Promise<Session> {
  const [session] = await selectSessions(sql, 'WHERE sessions.id = ? ORDER BY label', [sessionId]);
  if (session === undefined) throw new AppError('sessionNotFound', `No session has the id "${sessionId}"`);
  return session;
}

export async function getCamera(sql: Sql, cameraId: string): Promise<{ session: Session; camera: Camera }> {
  const [session] = await selectSessions(
    sql,
    'WHERE sessions.id = (SELECT session_id FROM cameras WHERE id = ?) ORDER BY label',
    [cameraId],
  );
  const camera = session?.cameras.find(({ id }) => id === cameraId);
  if (session === undefined || camera === undefined) {
    throw new AppError('sessionNotFound', `No camera has the id "${cameraId}"`);
  }
  return { session, camera };
}

/** Returns the session opened last and the one that is recording, in that order and without repeats. */
export function listOpenedAndRecordingSessions(sql: Sql): Promise<Session[]> {
  return selectSessions(
    sql,
    `WHERE sessions.id IN (
       SELECT id FROM sessions WHERE open_sequence = (SELECT max(open_sequence) FROM sessions)
       UNION ALL SELECT id FROM sessions WHERE recording_since_ms IS NOT NULL)
     ORDER BY open_sequence DESC, label`,
  );
}

export async function saveSession(sql: Sql, session: SessionColumns): Promise<void> {
  await sql.run(
    `INSERT INTO sessions (id, project_id, name, camera_mode, frame_rate, camera_target, recording_since_ms, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, camera_mode = excluded.camera_mode,
       frame_rate = excluded.frame_rate, camera_target = excluded.camera_target,
       recording_since_ms = excluded.recording_since_ms`,
    [
      session.id,
      session.projectId,
      session.name,
      session.cameraMode,
      session.frameRate,
      session.cameraTarget,
      session.recordingSinceMs,
      session.createdAt,
    ],
  );
}

export async function markSessionOpened(sql: Sql, sessionId: string): Promise<void> {
  await sql.run(
    'UPDATE sessions SET open_sequence = (SELECT ifnull(max(open_sequence), 0) + 1 FROM sessions) WHERE id = ?',
    [sessionId],
  );
}

export async function deleteSession(sql: Sql, sessionId: string): Promise<void> {
  await sql.run('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

export async function insertRecordingStop(sql: Sql, sessionId: string, monotonicMs: number): Promise<void> {
  await sql.run('INSERT INTO recording_stops (session_id, monotonic_ms) VALUES (?, ?)', [
    sessionId,
    monotonicMs,
  ]);
}
