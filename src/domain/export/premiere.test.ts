import { createEntry, createRangeEntry, createTakeFileFixture } from '../../../tests/support/exportFixtures';
import { parseXml } from '../../../tests/support/timelineReaders';
import type { FrameRate } from '../timecode';
import { createTimelineFiles, type TakeFileMarker } from '.';

function createSequence(entries: TakeFileMarker[], frameRate?: FrameRate) {
  const [{ content }] = createTimelineFiles(createTakeFileFixture(entries, frameRate), 'premiere');
  return parseXml(content).xmeml.sequence;
}

it.each<[FrameRate, string, string, string]>([
  ['23.976', '24', 'TRUE', 'NDF'],
  ['24', '24', 'FALSE', 'NDF'],
  ['25', '25', 'FALSE', 'NDF'],
  ['29.97DF', '30', 'TRUE', 'DF'],
  ['29.97NDF', '30', 'TRUE', 'NDF'],
  ['30', '30', 'FALSE', 'NDF'],
  ['50', '50', 'FALSE', 'NDF'],
  ['59.94DF', '60', 'TRUE', 'DF'],
  ['60', '60', 'FALSE', 'NDF'],
])('declares %s as timebase %s, ntsc %s, %s', (frameRate, timebase, ntsc, displayformat) => {
  expect(createSequence([createEntry('10:00:00:00')], frameRate)).toMatchObject({
    rate: { timebase, ntsc },
    timecode: { rate: { timebase, ntsc }, displayformat },
  });
});

it('counts in and out from the whole hour, with out -1 for a point', () => {
  const sequence = createSequence([
    createEntry('10:00:04:13'),
    createRangeEntry('10:00:10:00', '10:00:20:00'),
  ]);

  expect(sequence).toMatchObject({
    duration: '500',
    timecode: { string: '10:00:00:00', frame: '900000' },
    marker: [
      { in: '113', out: '-1' },
      { in: '250', out: '500' },
    ],
  });
});
