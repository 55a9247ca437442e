import type { Clock } from '../../adapters/clock/types';
import { advanceClockAnchor, type ClockAnchor } from '../../domain/sync/clockAnchor';

/** A touch event older than this has a timestamp from another clock. */
const MAX_EVENT_AGE_MS = 10_000;

/** The only time axis in the domain and the database. It continues through sleep, kills and reboots. */
export interface MonotonicClock {
  getNowMs(): number;
  /** Converts a time that an adapter read from `Clock.getContinuousMs`. */
  convertContinuousMs(continuousMs: number): number;
  /** Returns the time of a touch from its `nativeEvent.timestamp`, or now if that is missing or implausible. */
  getEventTimeMs(eventTimestamp: number | undefined): number;
  /** Returns the Unix time of `monotonicMs`, by the wall clock as it is set now. */
  convertToWallClockMs(monotonicMs: number): number;
  /** Whether the device has rebooted since `monotonicMs`, so that the time in between is an estimate. */
  hasRestartedSince(monotonicMs: number): boolean;
  createAnchor(): ClockAnchor;
}

export function createMonotonicClock(clock: Clock, storedAnchor: ClockAnchor | null): MonotonicClock {
  const launchAnchor = advanceClockAnchor(storedAnchor, {
    bootId: clock.getBootId(),
    continuousMs: clock.getContinuousMs(),
    wallClockMs: clock.getWallClockMs(),
  });
  const { baseMs, restartMs } = launchAnchor;

  function getNowMs(): number {
    return clock.getContinuousMs() + baseMs;
  }

  return {
    getNowMs,
    convertContinuousMs: (continuousMs) => continuousMs + baseMs,
    getEventTimeMs(eventTimestamp) {
      const ageMs = clock.getEventClockMs() - (eventTimestamp ?? NaN);
      return ageMs >= 0 && ageMs <= MAX_EVENT_AGE_MS ? getNowMs() - ageMs : getNowMs();
    },
    convertToWallClockMs: (monotonicMs) => Math.round(clock.getWallClockMs() - (getNowMs() - monotonicMs)),
    hasRestartedSince: (monotonicMs) => restartMs !== null && monotonicMs < restartMs,
    createAnchor: () => ({ ...launchAnchor, monotonicMs: getNowMs(), wallClockMs: clock.getWallClockMs() }),
  };
}
