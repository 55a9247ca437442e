const TIMECODE_LABEL = String.raw`(?:\b(?:[LV]?TC[GR\d]?|T/C|TIME ?CODE)|タイムコード)[:\s]*`;
/** User bits, durations and remaining time have the same layout as the timecode. */
const OTHER_VALUE_LABEL = String.raw`\b(?:U-?B(?:G|R|ITS?)?|USER ?BITS?|DUR(?:ATION)?|REM(?:AIN)?|CLIP)[:.\s]*`;
const TIMECODE_LABEL_PATTERN = new RegExp(`${TIMECODE_LABEL}$`, 'i');
const OTHER_VALUE_LABEL_PATTERN = new RegExp(`${OTHER_VALUE_LABEL}$`, 'i');
const LABEL_LINE_PATTERN = new RegExp(`^(?:${TIMECODE_LABEL}|${OTHER_VALUE_LABEL})$`, 'i');

/** Returns the label that has the line above to itself. Of a column of labels, it is unknown which applies. */
export function findLabelAbove(lines: string[], lineIndex: number): string {
  const [lineAbove = '', secondLineAbove = ''] = [lines[lineIndex - 1], lines[lineIndex - 2]];
  return LABEL_LINE_PATTERN.test(lineAbove) && !LABEL_LINE_PATTERN.test(secondLineAbove) ? lineAbove : '';
}

/** Returns 0 after a timecode label, 2 after the label of another value, and otherwise 1. */
export function getLabelRank(precedingText: string): number {
  if (TIMECODE_LABEL_PATTERN.test(precedingText)) return 0;
  return OTHER_VALUE_LABEL_PATTERN.test(precedingText) ? 2 : 1;
}
