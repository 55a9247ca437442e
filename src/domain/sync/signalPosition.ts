import { convertFramesToMs, getFrameRateSpec, type FrameRate, type TimecodeFields } from '../timecode';
import type { ClockReference } from './types';

/**
 * Converts a label counted at `signalNominalRate` to one at `frameRate`. It keeps hours, minutes and seconds
 * and scales the frames, which also doubles a half-rate signal. The resulting `frames` may be fractional.
 */
export function scaleLabel(
  fields: TimecodeFields,
  signalNominalRate: number,
  frameRate: FrameRate,
): TimecodeFields {
  return { ...fields, frames: (fields.frames * getFrameRateSpec(frameRate).nominalRate) / signalNominalRate };
}

/** Returns the reference of a clock that reads the fractional `positionFrames` at `monotonicMs`. */
export function convertPositionToReference(
  positionFrames: number,
  monotonicMs: number,
  frameRate: FrameRate,
): ClockReference {
  const refTimecodeFrames = Math.floor(positionFrames);
  const subFrameMs = convertFramesToMs(positionFrames - refTimecodeFrames, frameRate);
  return { refTimecodeFrames, refMonotonicMs: monotonicMs - subFrameMs };
}
