import { createEntry, createRangeEntry, createTakeFileFixture } from '../../../tests/support/exportFixtures';
import { parseXml } from '../../../tests/support/timelineReaders';
import type { FrameRate } from '../timecode';
import { createTimelineFiles, type TakeFileMarker } from '.';

function createFcpxml(entries: TakeFileMarker[], frameRate?: FrameRate) {
  const [{ content }] = createTimelineFiles(createTakeFileFixture(entries, frameRate), 'fcpxml');
  const { resources, library } = parseXml(content).fcpxml;
  return { content, format: resources.format, sequence: library.event.project.sequence };
}

it.each<[FrameRate, string, string, string]>([
  ['23.976', '1001/24000s', 'FFVideoFormat1080p2398', 'NDF'],
  ['24', '100/2400s', 'FFVideoFormat1080p24', 'NDF'],
  ['25', '100/2500s', 'FFVideoFormat1080p25', 'NDF'],
  ['29.97DF', '1001/30000s', 'FFVideoFormat1080p2997', 'DF'],
  ['29.97NDF', '1001/30000s', 'FFVideoFormat1080p2997', 'NDF'],
  ['30', '100/3000s', 'FFVideoFormat1080p30', 'NDF'],
  ['50', '100/5000s', 'FFVideoFormat1080p50', 'NDF'],
  ['59.94DF', '1001/60000s', 'FFVideoFormat1080p5994', 'DF'],
  ['60', '100/6000s', 'FFVideoFormat1080p60', 'NDF'],
])('declares %s as %s', (frameRate, frameDuration, name, tcFormat) => {
  expect(createFcpxml([createEntry('10:00:00:00')], frameRate)).toMatchObject({
    format: { frameDuration, name },
    sequence: { tcFormat },
  });
});

it('writes absolute fractions on a gap that starts at the whole hour', () => {
  const { sequence } = createFcpxml([createEntry('10:00:10:00')], '23.976');

  expect(sequence).toMatchObject({
    tcStart: '864864000/24000s',
    spine: {
      gap: { offset: '864864000/24000s', start: '864864000/24000s', marker: [{ start: '865104240/24000s' }] },
    },
  });
});

it('extends the gap over the end marker of a range', () => {
  const { sequence } = createFcpxml([createRangeEntry('10:00:00:00', '10:00:01:00')]);

  expect(sequence.spine.gap.duration).toBe('2600/2500s');
});

it('merges the end of a range with a marker on that frame', () => {
  const { sequence } = createFcpxml([
    createRangeEntry('10:00:00:00', '10:00:01:00'),
    createEntry('10:00:01:00'),
  ]);

  expect(sequence.spine.gap.marker).toMatchObject([{ value: 'RANGE' }, { value: 'OK + RANGE end' }]);
});

it.each([
  ['one\ntwo', 'note="one&#10;two"'],
  ['true', 'note="true"'],
])('writes the note %j as %s', (note, expectedAttribute) => {
  expect(createFcpxml([createEntry('10:00:00:00', { note })]).content).toContain(expectedAttribute);
});
