import { AppError } from '../errors';
import { assertFieldsInRange, convertFieldsToFrames, isDroppedLabel, type TimecodeFields } from './fields';
import { getFrameRateSpec, type FrameRate } from './frameRates';

const SEPARATED_PATTERN = /^(\d\d?)[:;.\s]+(\d\d)[:;.\s]+(\d\d)[:;.\s]+(\d\d)$/;
const UNSEPARATED_PATTERN = /^(\d\d?)(\d\d)(\d\d)(\d\d)$/;
/** Plus, hyphen-minus, minus sign and en dash, which text editors substitute for a hyphen. */
const SIGN_PATTERN = /^[+\-−–]/;

/** Converts full-width digits and punctuation to ASCII, and trims. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Reads the four fields of `timecodeText` without checking their ranges. */
export function parseFields(timecodeText: string): TimecodeFields {
  const normalizedText = normalizeInput(timecodeText);
  const match = SEPARATED_PATTERN.exec(normalizedText) ?? UNSEPARATED_PATTERN.exec(normalizedText);
  if (match === null) {
    throw new AppError('timecodeFormat', `timecodeText "${timecodeText}" is not hh:mm:ss:ff`);
  }
  return {
    hours: Number(match[1]),
    minutes: Number(match[2]),
    seconds: Number(match[3]),
    frames: Number(match[4]),
  };
}

/** Returns the frame count of a label. `frameRate` decides drop-frame, not the separator. */
export function parseTimecode(timecodeText: string, frameRate: FrameRate): number {
  const fields = parseFields(timecodeText);
  assertFieldsInRange(fields, frameRate);
  if (isDroppedLabel(fields, frameRate)) {
    const limit = getFrameRateSpec(frameRate).droppedLabelsPerMinute;
    throw new AppError('droppedLabel', `${frameRate} skips the label "${timecodeText}"`, {
      value: fields.frames,
      limit,
    });
  }
  return convertFieldsToFrames(fields, frameRate);
}

/** Separates the optional leading sign of `offsetText` from its magnitude. */
export function splitSign(offsetText: string): { isNegative: boolean; magnitudeText: string } {
  const normalizedText = normalizeInput(offsetText);
  const magnitudeText = normalizedText.replace(SIGN_PATTERN, '');
  return { isNegative: magnitudeText !== normalizedText && !normalizedText.startsWith('+'), magnitudeText };
}

/** Returns the signed frames of `±hh:mm:ss:ff`. An offset is a length, so no label counts as skipped. */
export function parseOffset(offsetText: string, frameRate: FrameRate): number {
  const { isNegative, magnitudeText } = splitSign(offsetText);
  const fields = parseFields(magnitudeText);
  assertFieldsInRange(fields, frameRate);
  const frameCount = convertFieldsToFrames(fields, frameRate);
  return isNegative && frameCount > 0 ? -frameCount : frameCount;
}
