import { convertFramesToFields, type TimecodeFields } from './fields';
import { isDropFrame, type FrameRate } from './frameRates';

/** '00' to '99'. The clock formats on every frame, and a lookup is faster than `padStart`. */
const TWO_DIGITS = Array.from({ length: 100 }, (_, value) => String(value).padStart(2, '0'));
const TWO_DIGITS_AND_COLON = TWO_DIGITS.map((digits) => `${digits}:`);

export function getFramesSeparator(frameRate: FrameRate): ':' | ';' {
  return isDropFrame(frameRate) ? ';' : ':';
}

export function formatFields(fields: TimecodeFields, framesSeparator: ':' | ';'): string {
  const { hours, minutes, seconds, frames } = fields;
  return `${TWO_DIGITS_AND_COLON[hours]}${TWO_DIGITS_AND_COLON[minutes]}${TWO_DIGITS[seconds]}${framesSeparator}${TWO_DIGITS[frames]}`;
}

/** Returns `hh:mm:ss:ff`, or `hh:mm:ss;ff` at a drop-frame rate. Wraps at 24 h. */
export function formatTimecode(frameCount: number, frameRate: FrameRate): string {
  return formatFields(convertFramesToFields(frameCount, frameRate), getFramesSeparator(frameRate));
}

/** Returns a signed offset such as `+00:00:01:00`. */
export function formatOffset(offsetFrames: number, frameRate: FrameRate): string {
  return `${offsetFrames < 0 ? '-' : '+'}${formatTimecode(Math.abs(offsetFrames), frameRate)}`;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour, rounded down. A negative duration reads `0:00`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = TWO_DIGITS[totalSeconds % 60];
  return hours > 0 ? `${hours}:${TWO_DIGITS[minutes]}:${seconds}` : `${minutes}:${seconds}`;
}
