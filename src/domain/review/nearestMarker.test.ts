import type { StripMarker } from '../sessions/types';
import { findNearestMarkerIndex } from './nearestMarker';

const markers: StripMarker[] = [
  { type: 'RANGE', monotonicMs: 0, endMonotonicMs: 100 },
  { type: 'OK', monotonicMs: 40, endMonotonicMs: null },
  { type: 'NG', monotonicMs: 130, endMonotonicMs: null },
];

it.each([
  ['a point inside a range', 45, 1],
  ['a range by its end', 105, 0],
  ['the last marker for a later time', 999, 2],
])('finds %s', (_description, targetMs, expectedIndex) => {
  expect(findNearestMarkerIndex(markers, targetMs)).toBe(expectedIndex);
});

it('returns -1 for no markers', () => {
  expect(findNearestMarkerIndex([], 0)).toBe(-1);
});
