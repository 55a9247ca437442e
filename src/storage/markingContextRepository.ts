import type { CameraTarget } from '../domain/sessions/types';
import type { Sql } from './database';

/** What decides where a tap goes. */
export interface MarkingContext {
  /** The active session. Null when there was none, or when it has been deleted since. */
  sessionId: string | null;
  cameraTarget: CameraTarget;
  reactionTimeMs: number;
}

/** Returns null for a time before the first session was opened. */
export function findMarkingContextAt(sql: Sql, monotonicMs: number): Promise<MarkingContext | null> {
  return sql.getFirst(
    `SELECT session_id AS sessionId, camera_target AS cameraTarget, reaction_time_ms AS reactionTimeMs
     FROM marking_contexts WHERE valid_from_ms <= ? ORDER BY valid_from_ms DESC, rowid DESC LIMIT 1`,
    [monotonicMs],
  );
}

export async function insertMarkingContext(
  sql: Sql,
  context: MarkingContext,
  validFromMs: number,
): Promise<void> {
  await sql.run(
    'INSERT INTO marking_contexts (valid_from_ms, session_id, camera_target, reaction_time_ms) VALUES (?, ?, ?, ?)',
    [validFromMs, context.sessionId, context.cameraTarget, context.reactionTimeMs],
  );
}
