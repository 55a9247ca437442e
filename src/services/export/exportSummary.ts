import { isOpenRange } from '../../domain/markers';
import type { SessionSummary } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import {
  countDeletedMarkers,
  countUncalibratedMarkers,
  type UncalibratedCount,
} from '../../storage/exportRepository';
import { getSession } from '../../storage/sessionRepository';
import { summarizeSession } from '../sessions/sessionSummary';

/** What the user should know before spending an export. */
export interface ExportSummary extends SessionSummary {
  openRangeCount: number;
  deletedMarkerCount: number;
  uncalibratedCounts: UncalibratedCount[];
}

export async function readExportSummary(sql: Sql, sessionId: string): Promise<ExportSummary> {
  const summary = await summarizeSession(sql, await getSession(sql, sessionId));
  return {
    ...summary,
    openRangeCount: summary.stripMarkers.filter(isOpenRange).length,
    deletedMarkerCount: await countDeletedMarkers(sql, sessionId),
    uncalibratedCounts: await countUncalibratedMarkers(sql, sessionId),
  };
}
