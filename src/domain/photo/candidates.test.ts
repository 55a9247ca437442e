import fc from 'fast-check';

import { findTimecodeCandidates } from '.';
import { formatTimecode, FRAME_RATES, getFrameRateSpec, parseTimecode } from '../timecode';

function findLabels(recognizedText, frameRate = '25') {
  const { frameCounts } = findTimecodeCandidates(recognizedText, frameRate);
  return frameCounts.map((frameCount) => formatTimecode(frameCount, frameRate));
}

describe('display text', () => {
  it.each([
    ['10:00:00:00', '10:00:00:00'],
    ['10.00.00.12', '10:00:00:12'],
    ['00 31 16 10', '00:31:16:10'],
    ['00 31 16.10', '00:31:16:10'],
    ['00 31 16 10 25 fps', '00:31:16:10'],
    ['TAKE 3 00 31 16 10', '00:31:16:10'],
    ['020223.11', '02:02:23:11'],
    ['1O:0l:22;04', '10:01:22:04'],
    ['lO:OO:OO:OO', '10:00:00:00'],
    ['14:S2:0B:17', '14:52:08:17'],
    ['TC 10 : 00 : 00 : 00', '10:00:00:00'],
    ['10: 00 :00,12', '10:00:00:12'],
    ['10. 00. 00. 12', '10:00:00:12'],
    ['１０：００：００：１２', '10:00:00:12'],
    ['10∶00∶00∶12', '10:00:00:12'],
    ['10:0000:12', '10:00:00:12'],
    ['10:00:0012', '10:00:00:12'],
    ['10:00:00 12', '10:00:00:12'],
    ['TC 10000012', '10:00:00:12'],
    ['TC 14:32 08:17', '14:32:08:17'],
    ['TC 00 31 16 10 24', '00:31:16:10'],
    ['TCO1:00:00:12', '01:00:00:12'],
    ['i4:3z:0s:17', '14:32:05:17'],
    ['020223. 11', '02:02:23:11'],
    ['REC 1:02:03:04', '01:02:03:04'],
    ['10:00:00:12/25', '10:00:00:12'],
    ['TC10:00:00:12NDF', '10:00:00:12'],
    ['TC1:10:00:00:12', '10:00:00:12'],
    ['|10:00:00:12|', '10:00:00:12'],
    ['TAKE 12 14:32:08:17 25', '14:32:08:17'],
    ['2027-01-10 14:32:08:17', '14:32:08:17'],
    ['FPS 25.000 SHUTTER 172.8 EI 800\nA001C003 14.4V\nSTBY TC 14:32:08:17 0:42 h', '14:32:08:17'],
  ])('reads %j as %s', (recognizedText, expectedLabel) => {
    expect(findLabels(recognizedText)).toEqual([expectedLabel]);
  });

  it.each([
    '',
    'HH:MM:SS:FF',
    'SO DO IS OZ',
    '14:32:08',
    '2027.01.10',
    '2027:01:10',
    '2027 01 10',
    '10.01.2027',
    '10/01/2027',
    '10:01:2024',
    '20270110',
    'UTC 20270110',
    'TC 14:22:08 24 fps',
    '14:22:08 SD',
    'TC 01 : 10 : 00 : 00 : 12',
    '1 4:32:08:17',
    '2027-01-10 14:22:08',
    '2027.01.10 14:22:08',
    '2027:01:10 14:22:08',
    '10.01.27 14:22',
    '10.01.27, 14:22',
    'Jan 10 14:22:08',
    '14:22:08 10 Jan 2027',
    '14:22:08 10/01/2027',
    '110:00:00:00',
    '10:00:00:001',
    '01:10:00:00:12',
    '01 : 10 : 00 : 00 : 12',
    '06 12 14 16 18',
    '1020223.11',
    '020223.115',
    '192.168.10.10',
    'SN 0102030405',
    '10:00\n00:12',
  ])('finds nothing in %j', (recognizedText) => {
    expect(findTimecodeCandidates(recognizedText, '25')).toEqual({ frameCounts: [], rejectedValues: [] });
  });

  it('takes drop-frame from the rate and not from the separator', () => {
    expect(findTimecodeCandidates('01:10:00:00', '29.97DF').frameCounts).toEqual([125874]);
  });
});

describe('ranking', () => {
  it('puts an exact match before a repaired one', () => {
    expect(findLabels('TC 00 31 16 10\n1O:0l:22;04\n14:32:08:17')).toEqual([
      '14:32:08:17',
      '10:01:22:04',
      '00:31:16:10',
    ]);
  });

  it('keeps the reading order of equal matches', () => {
    expect(findLabels('11:00:00:00 10:00:00:00')).toEqual(['11:00:00:00', '10:00:00:00']);
  });

  it('puts a value labelled TC first and user bits last', () => {
    expect(findLabels('UB 10:01:27:01\n00:00:12:03\nTC 14:32:08:17')).toEqual([
      '14:32:08:17',
      '00:00:12:03',
      '10:01:27:01',
    ]);
  });

  it('applies a label to the value on the next line', () => {
    expect(findLabels('UB\n00:00:00:00\nTC\n14:32:08:17')).toEqual(['14:32:08:17', '00:00:00:00']);
  });

  it('keeps the reading order below a column of labels', () => {
    expect(findLabels('TC\nUB\n14:32:08:17\n00:00:00:00')).toEqual(['14:32:08:17', '00:00:00:00']);
  });

  it.each(['-', '/', ','])('lists both of two timecodes that are joined by %s', (separator) => {
    expect(findLabels(`10:00:00:00${separator}10:00:05:00`)).toEqual(['10:00:00:00', '10:00:05:00']);
  });

  it('lists a repeated value once', () => {
    expect(findLabels('10:00:00:00\n10 00 00 00')).toEqual(['10:00:00:00']);
  });
});

describe('rejection', () => {
  it.each([
    ['10:00:00:25', '25', '10:00:00:25'],
    ['10 00 00 27', '24', '10:00:00:27'],
    ['24:00:00:00', '25', '24:00:00:00'],
    ['10:60:00:00', '25', '10:60:00:00'],
    ['00:04:00;01', '29.97DF', '00:04:00;01'],
  ])('rejects %j at %s', (recognizedText, frameRate, expectedValue) => {
    expect(findTimecodeCandidates(recognizedText, frameRate)).toEqual({
      frameCounts: [],
      rejectedValues: [expectedValue],
    });
  });

  it('keeps a valid value beside a rejected one', () => {
    expect(findTimecodeCandidates('10:00:00:27 00:00:01:00', '25')).toEqual({
      frameCounts: [25],
      rejectedValues: ['10:00:00:27'],
    });
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 20270110, numRuns: 2000 };
  const frameRates = fc.constantFrom(...FRAME_RATES);
  const displayTexts = fc.oneof(
    fc.fullUnicodeString(),
    fc
      .array(fc.constantFrom('00', '1', '23', '59', '99', 'O', 'l|', ':', ':', ';', '.', ' ', '\n', 'TC'), {
        maxLength: 40,
        size: 'max',
      })
      .map((parts) => parts.join('')),
  );

  it('returns only frame counts within one day, for any text', () => {
    fc.assert(
      fc.property(displayTexts, frameRates, (text, frameRate) => {
        const { framesPerDay } = getFrameRateSpec(frameRate);
        const { frameCounts } = findTimecodeCandidates(text, frameRate);
        expect(frameCounts.filter((count) => !(count >= 0 && count < framesPerDay))).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('rejects only values that the parser rejects', () => {
    const fields = fc.array(fc.integer({ min: 10, max: 70 }), { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(fields, frameRates, (values, frameRate) => {
        const label = values.join(':');
        const { frameCounts, rejectedValues } = findTimecodeCandidates(label, frameRate);
        if (rejectedValues.length > 0) expect(() => parseTimecode(label, frameRate)).toThrow();
        else expect(frameCounts).toEqual([parseTimecode(label, frameRate)]);
      }),
      OPTIONS,
    );
  });

  it('reads every label with every separator among other lines', () => {
    const separators = fc.constantFrom(':', ';', '.', ' ', ' : ', '：');
    fc.assert(
      fc.property(frameRates, fc.nat(), separators, (frameRate, seedFrames, separator) => {
        const frameCount = seedFrames % getFrameRateSpec(frameRate).framesPerDay;
        const label = formatTimecode(frameCount, frameRate).replace(/[:;]/g, separator);
        const { frameCounts } = findTimecodeCandidates(`ISO 800 5600K\nREC ${label}\n2027.01.10`, frameRate);
        expect(frameCounts).toEqual([frameCount]);
      }),
      OPTIONS,
    );
  });
});
