import { countMarkersByType } from '../../domain/markers';
import type { Session, SessionSummary } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import { listStripMarkers } from '../../storage/markerRepository';

export async function summarizeSession(sql: Sql, session: Session): Promise<SessionSummary> {
  const stripMarkers = await listStripMarkers(sql, session.id);
  return { ...session, stripMarkers, countsByType: countMarkersByType(stripMarkers) };
}
