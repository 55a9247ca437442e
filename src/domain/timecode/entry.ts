import { formatFields, getFramesSeparator } from './format';
import type { FrameRate } from './frameRates';
import { normalizeInput, parseFields, splitSign } from './parse';

const DIGIT_COUNT = 8;

/** A timecode being typed. Digits enter from the right, as in editing applications. */
export interface TimecodeEntry {
  digits: string;
  isNegative: boolean;
  /** True for a whole value that was set or pasted. The next digit replaces it. */
  isComplete: boolean;
}

export const EMPTY_ENTRY: TimecodeEntry = { digits: '', isNegative: false, isComplete: false };

/** Reads a whole timecode or offset. Throws when it does not have four fields; ranges are checked later. */
export function createEntry(timecodeText: string): TimecodeEntry {
  const { isNegative, magnitudeText } = splitSign(timecodeText);
  const digits = formatFields(parseFields(magnitudeText), ':').replaceAll(':', '');
  return { digits, isNegative, isComplete: true };
}

export function deleteDigit(entry: TimecodeEntry): TimecodeEntry {
  return { ...entry, digits: entry.digits.slice(0, -1), isComplete: false };
}

export function toggleSign(entry: TimecodeEntry): TimecodeEntry {
  return { ...entry, isNegative: !entry.isNegative };
}

/** Applies a key or pasted text. Throws for text that is neither digits, a separator, a sign nor a timecode. */
export function insertText(entry: TimecodeEntry, insertedText: string): TimecodeEntry {
  const text = normalizeInput(insertedText);
  if (/^[:;.]?$/.test(text)) return entry;
  // Fewer digits than a whole timecode with a one-digit hour.
  if (/^\d{1,6}$/.test(text)) {
    const digits = ((entry.isComplete ? '' : entry.digits) + text).slice(-DIGIT_COUNT);
    return { ...entry, digits, isComplete: false };
  }
  const { isNegative, magnitudeText } = splitSign(text);
  return magnitudeText === '' ? { ...entry, isNegative } : createEntry(text);
}

/** Returns the entry as `hh:mm:ss:ff`, without its sign. */
export function formatEntry(entry: TimecodeEntry, frameRate: FrameRate): string {
  return formatFields(parseFields(entry.digits.padStart(DIGIT_COUNT, '0')), getFramesSeparator(frameRate));
}
