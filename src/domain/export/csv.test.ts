import Papa from 'papaparse';

import {
  createMarker,
  createPosition,
  createSessionLog,
  createSource,
} from '../../../tests/support/exportFixtures';
import { FRAME_RATES, parseTimecode } from '../timecode';
import { serializeCsv } from './csv';
import type { SessionLog } from './sessionLog';

function readRows(log: SessionLog) {
  return Papa.parse<Record<string, string>>(serializeCsv(log), { header: true, skipEmptyLines: true }).data;
}

it('writes a byte order mark, a header and CRLF line ends', () => {
  expect(serializeCsv(createSessionLog([createMarker({ note: 'Good, "clean"' })]))).toBe(
    '\ufeffProject,Session,Date and time,Camera,Type,Start,End,Duration (frames),Frame rate,Note,' +
      'Sync source,Calibration age (s),Origin\r\n' +
      'Pilot,Day 1,2026-01-09T14:02:10+09:00,A,OK,10:00:00:00,,,25,"Good, ""clean""",Photo,90,phone\r\n',
  );
});

it.each(FRAME_RATES)('keeps the frames of a range across midnight on two cameras at %s', (frameRate) => {
  const startFrames = parseTimecode('23:59:59:00', frameRate);
  const range = createMarker({
    type: 'RANGE',
    positions: [
      createPosition(startFrames, { endFrames: startFrames + 100 }),
      createPosition(7, { cameraLabel: 'B', endFrames: 107 }),
    ],
  });

  const rows = readRows(createSessionLog([range], { frameRate }));

  expect(
    rows.map((row) => [row.Camera, parseTimecode(row.Start, frameRate), row['Duration (frames)']]),
  ).toEqual([
    ['A', startFrames, '100'],
    ['B', 7, '100'],
  ]);
});

it.each(['=1+1', '+1', '-1', '@A1', '=1+1\nsecond line', '\t=1+1'])(
  'keeps the note %j from being a formula',
  (note) => {
    expect(readRows(createSessionLog([createMarker({ note })]))).toMatchObject([{ Note: `'${note}` }]);
  },
);

it('keeps a project name from being a formula', () => {
  expect(readRows(createSessionLog([createMarker()], { projectName: '=A1' }))[0].Project).toBe("'=A1");
});

it('keeps a note with separators, Japanese and emoji in one cell', () => {
  const note = 'a,b;"c"\t|\n良い🎬';

  expect(readRows(createSessionLog([createMarker({ note })]))).toMatchObject([
    { Note: note, Origin: 'phone' },
  ]);
});

it('writes a negative UTC offset with minutes', () => {
  const [row] = readRows(createSessionLog([createMarker({ utcOffsetMinutes: -210 })]));

  expect(row['Date and time']).toBe('2026-01-09T01:32:10-03:30');
});

it.each([
  ['None', '', createSource({ kind: 'none', lastLockMs: null })],
  ['LTC', '0', createSource({ kind: 'ltc', status: 'locked' })],
  ['BLE', '30', createSource({ kind: 'ble', lastLockMs: 60_000 })],
])('writes the sync source %s with the age %j', (expectedName, expectedAge, source) => {
  expect(readRows(createSessionLog([createMarker()], {}, [source]))).toMatchObject([
    { 'Sync source': expectedName, 'Calibration age (s)': expectedAge },
  ]);
});

it('names the source of a correction', () => {
  const marker = createMarker({ positions: [createPosition(0, { correctedSourceId: 'later' })] });
  const sources = [
    createSource(),
    createSource({ id: 'later', kind: 'ltc', status: 'locked', lastLockMs: 100_000 }),
  ];

  expect(readRows(createSessionLog([marker], {}, sources))).toMatchObject([
    { 'Sync source': 'LTC (corrected)', 'Calibration age (s)': '10' },
  ]);
});
