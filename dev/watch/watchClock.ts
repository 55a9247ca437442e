import type { WatchTime } from '../../src/domain/watch/protocol';
import type { FakeClock } from '../clock.fake';

export interface WatchClock {
  readTime(): WatchTime;
  rebootClock(): void;
}

const DRIFT_PPM = 20;
const UPTIME_AFTER_BOOT_MS = 45_000;

export function createRandomUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** The watch's counter runs `DRIFT_PPM` fast. Its wall clock follows the phone's, as on a paired watch. */
export function createWatchClock(phoneClock: FakeClock): WatchClock {
  let bootId = createRandomUuid();
  let bootTimeMs = phoneClock.getTrueTimeMs();

  return {
    readTime() {
      const elapsedMs = phoneClock.getTrueTimeMs() - bootTimeMs;
      return {
        bootId,
        continuousMs: UPTIME_AFTER_BOOT_MS + elapsedMs * (1 + DRIFT_PPM / 1e6),
        wallClockMs: phoneClock.getWallClockMs(),
      };
    },
    rebootClock() {
      bootId = createRandomUuid();
      bootTimeMs = phoneClock.getTrueTimeMs();
    },
  };
}
