import { createI18n } from '.';
import { createFormatters, formatFrameRate } from './formatters';

const NOW_MS = new Date(2027, 0, 10, 18, 0).getTime();

function getFormatters(language) {
  return createFormatters(createI18n(language).t);
}

it.each([
  ['en', '10 Jan 2027'],
  ['ja', '2027年1月10日'],
])('formats a date in %s', (language, expected) => {
  expect(getFormatters(language).formatDate(NOW_MS)).toBe(expected);
});

it.each([
  ['en', 'Today 14:19', new Date(2027, 0, 10, 14, 19)],
  ['en', '9 Jan 07:40', new Date(2027, 0, 9, 7, 40)],
  ['en', '10 Jan 2026 00:05', new Date(2026, 0, 10, 0, 5)],
  ['ja', '今日 14:19', new Date(2027, 0, 10, 14, 19)],
  ['ja', '1月9日 07:40', new Date(2027, 0, 9, 7, 40)],
])('formats a date and time in %s as %s', (language, expected, date) => {
  expect(getFormatters(language).formatDateTime(date.getTime(), NOW_MS)).toBe(expected);
});

it.each([
  ['25', '25 fps'],
  ['23.976', '23.976 fps'],
  ['29.97DF', '29.97 DF'],
  ['29.97NDF', '29.97 NDF'],
])('formats the frame rate %s as %s', (frameRate, expected) => {
  expect(formatFrameRate(frameRate)).toBe(expected);
});
