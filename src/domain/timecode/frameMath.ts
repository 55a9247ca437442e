import { getFrameRateSpec, type FrameRate } from './frameRates';

/** Returns the whole frames that elapse in `durationMs`, rounded down. */
export function convertMsToFrames(durationMs: number, frameRate: FrameRate): number {
  const { numerator, denominator } = getFrameRateSpec(frameRate);
  // Integer microseconds, multiplied before dividing, keep a frame boundary from rounding down.
  const durationUs = Math.round(durationMs * 1000);
  return Math.floor((durationUs * numerator) / (denominator * 1_000_000));
}

/** Returns the real-time length of `frameCount`, which may be fractional. */
export function convertFramesToMs(frameCount: number, frameRate: FrameRate): number {
  const { numerator, denominator } = getFrameRateSpec(frameRate);
  return (frameCount * denominator * 1000) / numerator;
}

/** Wraps `frameCount` at 24 h, into [0, framesPerDay). */
export function wrapFrames(frameCount: number, frameRate: FrameRate): number {
  const { framesPerDay } = getFrameRateSpec(frameRate);
  return ((frameCount % framesPerDay) + framesPerDay) % framesPerDay;
}

/** Returns `toFrames - fromFrames` modulo 24 h, in [-12 h, 12 h). */
export function getShortestDifference(fromFrames: number, toFrames: number, frameRate: FrameRate): number {
  const framesPerHalfDay = getFrameRateSpec(frameRate).framesPerDay / 2;
  return wrapFrames(toFrames - fromFrames + framesPerHalfDay, frameRate) - framesPerHalfDay;
}
