import { findActiveSession } from '../../domain/sessions';
import type { LiveSession } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import { listOpenRanges, listRecentMarkers } from '../../storage/markerRepository';
import { listOpenedAndRecordingSessions } from '../../storage/sessionRepository';
import type { LiveSessions } from '../../stores';

/** About as many rows as a tablet shows. */
const RECENT_MARKER_COUNT = 10;

export async function readLiveSessions(sql: Sql): Promise<LiveSessions> {
  const sessions: LiveSession[] = [];
  for (const session of await listOpenedAndRecordingSessions(sql)) {
    sessions.push({
      ...session,
      recentMarkers: await listRecentMarkers(sql, session.id, RECENT_MARKER_COUNT),
      openRanges: await listOpenRanges(sql, session.id),
    });
  }
  return { activeSession: findActiveSession(sessions), openedSession: sessions[0] ?? null };
}
