import type { ClockReference } from '../sync/types';
import {
  convertFieldsToFrames,
  convertFramesToMs,
  getFrameRateSpec,
  type FrameRate,
  type TimecodeFields,
} from '../timecode';
import type { LtcRate } from './types';

/**
 * Returns the session clock's reference for an LTC value that starts at `startMonotonicMs`. It keeps hours,
 * minutes and seconds and scales the frames, which also doubles half-rate LTC.
 */
export function createLtcReference(
  fields: TimecodeFields,
  startMonotonicMs: number,
  ltcRate: LtcRate,
  sessionRate: FrameRate,
): ClockReference {
  const scaledFrames =
    (fields.frames * getFrameRateSpec(sessionRate).nominalRate) / getFrameRateSpec(ltcRate).nominalRate;
  const wholeFrames = Math.floor(scaledFrames);
  return {
    refTimecodeFrames: convertFieldsToFrames({ ...fields, frames: wholeFrames }, sessionRate),
    // At a mismatched rate, the LTC value starts partway through a session frame.
    refMonotonicMs: startMonotonicMs - convertFramesToMs(scaledFrames - wholeFrames, sessionRate),
  };
}
