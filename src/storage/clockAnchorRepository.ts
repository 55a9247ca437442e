import type { ClockAnchor } from '../domain/sync/clockAnchor';
import type { Sql } from './database';

export function findClockAnchor(sql: Sql): Promise<ClockAnchor | null> {
  return sql.getFirst(
    `SELECT boot_id AS bootId, base_ms AS baseMs, restart_ms AS restartMs, monotonic_ms AS monotonicMs,
       saved_at AS wallClockMs
     FROM clock_anchor`,
  );
}

export async function saveClockAnchor(sql: Sql, anchor: ClockAnchor): Promise<void> {
  await sql.run(
    'REPLACE INTO clock_anchor (id, boot_id, base_ms, restart_ms, monotonic_ms, saved_at) VALUES (1, ?, ?, ?, ?, ?)',
    [anchor.bootId, anchor.baseMs, anchor.restartMs, anchor.monotonicMs, anchor.wallClockMs],
  );
}
