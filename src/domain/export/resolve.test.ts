import { createEntry, createRangeEntry, createTakeFileFixture } from '../../../tests/support/exportFixtures';
import { formatTimecode, type FrameRate } from '../timecode';
import { createTimelineFiles, type TakeFileMarker } from '.';

function createEdls(entries: TakeFileMarker[], frameRate?: FrameRate) {
  return createTimelineFiles(createTakeFileFixture(entries, frameRate), 'resolve').map(
    ({ content }) => content,
  );
}

it('writes the layout that Resolve exports', () => {
  const [edl] = createEdls([
    createEntry('09:02:10:05', { note: 'Good' }),
    createRangeEntry('14:05:00:00', '14:05:10:00'),
  ]);

  expect(edl.split('\n')).toEqual([
    'TITLE: Pilot Day 3 A',
    'FCM: NON-DROP FRAME',
    '',
    '001  001      V     C        09:02:10:05 09:02:10:06 09:02:10:05 09:02:10:06  ',
    'Good |C:ResolveColorGreen |M:OK |D:1',
    '',
    '002  001      V     C        14:05:00:00 14:05:00:01 14:05:00:00 14:05:00:01  ',
    ' |C:ResolveColorBlue |M:RANGE |D:250',
    '',
    '',
  ]);
});

it('declares drop-frame and skips dropped labels in the out point', () => {
  const [edl] = createEdls([createEntry('10:00:59:29')], '29.97DF');

  expect(edl).toContain('FCM: DROP FRAME\n\n001  001      V     C        10:00:59;29 10:01:00;02 ');
});

it('gives merged markers the color of the last tap', () => {
  const [edl] = createEdls([createEntry('10:00:00:00'), createEntry('10:00:00:00', { type: 'NG' })]);

  expect(edl).toContain('|C:ResolveColorRed |M:OK + NG');
});

it.each([' 002  001 V C', 'FCM: DROP FRAME'])(
  'prefixes the note "%s", which reads as a statement',
  (note) => {
    expect(createEdls([createEntry('10:00:00:00', { note })])[0]).toContain(`\n- ${note.trim()} |C:`);
  },
);

it('starts a file after 999 events', () => {
  const edls = createEdls(
    Array.from({ length: 1001 }, (_, index) => createEntry(formatTimecode(index, '25'))),
  );

  expect(edls.map((edl) => edl.match(/^\d{3}(?= {2}001)/gm)?.at(-1))).toEqual(['999', '002']);
});
