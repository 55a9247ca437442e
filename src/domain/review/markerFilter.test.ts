import { createMarker, createPosition } from '../../../tests/support/exportFixtures';
import { EMPTY_FILTER, filterMarkers } from './markerFilter';

function isFound(note: string, query: string) {
  return filterMarkers([createMarker({ note })], { ...EMPTY_FILTER, query }).length === 1;
}

it('keeps the markers of one type', () => {
  const keepMarker = createMarker({ type: 'KEEP' });

  expect(filterMarkers([createMarker(), keepMarker], { ...EMPTY_FILTER, type: 'KEEP' })).toEqual([
    keepMarker,
  ]);
});

it('counts a marker on both cameras for each of them', () => {
  const dualMarker = createMarker({
    positions: [createPosition(0), createPosition(0, { cameraLabel: 'B' })],
  });

  expect(filterMarkers([createMarker(), dualMarker], { ...EMPTY_FILTER, camera: 'B' })).toEqual([dualMarker]);
});

it.each([
  ['Boom in shot', 'BOOM'],
  ['Boom in shot', ' shot  boom '],
  ['Take 12', 'ｔａｋｅ　１２'],
  ['Café', 'cafe'],
  ['Cafe', 'café'],
  ['ノイズあり', 'ﾉｲｽﾞ'],
  ['ノイズあり', 'のいず'],
  ['Director’s pick', "director's"],
  ['50% (a.b)', '% (a.'],
  ['', ' '],
])('finds the note %j with the query %j', (note, query) => {
  expect(isFound(note, query)).toBe(true);
});

it.each([
  ['Boom in shot', 'boom focus'],
  ['ガラス', 'カラス'],
  ['Focus', '.*'],
])('does not find the note %j with the query %j', (note, query) => {
  expect(isFound(note, query)).toBe(false);
});
