// Without a JIT compiler, as in Hermes, calls dominate the cost of formatting and parsing. So this file
// indexes the rate table directly, and truncates quotients with `| 0` instead of `Math.floor`.
import { AppError } from '../errors';
import { wrapFrames } from './frameMath';
import { FRAME_RATE_SPECS, type FrameRate, type FrameRateSpec } from './frameRates';

/** The four numbers of a timecode label. */
export interface TimecodeFields {
  hours: number;
  minutes: number;
  seconds: number;
  frames: number;
}

const FIELD_NAMES = ['hours', 'minutes', 'seconds', 'frames'] as const;
const MAX_HOURS = 23;
const MAX_MINUTES = 59;
const MAX_SECONDS = 59;

/** Whether drop-frame counting skips this label. */
export function isDroppedLabel(fields: TimecodeFields, frameRate: FrameRate): boolean {
  const { droppedLabelsPerMinute } = FRAME_RATE_SPECS[frameRate];
  return fields.frames < droppedLabelsPerMinute && fields.seconds === 0 && fields.minutes % 10 !== 0;
}

export function isValidLabel(fields: TimecodeFields, frameRate: FrameRate): boolean {
  const { hours, minutes, seconds, frames } = fields;
  if (hours < 0 || minutes < 0 || seconds < 0 || frames < 0) return false;
  const isTimeInRange = hours <= MAX_HOURS && minutes <= MAX_MINUTES && seconds <= MAX_SECONDS;
  if (!(isTimeInRange && frames < FRAME_RATE_SPECS[frameRate].nominalRate)) return false;
  // Only the first second of a minute has dropped labels.
  return seconds > 0 || !isDroppedLabel(fields, frameRate);
}

/** Throws an `AppError` that names the first field outside its range. */
export function assertFieldsInRange(fields: TimecodeFields, frameRate: FrameRate): void {
  const maxFrames = FRAME_RATE_SPECS[frameRate].nominalRate - 1;
  const limits = { hours: MAX_HOURS, minutes: MAX_MINUTES, seconds: MAX_SECONDS, frames: maxFrames };
  for (const name of FIELD_NAMES) {
    const value = fields[name];
    const limit = limits[name];
    if (value >= 0 && value <= limit) continue;
    throw new AppError(`${name}OutOfRange`, `${name} is ${value}; the limit at ${frameRate} is ${limit}`, {
      value,
      limit,
    });
  }
}

/** Applies the label formula. It does not validate `fields`. */
export function convertFieldsToFrames(fields: TimecodeFields, frameRate: FrameRate): number {
  const { nominalRate, droppedLabelsPerMinute } = FRAME_RATE_SPECS[frameRate];
  const totalMinutes = fields.hours * 60 + fields.minutes;
  const labelIndex = (totalMinutes * 60 + fields.seconds) * nominalRate + fields.frames;
  if (droppedLabelsPerMinute === 0) return labelIndex;
  return labelIndex - droppedLabelsPerMinute * (totalMinutes - ((totalMinutes / 10) | 0));
}

/** Returns how many labels drop-frame counting has skipped before `frameCount`. */
function countDroppedLabels(frameCount: number, spec: FrameRateSpec): number {
  const { nominalRate, droppedLabelsPerMinute } = spec;
  // A ten-minute block is one full minute followed by nine short minutes.
  const framesPerShortMinute = nominalRate * 60 - droppedLabelsPerMinute;
  const framesPerBlock = framesPerShortMinute * 10 + droppedLabelsPerMinute;
  const blockCount = (frameCount / framesPerBlock) | 0;
  // The dividend is negative in the first frames of a block, where truncation also gives 0.
  const shortMinuteCount =
    (((frameCount % framesPerBlock) - droppedLabelsPerMinute) / framesPerShortMinute) | 0;
  return droppedLabelsPerMinute * (blockCount * 9 + shortMinuteCount);
}

/** Returns the label of `frameCount`, wrapped at 24 h. */
export function convertFramesToFields(frameCount: number, frameRate: FrameRate): TimecodeFields {
  const spec = FRAME_RATE_SPECS[frameRate];
  const isWithinDay = frameCount >= 0 && frameCount < spec.framesPerDay;
  if (!isWithinDay && !Number.isFinite(frameCount)) {
    throw new RangeError(`frameCount is ${frameCount}; it must be finite`);
  }
  let labelIndex = (isWithinDay ? frameCount : wrapFrames(Math.floor(frameCount), frameRate)) | 0;
  if (spec.droppedLabelsPerMinute > 0) labelIndex += countDroppedLabels(labelIndex, spec);
  const totalSeconds = (labelIndex / spec.nominalRate) | 0;
  return {
    hours: (totalSeconds / 3600) | 0,
    minutes: ((totalSeconds / 60) | 0) % 60,
    seconds: totalSeconds % 60,
    frames: labelIndex % spec.nominalRate,
  };
}
