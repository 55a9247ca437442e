import {
  convertFieldsToFrames,
  formatFields,
  isValidLabel,
  parseFields,
  type FrameRate,
  type TimecodeFields,
} from '../timecode';
import { DIGIT_BY_LOOKALIKE, TIMECODE_LAYOUTS } from './layouts';

export interface TimecodeCandidates {
  /** Distinct valid values, best first. */
  frameCounts: number[];
  /** Distinct values that look like a timecode but do not exist at the frame rate, best first. */
  rejectedValues: string[];
}

interface TimecodeMatch {
  fields: TimecodeFields;
  framesSeparator: ':' | ';';
  labelRank: number;
}

const TIMECODE_LABEL_PATTERN = /(?:\b(?:[LV]?TC[GR\d]?|T\/C|TIME ?CODE)|タイムコード)[:\s]*$/i;
/** User bits, durations and remaining time have the same layout as the timecode. */
const OTHER_VALUE_LABEL_PATTERN =
  /\b(?:U-?B(?:G|R|ITS?)?|USER ?BITS?|DUR(?:ATION)?|REM(?:AIN)?|CLIP)[:.\s]*$/i;

/** Splits into trimmed lines with ASCII digits, spaces and colons. */
function splitNormalizedLines(recognizedText: string): string[] {
  return recognizedText
    .normalize('NFKC')
    .replace(/[∶꞉]/g, ':')
    .replace(/\t/g, '  ')
    .split(/[\r\n]+/)
    .map((line) => line.trim());
}

function getLabelRank(precedingText: string): number {
  if (TIMECODE_LABEL_PATTERN.test(precedingText)) return 0;
  return OTHER_VALUE_LABEL_PATTERN.test(precedingText) ? 2 : 1;
}

function findLineMatches(line: string, layout: RegExp): TimecodeMatch[] {
  return [...line.matchAll(layout)]
    .filter(([matchedText]) => /[\d:]/.test(matchedText))
    .map((match) => {
      const characters = match.slice(1).join('');
      const digits = characters.replace(/\D/g, (lookalike) => DIGIT_BY_LOOKALIKE[lookalike] ?? lookalike);
      return {
        fields: parseFields(digits),
        framesSeparator: match[0].includes(';') ? ';' : ':',
        labelRank: getLabelRank(line.slice(0, match.index)),
      };
    });
}

/** Ranks by layout, then by the label before the value, then by position in `recognizedText`. */
export function findTimecodeCandidates(recognizedText: string, frameRate: FrameRate): TimecodeCandidates {
  const lines = splitNormalizedLines(recognizedText);
  const matches = TIMECODE_LAYOUTS.flatMap((layout) =>
    lines
      .flatMap((line) => findLineMatches(line, layout))
      .sort((first, second) => first.labelRank - second.labelRank),
  );

  const frameCounts = new Set<number>();
  const rejectedValues = new Set<string>();
  for (const { fields, framesSeparator } of matches) {
    if (isValidLabel(fields, frameRate)) frameCounts.add(convertFieldsToFrames(fields, frameRate));
    else rejectedValues.add(formatFields(fields, framesSeparator));
  }
  return { frameCounts: [...frameCounts], rejectedValues: [...rejectedValues] };
}
