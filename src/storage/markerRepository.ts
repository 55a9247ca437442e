import type { SqlValue } from '../adapters/database/types';
import { AppError } from '../domain/errors';
import { isOpenRange } from '../domain/markers';
import type { Marker, MarkerPosition } from '../domain/markers/types';
import type { StripMarker } from '../domain/sessions/types';
import type { Sql } from './database';

/** One row per position. */
type MarkerRow = Omit<Marker, 'positions'> & MarkerPosition;

/** Must match the expression of the index `ranges_by_end`. */
const RANGE_END_SQL = 'ifnull(end_monotonic_ms, 1e18)';

/** Returns the markers that `filter` selects from the `markers` table, in tap order. */
async function selectMarkers(sql: Sql, filter: string, parameters: SqlValue[]): Promise<Marker[]> {
  const rows = await sql.getAll<MarkerRow>(
    `SELECT selected.id, selected.session_id AS sessionId, type, monotonic_ms AS monotonicMs,
       end_monotonic_ms AS endMonotonicMs, note, origin, created_at AS createdAt,
       utc_offset_minutes AS utcOffsetMinutes, deleted_at AS deletedAt,
       camera_id AS cameraId, label AS cameraLabel, sync_source_id AS syncSourceId,
       corrected_source_id AS correctedSourceId, start_frames AS startFrames, end_frames AS endFrames
     FROM (SELECT rowid AS insert_order, * FROM markers ${filter}) AS selected
     CROSS JOIN marker_positions ON marker_id = selected.id
     JOIN cameras ON cameras.id = camera_id
     LEFT JOIN source_corrections ON source_id = sync_source_id
     ORDER BY monotonic_ms, insert_order, label`,
    parameters,
  );
  const markers: Marker[] = [];
  for (const row of rows) {
    const { cameraId, cameraLabel, syncSourceId, correctedSourceId, startFrames, endFrames, ...columns } =
      row;
    const position = { cameraId, cameraLabel, syncSourceId, correctedSourceId, startFrames, endFrames };
    const lastMarker = markers.at(-1);
    if (lastMarker?.id === row.id) lastMarker.positions.push(position);
    else markers.push({ ...columns, positions: [position] });
  }
  return markers;
}

/** Returns a marker, also a soft-deleted one, or null. */
export async function findMarker(sql: Sql, markerId: string): Promise<Marker | null> {
  const [marker] = await selectMarkers(sql, 'WHERE id = ?', [markerId]);
  return marker ?? null;
}

export async function getMarker(sql: Sql, markerId: string): Promise<Marker> {
  const marker = await findMarker(sql, markerId);
  if (marker === null) throw new AppError('markerNotFound', `No marker has the id "${markerId}"`);
  return marker;
}

/** In tap order, soft-deleted markers included. */
export function listMarkers(sql: Sql, sessionId: string): Promise<Marker[]> {
  return selectMarkers(sql, 'WHERE session_id = ?', [sessionId]);
}

/** Newest first. */
export async function listRecentMarkers(sql: Sql, sessionId: string, limit: number): Promise<Marker[]> {
  const markers = await selectMarkers(
    sql,
    'WHERE session_id = ? AND deleted_at IS NULL ORDER BY monotonic_ms DESC, rowid DESC LIMIT ?',
    [sessionId, limit],
  );
  return markers.reverse();
}

/** Returns the ranges that are open or that end after `monotonicMs`, in tap order. */
export function listRangesEndingAfter(sql: Sql, sessionId: string, monotonicMs: number): Promise<Marker[]> {
  return selectMarkers(
    sql,
    `INDEXED BY ranges_by_end
     WHERE session_id = ? AND type = 'RANGE' AND ${RANGE_END_SQL} > ? AND deleted_at IS NULL`,
    [sessionId, monotonicMs],
  );
}

export function listOpenRanges(sql: Sql, sessionId: string): Promise<Marker[]> {
  return listRangesEndingAfter(sql, sessionId, Number.MAX_SAFE_INTEGER);
}

/** Returns the newest `limit` markers in tap order. SQLite reads a negative limit as none. */
export async function listStripMarkers(sql: Sql, sessionId: string, limit = -1): Promise<StripMarker[]> {
  const markers = await sql.getAll<StripMarker>(
    `SELECT type, monotonic_ms AS monotonicMs, end_monotonic_ms AS endMonotonicMs FROM markers
     WHERE session_id = ? AND deleted_at IS NULL ORDER BY monotonic_ms DESC LIMIT ?`,
    [sessionId, limit],
  );
  return markers.reverse();
}

/** Whether the session has any marker, a soft-deleted one included. */
export async function hasMarkers(sql: Sql, sessionId: string): Promise<boolean> {
  return (await sql.getFirst('SELECT 1 FROM markers WHERE session_id = ? LIMIT 1', [sessionId])) !== null;
}

export async function findNextRecordingStop(
  sql: Sql,
  sessionId: string,
  afterMs: number,
): Promise<number | null> {
  const row = await sql.getFirst<{ stopMs: number | null }>(
    'SELECT min(monotonic_ms) AS stopMs FROM recording_stops WHERE session_id = ? AND monotonic_ms > ?',
    [sessionId, afterMs],
  );
  return row?.stopMs ?? null;
}

/** Inserts `marker`, or updates the parts of it that can change. */
export async function saveMarker(sql: Sql, marker: Marker): Promise<void> {
  await sql.run(
    `INSERT INTO markers (id, session_id, type, monotonic_ms, end_monotonic_ms, note, origin, created_at,
       utc_offset_minutes, deleted_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET type = excluded.type, end_monotonic_ms = excluded.end_monotonic_ms,
       note = excluded.note, deleted_at = excluded.deleted_at`,
    [
      marker.id,
      marker.sessionId,
      marker.type,
      marker.monotonicMs,
      marker.endMonotonicMs,
      marker.note,
      marker.origin,
      marker.createdAt,
      marker.utcOffsetMinutes,
      marker.deletedAt,
    ],
  );
  for (const position of marker.positions) {
    await sql.run(
      `INSERT INTO marker_positions (marker_id, camera_id, sync_source_id, start_frames, end_frames, is_open)
       VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (marker_id, camera_id) DO UPDATE SET start_frames = excluded.start_frames,
         end_frames = excluded.end_frames, is_open = excluded.is_open`,
      [
        marker.id,
        position.cameraId,
        position.syncSourceId,
        position.startFrames,
        position.endFrames,
        Number(isOpenRange(marker)),
      ],
    );
  }
}

/** Removes the marker for good. */
export async function removeMarker(sql: Sql, markerId: string): Promise<void> {
  await sql.run('DELETE FROM markers WHERE id = ?', [markerId]);
}
