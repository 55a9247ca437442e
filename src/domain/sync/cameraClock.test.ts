import { formatTimecode, parseTimecode } from '../timecode';
import { getClockDifference, getTimeOfDayReference, getUnwrappedFrames } from './cameraClock';

function readTimeOfDay(localTime, frameRate) {
  const reference = getTimeOfDayReference(Date.parse(`2027-01-11T${localTime}Z`), 5000, frameRate);
  return getUnwrappedFrames({ ...reference, offsetFrames: 0 }, frameRate, 5000);
}

it('wraps a negative offset back over midnight', () => {
  const clock = { refTimecodeFrames: 10, refMonotonicMs: 0, offsetFrames: -25 };
  expect(formatTimecode(getUnwrappedFrames(clock, '25', 0), '25')).toBe('23:59:59:10');
});

it.each(['23.976', '25', '29.97NDF', '60'])('reads 14:00:00 as the label 14:00:00:00 at %s', (frameRate) => {
  expect(formatTimecode(readTimeOfDay('14:00:00.000', frameRate), frameRate)).toBe('14:00:00:00');
});

it('stays within 3 frames of the time of day in a second whose label drop-frame skips', () => {
  const error = readTimeOfDay('14:01:00.500', '29.97DF') - parseTimecode('14:01:00;15', '29.97DF');
  expect(Math.abs(error)).toBeLessThanOrEqual(3);
});

it('compares two clocks at the same instant, offsets included', () => {
  const from = { refTimecodeFrames: 1000, refMonotonicMs: 0, offsetFrames: 2 };
  const to = { refTimecodeFrames: 1264, refMonotonicMs: 10_000, offsetFrames: 0 };
  expect(getClockDifference(from, to, '25')).toBe(12);
});
