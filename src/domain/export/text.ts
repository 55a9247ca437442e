const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Control characters other than tab and line feed, and the two noncharacters that XML forbids. */
const CONTROL_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ufffe\uffff]/g;
/** With the `u` flag a surrogate pair is one code point, so only an unpaired surrogate matches. */
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Returns well-formed text whose only control characters are tab and line feed. */
export function sanitizeText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_PATTERN, ' ')
    .replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd');
}

/** Returns `text` as one trimmed line without control characters. */
export function convertToSingleLine(text: string): string {
  return sanitizeText(text)
    .replace(/[\t\n]+/g, ' ')
    .trim();
}
