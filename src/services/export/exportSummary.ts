import { countMarkersByType, isOpenRange } from '../../domain/markers';
import type { SessionSummary } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import {
  countDeletedMarkers,
  countUncalibratedMarkers,
  type UncalibratedCount,
} from '../../storage/exportRepository';
import { listStripMarkers } from '../../storage/markerRepository';
import { getSession } from '../../storage/sessionRepository';

/** What the user should know before spending an export. */
export interface ExportSummary extends SessionSummary {
  openRangeCount: number;
  deletedMarkerCount: number;
  uncalibratedCounts: UncalibratedCount[];
}

export async function readExportSummary(sql: Sql, sessionId: string): Promise<ExportSummary> {
  const session = await getSession(sql, sessionId);
  const stripMarkers = await listStripMarkers(sql, sessionId);
  return {
    ...session,
    stripMarkers,
    countsByType: countMarkersByType(stripMarkers),
    openRangeCount: stripMarkers.filter(isOpenRange).length,
    deletedMarkerCount: await countDeletedMarkers(sql, sessionId),
    uncalibratedCounts: await countUncalibratedMarkers(sql, sessionId),
  };
}
