import { continuousClock } from '../../../modules/continuous-clock';
import type { Clock } from './types';

export function createDeviceClock(): Clock {
  return {
    getContinuousMs: () => continuousClock.getContinuousMs(),
    getBootId: () => continuousClock.getBootId(),
    getEventClockMs: () => performance.now(),
    getWallClockMs: () => Date.now(),
    getUtcOffsetMinutes: (wallClockMs) => continuousClock.getUtcOffsetMinutes(wallClockMs),
  };
}
