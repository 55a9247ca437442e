import type { SqlValue } from '../adapters/database/types';
import type { OffsetSample } from '../domain/watch/clockOffset';
import type { DiscardCount, DiscardReason, WatchTime } from '../domain/watch/protocol';
import type { Sql } from './database';

const NEIGHBOR_COUNT = 10;
const SAMPLE_RETENTION_MS = 90 * 24 * 3_600_000;

type SampleRow = WatchTime & Omit<OffsetSample, 'watchTime'>;

export async function isEventProcessed(sql: Sql, eventId: string): Promise<boolean> {
  return (await sql.getFirst('SELECT 1 FROM watch_events WHERE id = ?', [eventId])) !== null;
}

/** Does nothing for an `eventId` that is stored already. */
export async function insertProcessedEvent(
  sql: Sql,
  eventId: string,
  discardReason: DiscardReason | null,
): Promise<void> {
  await sql.run(
    'INSERT INTO watch_events (id, discard_reason, is_notice_pending) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    [eventId, discardReason, Number(discardReason !== null)],
  );
}

/** Counts the discarded events whose notice the user has not dismissed. */
export function countPendingDiscards(sql: Sql): Promise<DiscardCount[]> {
  return sql.getAll(
    `SELECT discard_reason AS reason, count(*) AS count FROM watch_events
     WHERE is_notice_pending = 1 GROUP BY discard_reason`,
  );
}

export async function clearPendingDiscards(sql: Sql, reason: DiscardReason): Promise<void> {
  await sql.run(
    'UPDATE watch_events SET is_notice_pending = 0 WHERE is_notice_pending = 1 AND discard_reason = ?',
    [reason],
  );
}

/** Keeps the earliest end of each range. */
export async function saveEarlyRangeEnd(sql: Sql, rangeId: string, endMs: number): Promise<void> {
  await sql.run(
    `INSERT INTO watch_range_ends (range_id, end_ms) VALUES (?, ?)
     ON CONFLICT (range_id) DO UPDATE SET end_ms = min(end_ms, excluded.end_ms)`,
    [rangeId, endMs],
  );
}

export async function findEarlyRangeEnd(sql: Sql, rangeId: string): Promise<number | null> {
  const row = await sql.getFirst<{ endMs: number }>(
    'SELECT end_ms AS endMs FROM watch_range_ends WHERE range_id = ?',
    [rangeId],
  );
  return row?.endMs ?? null;
}

async function selectSamples(sql: Sql, filter: string, parameters: SqlValue[]): Promise<OffsetSample[]> {
  const rows = await sql.getAll<SampleRow>(
    `SELECT watch_boot_id AS bootId, watch_continuous_ms AS continuousMs, watch_wall_clock_ms AS wallClockMs,
       offset_ms AS offsetMs, uncertainty_ms AS uncertaintyMs
     FROM watch_offset_samples ${filter}`,
    parameters,
  );
  return rows.map(({ offsetMs, uncertaintyMs, ...watchTime }) => ({ watchTime, offsetMs, uncertaintyMs }));
}

/** Also deletes the samples that are older than `SAMPLE_RETENTION_MS`. */
export async function insertOffsetSample(
  sql: Sql,
  { watchTime, offsetMs, uncertaintyMs }: OffsetSample,
): Promise<void> {
  await sql.run('DELETE FROM watch_offset_samples WHERE watch_wall_clock_ms < ?', [
    watchTime.wallClockMs - SAMPLE_RETENTION_MS,
  ]);
  await sql.run(
    `INSERT OR REPLACE INTO watch_offset_samples
       (watch_boot_id, watch_continuous_ms, watch_wall_clock_ms, offset_ms, uncertainty_ms)
     VALUES (?, ?, ?, ?, ?)`,
    [watchTime.bootId, watchTime.continuousMs, watchTime.wallClockMs, offsetMs, uncertaintyMs],
  );
}

/** Returns up to `NEIGHBOR_COUNT` samples on each side of `time`, from the same boot of the watch. */
export async function listSamplesAround(sql: Sql, time: WatchTime): Promise<OffsetSample[]> {
  const parameters = [time.bootId, time.continuousMs, NEIGHBOR_COUNT];
  const earlierSamples = await selectSamples(
    sql,
    'WHERE watch_boot_id = ? AND watch_continuous_ms <= ? ORDER BY watch_continuous_ms DESC LIMIT ?',
    parameters,
  );
  const laterSamples = await selectSamples(
    sql,
    'WHERE watch_boot_id = ? AND watch_continuous_ms > ? ORDER BY watch_continuous_ms LIMIT ?',
    parameters,
  );
  return [...earlierSamples, ...laterSamples];
}

/** Returns the sample of any boot that is nearest to `wallClockMs`. Throws when there is no sample. */
export async function getSampleNearWallClock(sql: Sql, wallClockMs: number): Promise<OffsetSample> {
  const [sample] = await selectSamples(sql, 'ORDER BY abs(watch_wall_clock_ms - ?) LIMIT 1', [wallClockMs]);
  if (!sample) throw new Error('watch_offset_samples is empty');
  return sample;
}
