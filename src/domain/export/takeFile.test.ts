import Ajv from 'ajv';

import schema from '../../../docs/take-file.schema.json';
import { createMarker, createPosition, createSessionLog } from '../../../tests/support/exportFixtures';
import { FRAME_RATES } from '../timecode';
import { createFormatFiles, createTakeFile } from '.';

const dualMarker = createMarker({
  type: 'KEEP',
  positions: [createPosition(1_079_052), createPosition(1_079_082, { cameraLabel: 'B' })],
});
const midnightRange = createMarker({
  type: 'RANGE',
  positions: [createPosition(2_159_875, { endFrames: 2_160_125 })],
});

it('writes one entry per camera, with ":" at a drop-frame rate', () => {
  expect(createTakeFile(createSessionLog([dualMarker], { frameRate: '29.97DF' }))).toStrictEqual({
    version: 1,
    project: 'Pilot',
    session: { name: 'Day 1', frameRate: '29.97DF', cameraMode: 'dual' },
    cameras: [{ label: 'A' }, { label: 'B' }],
    markers: [
      { type: 'KEEP', camera: 'A', start: '10:00:04:12', end: null, note: '' },
      { type: 'KEEP', camera: 'B', start: '10:00:05:12', end: null, note: '' },
    ],
  });
});

it('wraps the end of a range at 24 h', () => {
  expect(createTakeFile(createSessionLog([midnightRange])).markers).toMatchObject([
    { start: '23:59:55:00', end: '00:00:05:00' },
  ]);
});

it('keeps a note unchanged', () => {
  const note = ' =1|"a"\t<&>\r\n\0良い🎬';

  const [{ content }] = createFormatFiles(createSessionLog([createMarker({ note })]), 'takeFile');

  expect(JSON.parse(content).markers[0].note).toBe(note);
});

describe('the JSON Schema', () => {
  const validateTakeFile = new Ajv().compile(schema);

  it.each(FRAME_RATES)('accepts a file at %s', (frameRate) => {
    const log = createSessionLog([dualMarker, midnightRange], { frameRate });

    validateTakeFile(JSON.parse(createFormatFiles(log, 'takeFile')[0].content));

    expect(validateTakeFile.errors).toBeNull();
  });

  it.each([{ start: '10:00:00;00' }, { end: '10:00:01:00' }, { type: 'RANGE' }, { id: 'marker' }])(
    'rejects a point marker with %j',
    (overrides) => {
      const takeFile = createTakeFile(createSessionLog([createMarker()]));

      expect(validateTakeFile({ ...takeFile, markers: [{ ...takeFile.markers[0], ...overrides }] })).toBe(
        false,
      );
    },
  );
});
