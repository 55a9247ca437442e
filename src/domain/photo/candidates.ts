import {
  convertFieldsToFrames,
  formatFields,
  isValidLabel,
  parseFields,
  type FrameRate,
  type TimecodeFields,
} from '../timecode';
import { findLabelAbove, getLabelRank } from './labels';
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

/** The character between two whole timecodes, as in `10:00:00:00-10:00:05:00`. */
const LIST_SEPARATOR_PATTERN = /(?<=(?:\d\d[:;.]){3}\d\d)[,/-](?=(?:\d\d[:;.]){3}\d\d)/g;

/** Splits into trimmed lines with ASCII digits, spaces and colons. */
function splitNormalizedLines(recognizedText: string): string[] {
  return recognizedText
    .normalize('NFKC')
    .replace(/[∶꞉]/g, ':')
    .replace(/\t/g, '  ')
    .replace(LIST_SEPARATOR_PATTERN, '  ')
    .split(/[\r\n]+/)
    .map((line) => line.trim());
}

function findLineMatches(line: string, labelAbove: string, layout: RegExp): TimecodeMatch[] {
  return [...line.matchAll(layout)]
    .filter(([matchedText]) => /[\d:]/.test(matchedText))
    .map((match) => {
      const characters = match.slice(1).join('');
      const digits = characters.replace(/\D/g, (lookalike) => DIGIT_BY_LOOKALIKE[lookalike] ?? lookalike);
      return {
        fields: parseFields(digits),
        framesSeparator: match[0].includes(';') ? ';' : ':',
        labelRank: getLabelRank(line.slice(0, match.index) || labelAbove),
      };
    });
}

/** Ranks by layout, then by the label before the value, then by position in `recognizedText`. */
export function findTimecodeCandidates(recognizedText: string, frameRate: FrameRate): TimecodeCandidates {
  const lines = splitNormalizedLines(recognizedText);
  const matches = TIMECODE_LAYOUTS.flatMap((layout) =>
    lines
      .flatMap((line, lineIndex) => findLineMatches(line, findLabelAbove(lines, lineIndex), layout))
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
