import { AppError } from '../errors';
import { assertFieldsInRange, convertFieldsToFrames, isValidLabel, type TimecodeFields } from './fields';
import { getFrameRateSpec, type FrameRate } from './frameRates';

const CANONICAL_PATTERN = /^\d\d:\d\d:\d\d[:;]\d\d$/;
const SEPARATED_PATTERN = /^(\d\d?)[:;.\s]+(\d\d)[:;.\s]+(\d\d)[:;.\s]+(\d\d)$/;
const UNSEPARATED_PATTERN = /^(\d\d?)(\d\d)(\d\d)(\d\d)$/;
/** Plus, hyphen-minus, and what editors and Japanese keyboards substitute: minus sign, en dash and U+30FC. */
const SIGN_PATTERN = /^[+\-−–ー]/;
/** Zero-width characters and direction marks, which pasted text can carry. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** What the character codes of '00' add up to, as tens and ones. */
const TWO_ZEROS_CODE = '0'.charCodeAt(0) * 11;

/** Converts full-width digits and punctuation to ASCII, removes invisible characters, and trims. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').replaceAll('。', '.').replace(INVISIBLE_PATTERN, '').trim();
}

/** Returns `timecodeText`, in any form that people type, as `hh:mm:ss:ff`. */
function convertToCanonicalText(timecodeText: string): string {
  const normalizedText = normalizeInput(timecodeText);
  const match = SEPARATED_PATTERN.exec(normalizedText) ?? UNSEPARATED_PATTERN.exec(normalizedText);
  if (match === null) {
    throw new AppError('timecodeFormat', `timecodeText "${timecodeText}" is not hh:mm:ss:ff`);
  }
  return match.slice(1).join(':').padStart('hh:mm:ss:ff'.length, '0');
}

/** Reads the four fields of `timecodeText` without checking their ranges. */
export function parseFields(timecodeText: string): TimecodeFields {
  // An export parses every marker, and those texts need no Unicode normalization.
  const text = CANONICAL_PATTERN.test(timecodeText) ? timecodeText : convertToCanonicalText(timecodeText);
  return {
    hours: text.charCodeAt(0) * 10 + text.charCodeAt(1) - TWO_ZEROS_CODE,
    minutes: text.charCodeAt(3) * 10 + text.charCodeAt(4) - TWO_ZEROS_CODE,
    seconds: text.charCodeAt(6) * 10 + text.charCodeAt(7) - TWO_ZEROS_CODE,
    frames: text.charCodeAt(9) * 10 + text.charCodeAt(10) - TWO_ZEROS_CODE,
  };
}

/** Returns the frame count of a label. `frameRate` decides drop-frame, not the separator. */
export function parseTimecode(timecodeText: string, frameRate: FrameRate): number {
  const fields = parseFields(timecodeText);
  if (isValidLabel(fields, frameRate)) return convertFieldsToFrames(fields, frameRate);

  assertFieldsInRange(fields, frameRate);
  const limit = getFrameRateSpec(frameRate).droppedLabelsPerMinute;
  throw new AppError('droppedLabel', `${frameRate} skips the label "${timecodeText}"`, {
    value: fields.frames,
    limit,
  });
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
