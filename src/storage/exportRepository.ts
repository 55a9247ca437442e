import type { CameraLabel } from '../domain/sessions/types';
import type { Sql } from './database';

export interface ExportRecord {
  id: string;
  sessionId: string;
  createdAt: number;
  /** Whether Pro was active when the export started. */
  wasPro: boolean;
}

export interface UncalibratedCount {
  cameraLabel: CameraLabel;
  markerCount: number;
}

/** Inserts a pending record. A cancel, an error and a kill leave it pending. */
export async function insertExportRecord(sql: Sql, record: ExportRecord): Promise<void> {
  await sql.run('INSERT INTO export_records (id, session_id, created_at, was_pro) VALUES (?, ?, ?, ?)', [
    record.id,
    record.sessionId,
    record.createdAt,
    Number(record.wasPro),
  ]);
}

/** Completes a pending record, and returns whether this call made it count as a free export. */
export async function completeExportRecord(sql: Sql, recordId: string): Promise<boolean> {
  const row = await sql.getFirst<{ counted: number }>(
    `UPDATE export_records SET completed = 1, counted = NOT was_pro
     WHERE id = ? AND completed = 0 RETURNING counted`,
    [recordId],
  );
  return row?.counted === 1;
}

/** Removes those of `markerIds` that are still soft-deleted. */
export async function purgeDeletedMarkers(sql: Sql, markerIds: string[]): Promise<void> {
  await sql.run(
    'DELETE FROM markers WHERE deleted_at IS NOT NULL AND id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(markerIds)],
  );
}

export async function countDeletedMarkers(sql: Sql, sessionId: string): Promise<number> {
  const row = await sql.getFirst<{ markerCount: number }>(
    'SELECT count(deleted_at) AS markerCount FROM markers WHERE session_id = ?',
    [sessionId],
  );
  return row?.markerCount ?? 0;
}

/** Counts the markers that were made on the time of day and not corrected, for each camera that has any. */
export function countUncalibratedMarkers(sql: Sql, sessionId: string): Promise<UncalibratedCount[]> {
  return sql.getAll<UncalibratedCount>(
    `SELECT label AS cameraLabel, count(*) AS markerCount
     FROM markers
     CROSS JOIN marker_positions ON marker_id = markers.id
     JOIN cameras ON cameras.id = marker_positions.camera_id
     LEFT JOIN source_corrections ON source_id = sync_source_id
     JOIN sync_sources ON sync_sources.id = ifnull(corrected_source_id, sync_source_id)
     WHERE markers.session_id = ? AND deleted_at IS NULL AND sync_sources.kind = 'none'
     GROUP BY label ORDER BY label`,
    [sessionId],
  );
}
