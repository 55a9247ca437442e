import { getExposureDelayMs } from '.';

// 14:32:08.200 in Tokyo.
const CALL = {
  startWallClockMs: Date.UTC(2027, 0, 10, 5, 32, 8, 200),
  utcOffsetMinutes: 540,
  durationMs: 900,
};
const DateTimeOriginal = '2027:01:10 14:32:08';

it.each([
  ['the iOS tag', { DateTimeOriginal, SubsecTimeOriginal: '325' }, 125],
  ['the Android tag', { DateTimeOriginal, SubSecTimeOriginal: '325' }, 125],
  ['hundredths', { DateTimeOriginal, SubSecTimeOriginal: '32' }, 120],
  ['microseconds', { DateTimeOriginal, SubSecTimeOriginal: '325500' }, 125.5],
  ['a leading zero', { DateTimeOriginal: '2027:01:10 14:32:09', SubsecTimeOriginal: '05' }, 850],
  ['trailing padding', { DateTimeOriginal, SubSecTimeOriginal: '325 ' }, 125],
])('reads the exposure time from %s', (_, exif, expectedDelayMs) => {
  expect(getExposureDelayMs(CALL, exif)).toBe(expectedDelayMs);
});

it.each([
  ['is empty', {}],
  ['has whole seconds only', { DateTimeOriginal: '2027:01:10 14:32:09' }],
  ['is before the call', { DateTimeOriginal, SubsecTimeOriginal: '199' }],
  ['is after the call', { DateTimeOriginal: '2027:01:10 14:32:09', SubsecTimeOriginal: '101' }],
  ['is in another time zone', { DateTimeOriginal: '2027:01:10 05:32:08', SubsecTimeOriginal: '325' }],
  ['has an impossible date', { DateTimeOriginal: '0000:00:00 00:00:00', SubsecTimeOriginal: '325' }],
])('uses the call time when the EXIF time %s', (_, exif) => {
  expect(getExposureDelayMs(CALL, exif)).toBe(0);
});
