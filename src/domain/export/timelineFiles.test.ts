import fc from 'fast-check';

import { createEntry, createRangeEntry, createTakeFileFixture } from '../../../tests/support/exportFixtures';
import { readTimelineFile } from '../../../tests/support/timelineReaders';
import { FRAME_RATES, formatTimecode, getFrameRateSpec, parseTimecode, type FrameRate } from '../timecode';
import { createTimelineFiles, type TakeFileMarker, type TimelineFormat } from '.';

const TIMELINE_FORMATS: TimelineFormat[] = ['resolve', 'fcpxml', 'avid', 'premiere'];

/** Returns the markers of each file. */
function readBack(entries: TakeFileMarker[], format: TimelineFormat, frameRate: FrameRate = '25') {
  const files = createTimelineFiles(createTakeFileFixture(entries, frameRate), format);
  return files.map(({ content }) => readTimelineFile(content, format, frameRate));
}

describe.each(TIMELINE_FORMATS)('%s', (format) => {
  describe.each(FRAME_RATES)('at %s', (frameRate) => {
    const { nominalRate, framesPerDay } = getFrameRateSpec(frameRate);
    const createExpected = (name: string, start: string, durationFrames = 1, note = '') => ({
      name,
      startFrames: parseTimecode(start, frameRate),
      durationFrames,
      note,
    });

    it('keeps the frames, types and notes of a single camera', () => {
      const entries = [
        createEntry('09:59:59:23', { note: 'Second half is best' }),
        createEntry('14:01:00:04', { type: 'NG' }),
        createEntry('14:02:10:05', { type: 'KEEP', note: '良い間' }),
        createRangeEntry('14:05:10:00', '14:05:20:00', 'Wild track'),
      ];

      expect(readBack(entries, format, frameRate)).toEqual([
        [
          createExpected('OK', '09:59:59:23', 1, 'Second half is best'),
          createExpected('NG', '14:01:00:04'),
          createExpected('KEEP', '14:02:10:05', 1, '良い間'),
          createExpected('RANGE', '14:05:10:00', 10 * nominalRate, 'Wild track'),
        ],
      ]);
    });

    it('writes one file per camera', () => {
      const entries = [createEntry('10:00:04:12'), createEntry('10:00:05:12', { camera: 'B' })];

      expect(readBack(entries, format, frameRate)).toEqual([
        [createExpected('OK', '10:00:04:12')],
        [createExpected('OK', '10:00:05:12')],
      ]);
    });

    it('starts a file at midnight', () => {
      const lastLabel = `23:59:59:${nominalRate - 1}`;

      expect(readBack([createEntry(lastLabel), createEntry('00:00:00:00')], format, frameRate)).toEqual([
        [createExpected('OK', lastLabel)],
        [createExpected('OK', '00:00:00:00')],
      ]);
    });

    it('continues a range that crosses midnight in the next file', () => {
      const entries = [
        createRangeEntry('23:59:55:00', '00:00:03:00', 'Chase'),
        createEntry('23:59:58:00'),
        createEntry('00:00:10:00'),
      ];

      expect(readBack(entries, format, frameRate)).toEqual([
        [
          createExpected('RANGE', '23:59:55:00', 5 * nominalRate, 'Chase'),
          createExpected('OK', '23:59:58:00'),
        ],
        [
          createExpected('RANGE', '00:00:00:00', 3 * nominalRate, 'Chase'),
          createExpected('OK', '00:00:10:00'),
        ],
      ]);
    });

    it('merges markers on one frame, with every type and note and the longest duration', () => {
      const entries = [
        createEntry('10:00:00:00', { note: 'First' }),
        createRangeEntry('10:00:00:00', '10:00:02:00'),
        createEntry('10:00:00:00', { type: 'KEEP', note: 'Second' }),
      ];

      expect(readBack(entries, format, frameRate)).toEqual([
        [createExpected('OK + RANGE + KEEP', '10:00:00:00', 2 * nominalRate, 'First / Second')],
      ]);
    });

    it('keeps each of 1,001 markers', () => {
      const frameCounts = Array.from({ length: 1001 }, (_, index) => index * Math.floor(framesPerDay / 1001));
      const entries = frameCounts.map((frames) =>
        createEntry(formatTimecode(frames, frameRate).replace(';', ':')),
      );

      const markers = readBack(entries, format, frameRate).flat();

      expect(markers.map(({ startFrames }) => startFrames)).toEqual(frameCounts);
    });
  });

  it('sorts by timecode after a step back of 12 h or less', () => {
    const [markers] = readBack([createEntry('13:00:00:00'), createEntry('01:00:00:00')], format);

    expect(markers.map(({ startFrames }) => startFrames)).toEqual([90_000, 1_170_000]);
  });

  it('gives an empty range one frame', () => {
    expect(readBack([createRangeEntry('10:00:00:00', '10:00:00:00')], format)).toMatchObject([
      [{ name: 'RANGE', durationFrames: 1 }],
    ]);
  });

  it('adds no file for a range that ends exactly at midnight', () => {
    expect(readBack([createRangeEntry('23:59:59:00', '00:00:00:00')], format)).toMatchObject([
      [{ durationFrames: 25 }],
    ]);
  });

  it('writes no file for a camera without markers', () => {
    expect(readBack([createEntry('10:00:00:00', { camera: 'B' })], format)).toHaveLength(1);
  });

  it('keeps the file structure for any note and any names', () => {
    const fragments = [
      ...'|\t\n\r"\'<&>=7\0\u001b\u0085\u2028\uffff\ud83dあ🎬',
      ']]>',
      '&#10;',
      ' |D:9',
      'true',
    ];
    const hostileText = fc.stringOf(fc.constantFrom(...fragments));

    fc.assert(
      fc.property(hostileText, hostileText, (note, name) => {
        const takeFile = createTakeFileFixture([
          createEntry('10:00:00:00', { note }),
          createEntry('10:00:01:00'),
        ]);
        const [{ content }] = createTimelineFiles({ ...takeFile, project: name }, format);

        expect(content).not.toMatch(/[\0-\b\v-\u001f\u0085\u2028\uffff\ud800-\udfff]/u);
        expect(readTimelineFile(content, format, '25')).toMatchObject([
          { name: 'OK', startFrames: 900_000, durationFrames: 1 },
          { name: 'OK', startFrames: 900_025, durationFrames: 1, note: '' },
        ]);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});

describe('notes', () => {
  const note = '2nd | "take"\t<&>\r\n=良い 🎬';

  it.each<[TimelineFormat, string]>([
    ['resolve', '- 2nd / "take" <&> =良い ?'],
    ['avid', '2nd | "take" <&> =良い 🎬'],
    ['fcpxml', '2nd | "take"\t<&>\n=良い 🎬'],
    ['premiere', '2nd | "take"\t<&>\n=良い 🎬'],
  ])('%s changes only what the format cannot hold', (format, expectedNote) => {
    expect(readBack([createEntry('10:00:00:00', { note })], format)).toMatchObject([
      [{ note: expectedNote }],
    ]);
  });
});

describe('file names', () => {
  it('names the camera, and numbers the files of a camera that has several', () => {
    const entries = [
      createEntry('23:00:00:00'),
      createEntry('01:00:00:00'),
      createEntry('01:00:00:00', { camera: 'B' }),
    ];

    const files = createTimelineFiles(createTakeFileFixture(entries), 'fcpxml');

    expect(files.map(({ fileName }) => fileName)).toEqual([
      'Pilot - Day 3 - A part 1.fcpxml',
      'Pilot - Day 3 - A part 2.fcpxml',
      'Pilot - Day 3 - B.fcpxml',
    ]);
  });
});
