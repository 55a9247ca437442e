import type { SqlValue } from '../adapters/database/types';
import type { StoredSource, SyncSource } from '../domain/sync/types';
import type { Sql } from './database';

type SourceRow = Omit<StoredSource, 'isTimeOfDay'> & { isTimeOfDay: number };

async function selectSources(sql: Sql, clauses: string, parameters: SqlValue[]): Promise<StoredSource[]> {
  const rows = await sql.getAll<SourceRow>(
    `SELECT id, camera_id AS cameraId, calibration_id AS calibrationId, kind, is_time_of_day AS isTimeOfDay,
       ref_timecode_frames AS refTimecodeFrames, ref_monotonic_ms AS refMonotonicMs,
       offset_frames AS offsetFrames, valid_from_ms AS validFromMs, last_lock_ms AS lastLockMs, status,
       ble_device_id AS bleDeviceId, corrected_source_id AS correctedSourceId,
       ifnull(correction_frames, 0) AS correctionFrames
     FROM sync_sources LEFT JOIN source_corrections ON source_id = id ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isTimeOfDay: row.isTimeOfDay === 1 }));
}

/** A subquery for the id of the newest source of the `cameras` row in scope. */
export const NEWEST_SOURCE_ID_SQL = `(
  SELECT id FROM sync_sources WHERE camera_id = cameras.id ORDER BY valid_from_ms DESC, rowid DESC LIMIT 1)`;

export function listSourcesByIds(sql: Sql, sourceIds: string[]): Promise<StoredSource[]> {
  return selectSources(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(sourceIds)]);
}

/** Oldest first. */
export function listCameraSources(sql: Sql, cameraId: string): Promise<StoredSource[]> {
  return selectSources(sql, 'WHERE camera_id = ? ORDER BY valid_from_ms, sync_sources.rowid', [cameraId]);
}

/** Returns the source in force at `monotonicMs`, or the camera's first source for an earlier time. */
export async function getSourceAt(sql: Sql, cameraId: string, monotonicMs: number): Promise<StoredSource> {
  const [source] = await selectSources(
    sql,
    `WHERE camera_id = ?1
       AND valid_from_ms <= max(?2, (SELECT min(valid_from_ms) FROM sync_sources WHERE camera_id = ?1))
     ORDER BY valid_from_ms DESC, sync_sources.rowid DESC LIMIT 1`,
    [cameraId, monotonicMs],
  );
  if (source === undefined) throw new Error(`cameraId "${cameraId}" has no sync source`);
  return source;
}

export async function insertSource(sql: Sql, source: SyncSource): Promise<void> {
  await sql.run(
    `INSERT INTO sync_sources (id, camera_id, calibration_id, kind, is_time_of_day, ref_timecode_frames,
       ref_monotonic_ms, offset_frames, valid_from_ms, last_lock_ms, status, ble_device_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      source.id,
      source.cameraId,
      source.calibrationId,
      source.kind,
      Number(source.isTimeOfDay),
      source.refTimecodeFrames,
      source.refMonotonicMs,
      source.offsetFrames,
      source.validFromMs,
      source.lastLockMs,
      source.status,
      source.bleDeviceId,
    ],
  );
}
