import type { StoredSource } from '../domain/sync/types';
import type { Sql } from './database';

/** Returns the count of markers, soft-deleted ones aside, for each source that has any. */
export async function countMarkersBySource(sql: Sql, cameraId: string): Promise<Map<string, number>> {
  const rows = await sql.getAll<{ sourceId: string; markerCount: number }>(
    `SELECT sync_source_id AS sourceId, count(*) AS markerCount
     FROM marker_positions JOIN markers ON markers.id = marker_id
     WHERE camera_id = ? AND deleted_at IS NULL GROUP BY sync_source_id`,
    [cameraId],
  );
  return new Map(rows.map((row) => [row.sourceId, row.markerCount]));
}

/** Adds `deltaFrames` to every position made under `source`. Starts wrap, and ranges keep their length. */
export async function shiftPositions(
  sql: Sql,
  source: StoredSource,
  deltaFrames: number,
  framesPerDay: number,
): Promise<void> {
  await sql.run(
    `UPDATE marker_positions
     SET start_frames = (start_frames + ?1 + ?2) % ?2,
       end_frames = (start_frames + ?1 + ?2) % ?2 + end_frames - start_frames
     WHERE camera_id = ?3 AND sync_source_id = ?4`,
    [deltaFrames, framesPerDay, source.cameraId, source.id],
  );
}

/** Stores the `correctedSourceId` and `correctionFrames` of `source`. */
export async function saveSourceCorrection(sql: Sql, source: StoredSource): Promise<void> {
  if (source.correctedSourceId === null) {
    await sql.run('DELETE FROM source_corrections WHERE source_id = ?', [source.id]);
    return;
  }
  await sql.run(
    'REPLACE INTO source_corrections (source_id, corrected_source_id, correction_frames) VALUES (?, ?, ?)',
    [source.id, source.correctedSourceId, source.correctionFrames],
  );
}

export async function getReviewedCalibrationId(sql: Sql, cameraId: string): Promise<string | null> {
  const row = await sql.getFirst<{ calibrationId: string | null }>(
    'SELECT reviewed_calibration_id AS calibrationId FROM cameras WHERE id = ?',
    [cameraId],
  );
  return row?.calibrationId ?? null;
}

export async function saveReviewedCalibrationId(
  sql: Sql,
  cameraId: string,
  calibrationId: string | null,
): Promise<void> {
  await sql.run('UPDATE cameras SET reviewed_calibration_id = ? WHERE id = ?', [calibrationId, cameraId]);
}
