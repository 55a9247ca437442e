import {
  createOffsetSample,
  estimateOffset,
  getWallClockOffset,
  ROUND_TRIP_COUNT,
  type OffsetSample,
  type RoundTrip,
} from '../../domain/watch/clockOffset';
import { decodeTimeReply, encodeMessage, type WatchTime } from '../../domain/watch/protocol';
import type { DisplayOffset } from '../../domain/watch/state';
import type { Sql } from '../../storage/database';
import { getSampleNearWallClock, insertOffsetSample, listSamplesAround } from '../../storage/watchRepository';
import type { ServiceContext } from '../core/serviceContext';

const MAX_PING_COUNT = 3 * ROUND_TRIP_COUNT;
/** The clocks drift apart by at most 6 ms in this time. */
const MAX_SAMPLE_AGE_MS = 120_000;

export interface ClockSync {
  /**
   * Measures and stores the offset, or joins the measurement in progress. Resolves with whether the watch
   * answered, and rejects when the write fails.
   */
  measureOffset(): Promise<boolean>;
  /** Whether the last measurement is from the boot of `time`, and later than `time` or shortly before it. */
  hasMeasuredNear(time: WatchTime): boolean;
}

/** Returns the phone's monotonic time at `time`. At least one offset sample must be stored. */
export async function convertWatchTime(sql: Sql, time: WatchTime): Promise<number> {
  const offsetMs = estimateOffset(await listSamplesAround(sql, time), time.continuousMs);
  if (offsetMs !== null) return time.continuousMs + offsetMs;
  return time.wallClockMs + getWallClockOffset(await getSampleNearWallClock(sql, time.wallClockMs));
}

export function createClockSync(
  { adapters, clock, commit }: ServiceContext,
  onMeasured: (offset: DisplayOffset) => void,
): ClockSync {
  let lastSampleTime: WatchTime | null = null;
  let runningMeasurement: Promise<boolean> | null = null;

  async function collectSample(): Promise<OffsetSample | null> {
    const ping = encodeMessage({ type: 'ping' });
    const roundTrips: RoundTrip[] = [];
    for (let pingCount = 0; pingCount < MAX_PING_COUNT; pingCount += 1) {
      const sentMs = clock.getNowMs();
      const reply = await adapters.watch.sendMessage(ping);
      const receivedMs = clock.getNowMs();
      const watchTime = reply === null ? null : decodeTimeReply(reply);
      if (watchTime) roundTrips.push({ sentMs, watchTime, receivedMs });
      if (roundTrips.length === ROUND_TRIP_COUNT) return createOffsetSample(roundTrips);
    }
    return null;
  }

  async function runMeasurement(): Promise<boolean> {
    const sample = await collectSample();
    if (!sample) return false;
    const { watchTime } = sample;
    const phoneMs = await commit(async (sql) => {
      await insertOffsetSample(sql, sample);
      return convertWatchTime(sql, watchTime);
    });
    lastSampleTime = watchTime;
    onMeasured({
      bootId: watchTime.bootId,
      continuousOffsetMs: phoneMs - watchTime.continuousMs,
      wallClockOffsetMs: phoneMs - watchTime.wallClockMs,
    });
    return true;
  }

  return {
    measureOffset() {
      runningMeasurement ??= runMeasurement().finally(() => {
        runningMeasurement = null;
      });
      return runningMeasurement;
    },
    hasMeasuredNear: (time) =>
      time.bootId === lastSampleTime?.bootId &&
      time.continuousMs - lastSampleTime.continuousMs <= MAX_SAMPLE_AGE_MS,
  };
}
