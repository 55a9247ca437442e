import { AppError } from '../errors';
import { wrapFrames } from './frameMath';
import { getFrameRateSpec, type FrameRate } from './frameRates';

/** The four numbers of a timecode label. */
export interface TimecodeFields {
  hours: number;
  minutes: number;
  seconds: number;
  frames: number;
}

const FIELD_NAMES = ['hours', 'minutes', 'seconds', 'frames'] as const;

function getFieldLimits(frameRate: FrameRate): TimecodeFields {
  return { hours: 23, minutes: 59, seconds: 59, frames: getFrameRateSpec(frameRate).nominalRate - 1 };
}

function findFieldOutOfRange(fields: TimecodeFields, frameRate: FrameRate): keyof TimecodeFields | null {
  const limits = getFieldLimits(frameRate);
  for (const name of FIELD_NAMES) {
    if (!(fields[name] >= 0 && fields[name] <= limits[name])) return name;
  }
  return null;
}

/** Whether drop-frame counting skips this label. */
export function isDroppedLabel(fields: TimecodeFields, frameRate: FrameRate): boolean {
  const { droppedLabelsPerMinute } = getFrameRateSpec(frameRate);
  return fields.frames < droppedLabelsPerMinute && fields.seconds === 0 && fields.minutes % 10 !== 0;
}

export function isValidLabel(fields: TimecodeFields, frameRate: FrameRate): boolean {
  return findFieldOutOfRange(fields, frameRate) === null && !isDroppedLabel(fields, frameRate);
}

/** Throws an `AppError` that names the first field outside its range. */
export function assertFieldsInRange(fields: TimecodeFields, frameRate: FrameRate): void {
  const name = findFieldOutOfRange(fields, frameRate);
  if (name === null) return;
  const value = fields[name];
  const limit = getFieldLimits(frameRate)[name];
  throw new AppError(`${name}OutOfRange`, `${name} is ${value}; the limit at ${frameRate} is ${limit}`, {
    value,
    limit,
  });
}

/** Applies the label formula. It does not validate `fields`. */
export function convertFieldsToFrames(fields: TimecodeFields, frameRate: FrameRate): number {
  const { nominalRate, droppedLabelsPerMinute } = getFrameRateSpec(frameRate);
  const totalMinutes = fields.hours * 60 + fields.minutes;
  const droppedLabelCount = droppedLabelsPerMinute * (totalMinutes - Math.floor(totalMinutes / 10));
  return (totalMinutes * 60 + fields.seconds) * nominalRate + fields.frames - droppedLabelCount;
}

/** Returns how many labels drop-frame counting has skipped before `frameCount`. */
function countDroppedLabels(frameCount: number, frameRate: FrameRate): number {
  const { nominalRate, droppedLabelsPerMinute } = getFrameRateSpec(frameRate);
  if (droppedLabelsPerMinute === 0) return 0;
  // A ten-minute block is one full minute followed by nine short minutes.
  const framesPerShortMinute = nominalRate * 60 - droppedLabelsPerMinute;
  const framesPerBlock = framesPerShortMinute * 10 + droppedLabelsPerMinute;
  const blockCount = Math.floor(frameCount / framesPerBlock);
  const framesInBlock = frameCount % framesPerBlock;
  const shortMinuteCount = Math.floor(
    Math.max(0, framesInBlock - droppedLabelsPerMinute) / framesPerShortMinute,
  );
  return droppedLabelsPerMinute * (blockCount * 9 + shortMinuteCount);
}

/** Returns the label of `frameCount`, wrapped at 24 h. */
export function convertFramesToFields(frameCount: number, frameRate: FrameRate): TimecodeFields {
  const { nominalRate } = getFrameRateSpec(frameRate);
  const wrappedFrames = wrapFrames(Math.floor(frameCount), frameRate);
  const labelIndex = wrappedFrames + countDroppedLabels(wrappedFrames, frameRate);
  const totalSeconds = Math.floor(labelIndex / nominalRate);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
    frames: labelIndex % nominalRate,
  };
}
