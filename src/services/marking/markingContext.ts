import { findActiveSession } from '../../domain/sessions';
import type { Sql } from '../../storage/database';
import { findMarkingContextAt, insertMarkingContext } from '../../storage/markingContextRepository';
import { listOpenedAndRecordingSessions } from '../../storage/sessionRepository';
import { getSettings } from '../../storage/settingsRepository';

/**
 * Call it last in each transaction that can change the active session, its target or the reaction time.
 * Read `nowMs` inside the transaction, so that contexts are valid in the order in which they are stored.
 */
export async function recordMarkingContext(sql: Sql, nowMs: number): Promise<void> {
  const activeSession = findActiveSession(await listOpenedAndRecordingSessions(sql));
  const context = {
    sessionId: activeSession?.id ?? null,
    cameraTarget: activeSession?.cameraTarget ?? 'both',
    reactionTimeMs: (await getSettings(sql)).reactionTimeSeconds * 1000,
  };
  const previous = await findMarkingContextAt(sql, nowMs);
  const isUnchanged =
    previous?.sessionId === context.sessionId &&
    previous.cameraTarget === context.cameraTarget &&
    previous.reactionTimeMs === context.reactionTimeMs;
  if (!isUnchanged) await insertMarkingContext(sql, context, nowMs);
}
