/** Characters that text recognition returns for the digits of a display font. */
export const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  Ø: '0',
  '\u039f': '0', // Greek capital omicron
  '\u041e': '0', // Cyrillic capital O
  I: '1',
  i: '1',
  l: '1',
  '|': '1',
  Z: '2',
  z: '2',
  S: '5',
  s: '5',
  B: '8',
};

const LOOKALIKE = `[${Object.keys(DIGIT_BY_LOOKALIKE).join('')}]`;
const DIGITS_FIELD = String.raw`(\d\d)`;
const LENIENT_FIELD = String.raw`((?:\d|${LOOKALIKE}){2})`;

const PUNCTUATION = '[:;.]';
const PADDED_PUNCTUATION = ' *[:;.,] *';
const SPACES = ' +';

/** No digit precedes, directly or through a separator. The digit of a label such as `TC1:` may. */
const NUMBER_START = String.raw`(?<!\d)(?<!(?<![A-Za-z])\d[:;.,/-])`;
/** No digit follows, directly or through a separator. A rate (`/25`) may, and a date (`/01/27`) may not. */
const NUMBER_END = String.raw`(?![:;.,]?\d)(?!/\d+/)`;
/** A lookalike that continues a word is a letter. */
const LENIENT_START = `${NUMBER_START}(?!(?<=[A-Za-z])${LOOKALIKE})`;
const LENIENT_END = String.raw`${NUMBER_END}(?!-\d)(?!(?<=${LOOKALIKE})[A-Za-z])`;

/** A fifth two-digit group makes it unknown which four are the timecode. A frame rate is no such group. */
const NO_GROUP_BEFORE = String.raw`(?<!(?:^| )\d\d )`;
const NO_GROUP_AFTER = String.raw`(?! \d\d(?: (?!fps|FPS)|$))`;
const NO_PADDED_FIELD_AFTER = String.raw`(?! [:;] ?\d)`;

/** After a time of day, a word (`SD`), a frame rate or a battery level is not a frames field. */
const NO_WORD_OR_QUANTITY = `(?<! ${LOOKALIKE}{2})(?! ?(?:fps|FPS|%))`;
const NO_YEAR_AT_END = String.raw`(?<!(?:19|20)\d\d)`;
const AFTER_TIMECODE_LABEL = String.raw`(?<=\b[LV]?TC[GR]?[: ]*)`;

function createLayout(field: string, separators: string[], before: string, after: string): RegExp {
  const body = field + separators.map((separator) => separator + field).join('');
  return new RegExp(before + body + after, 'g');
}

function createLenientLayout(separators: string[], before = '', after = ''): RegExp {
  return createLayout(LENIENT_FIELD, separators, LENIENT_START + before, LENIENT_END + after);
}

/**
 * The ways in which one line of text shows a timecode, most trusted first. Each captures the four fields.
 * No layout fits a date (`2027.01.10`, `10:01:2027`, `20270110`) or a day followed by a time of day.
 */
export const TIMECODE_LAYOUTS: RegExp[] = [
  // 10:00:00:00
  createLayout(DIGITS_FIELD, [PUNCTUATION, PUNCTUATION, PUNCTUATION], NUMBER_START, NUMBER_END),
  // 1O:0l:22;04
  createLenientLayout([PUNCTUATION, PUNCTUATION, PUNCTUATION]),
  // 10 : 00 : 00 : 00
  createLenientLayout(
    [' *[:;] *', PADDED_PUNCTUATION, PADDED_PUNCTUATION],
    String.raw`(?<!\d\d ?[:;] )`,
    NO_PADDED_FIELD_AFTER,
  ),
  // 10. 00. 00. 00
  createLenientLayout(
    [String.raw` *\. +`, String.raw` *\. +`, String.raw` *\. +`],
    String.raw`(?<!\d ?\. )`,
    String.raw`(?! ?\. \d)`,
  ),
  // 00 31 16 10 and 00 31 16.10, from a slate with gaps between its fields
  createLenientLayout([SPACES, SPACES, `(?:${SPACES}|${PUNCTUATION})`], NO_GROUP_BEFORE, NO_GROUP_AFTER),
  // 020223.11 and 020223. 11
  createLenientLayout(['', '', `${PUNCTUATION} ?`]),
  // 10:0000:00 and 10:00:0000, with one colon unread
  createLenientLayout([':', '', PUNCTUATION]),
  createLenientLayout([':', ':', ''], '', NO_YEAR_AT_END),
  // 10:00:00 12, only at the end of a line, because a time of day can precede any number
  createLenientLayout([':', ':', SPACES], '', `${NO_WORD_OR_QUANTITY}$`),
  // TC 10000000, TC 10:00 00:00 and TCO1:00:00:00: after the label, any separators can be unread
  createLayout(
    LENIENT_FIELD,
    ['[:; ]*', '[:; ]*', '[:;. ]*'],
    AFTER_TIMECODE_LABEL,
    LENIENT_END + NO_PADDED_FIELD_AFTER + NO_WORD_OR_QUANTITY,
  ),
  // 1:02:03:04, unless a digit that may belong to the hours precedes it
  new RegExp(String.raw`(?<=^|(?<!\d) )(\d):(\d\d):(\d\d)[:;.](\d\d)${NUMBER_END}`, 'g'),
];
