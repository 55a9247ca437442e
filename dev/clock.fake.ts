import type { Clock } from '../src/adapters/clock/types';

export interface FakeClock extends Clock {
  /** Lets time pass with no timer firing. The event clock stands still, as it does while a phone sleeps. */
  sleepDevice(durationMs: number): void;
  /** Restarts the counter after `downtimeMs`. Relaunch the app afterwards. */
  rebootDevice(downtimeMs: number): void;
  /** Moves the wall clock, as the user or the network can. */
  shiftWallClock(deltaMs: number): void;
  setUtcOffsetMinutes(minutes: number): void;
  /** False models an iOS sandbox that refuses the boot identity. */
  setHasBootId(hasBootId: boolean): void;
  /** Time that no reboot or clock setting affects: what a camera beside the phone would count. */
  getTrueTimeMs(): number;
}

const COUNTER_AFTER_BOOT_MS = 20_000;

/** Follows `Date.now()`, so that Jest's timers drive it and a reload of the preview is no reboot. */
export function createFakeClock(): FakeClock {
  let skippedMs = 0;
  let bootTimeMs = 0;
  let bootCount = 1;
  let wallClockShiftMs = 0;
  let utcOffsetMinutes: number | null = null;
  let hasBootId = true;

  function getTrueTimeMs(): number {
    return Date.now() + skippedMs;
  }

  return {
    getTrueTimeMs,
    getContinuousMs: () => getTrueTimeMs() - bootTimeMs,
    getBootId: () => (hasBootId ? String(bootCount) : null),
    getEventClockMs: () => performance.now(),
    getWallClockMs: () => getTrueTimeMs() + wallClockShiftMs,
    getUtcOffsetMinutes: (wallClockMs) => utcOffsetMinutes ?? 0 - new Date(wallClockMs).getTimezoneOffset(),
    sleepDevice(durationMs) {
      skippedMs += durationMs;
    },
    rebootDevice(downtimeMs) {
      skippedMs += downtimeMs + COUNTER_AFTER_BOOT_MS;
      bootTimeMs = getTrueTimeMs() - COUNTER_AFTER_BOOT_MS;
      bootCount += 1;
    },
    shiftWallClock(deltaMs) {
      wallClockShiftMs += deltaMs;
    },
    setUtcOffsetMinutes(minutes) {
      utcOffsetMinutes = minutes;
    },
    setHasBootId(value) {
      hasBootId = value;
    },
  };
}
