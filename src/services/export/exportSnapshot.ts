import type { SessionLog } from '../../domain/export';
import { isOpenRange } from '../../domain/markers';
import type { Marker } from '../../domain/markers/types';
import type { SyncSource } from '../../domain/sync';
import type { Sql } from '../../storage/database';
import { listMarkers } from '../../storage/markerRepository';
import { getSession } from '../../storage/sessionRepository';
import { listCameraSources } from '../../storage/syncSourceRepository';
import type { CoreServices } from '../coreServices';

export interface ExportSnapshot {
  log: SessionLog;
  /** The markers that the files leave out. Only these may be purged when the share completes. */
  deletedMarkerIds: string[];
}

/** Reads a session for export. An open range ends now in the snapshot, and stays open in the database. */
export async function readExportSnapshot(
  { clock, markerWriter }: CoreServices,
  sql: Sql,
  sessionId: string,
): Promise<ExportSnapshot> {
  const nowMs = clock.getNowMs();
  const session = await getSession(sql, sessionId);

  const markers: Marker[] = [];
  const deletedMarkerIds: string[] = [];
  for (const marker of await listMarkers(sql, sessionId)) {
    if (marker.deletedAt !== null) deletedMarkerIds.push(marker.id);
    else if (isOpenRange(marker))
      markers.push(await markerWriter.previewRangeEnd(sql, session, marker, nowMs));
    else markers.push(marker);
  }

  const sourcesById = new Map<string, SyncSource>();
  for (const camera of session.cameras) {
    for (const source of await listCameraSources(sql, camera.id)) sourcesById.set(source.id, source);
  }
  return { log: { session, markers, sourcesById }, deletedMarkerIds };
}
