import fc from 'fast-check';

import {
  convertFramesToFields,
  convertMsToFrames,
  formatDuration,
  formatOffset,
  formatTimecode,
  FRAME_RATES,
  getFrameRateSpec,
  getShortestDifference,
  isValidLabel,
  parseOffset,
  parseTimecode,
} from '.';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 2000 };

describe('formatTimecode', () => {
  it.each([NaN, Infinity])('rejects the frame count %d', (frameCount) => {
    expect(() => formatTimecode(frameCount, '25')).toThrow(RangeError);
  });

  it.each([
    ['29.97DF', 1798, '00:00:59;28'],
    ['29.97DF', 1799, '00:00:59;29'],
    ['29.97DF', 1800, '00:01:00;02'],
    ['29.97DF', 17982, '00:10:00;00'],
    ['29.97DF', 149850, '01:23:20;00'],
    ['59.94DF', 3600, '00:01:00;04'],
    ['23.976', 2071872, '23:58:48:00'],
    ['23.976', 2073599 + 1, '00:00:00:00'],
    ['25', -15, '23:59:59:10'],
  ])('at %s shows frame %i as %s', (frameRate, frameCount, expected) => {
    expect(formatTimecode(frameCount, frameRate)).toBe(expected);
  });

  it.each([
    ['23.976', 2_073_599, '23:59:59:23'],
    ['24', 2_073_599, '23:59:59:23'],
    ['25', 2_159_999, '23:59:59:24'],
    ['29.97DF', 2_589_407, '23:59:59;29'],
    ['29.97NDF', 2_591_999, '23:59:59:29'],
    ['30', 2_591_999, '23:59:59:29'],
    ['50', 4_319_999, '23:59:59:49'],
    ['59.94DF', 5_178_815, '23:59:59;59'],
    ['60', 5_183_999, '23:59:59:59'],
  ])('at %s ends the day with frame %i, %s', (frameRate, lastFrame, expected) => {
    expect(formatTimecode(lastFrame, frameRate)).toBe(expected);
    expect(formatTimecode(lastFrame + 1, frameRate)).toMatch(/^00:00:00[:;]00$/);
  });
});

describe('parseTimecode', () => {
  it.each([
    ['29.97DF', '01:10:00;00', 125874],
    ['29.97DF', '01:10:00:00', 125874],
    ['23.976', '10:00:00;06', 864006],
  ])('at %s reads %s as frame %i', (frameRate, timecodeText, expected) => {
    expect(parseTimecode(timecodeText, frameRate)).toBe(expected);
  });

  it.each([
    '09:05:03:12',
    '09;05;03;12',
    '09.05.03.12',
    '09 05 03 12',
    '09 : 05 : 03 : 12',
    '09050312',
    '9:05:03:12',
    '9050312',
    '０９：０５：０３：１２',
    '０９０５０３１２',
    '０９。０５。０３。１２',
    '\u200e09:05:03:12\u200b',
    ' 09:05:03:12\r\n',
  ])('reads %j like the clean value', (timecodeText) => {
    expect(parseTimecode(timecodeText, '25')).toBe(817_587);
  });

  it.each([
    ['25', '24:00:00:00', 'hoursOutOfRange', { value: 24, limit: 23 }],
    ['25', '10:60:00:00', 'minutesOutOfRange', { value: 60, limit: 59 }],
    ['25', '10:00:61:00', 'secondsOutOfRange', { value: 61, limit: 59 }],
    ['25', '10:00:00:25', 'framesOutOfRange', { value: 25, limit: 24 }],
    ['29.97DF', '00:04:00;01', 'droppedLabel', { value: 1, limit: 2 }],
    ['59.94DF', '00:01:00;02', 'droppedLabel', { value: 2, limit: 4 }],
  ])('at %s rejects %s with the code %s', (frameRate, timecodeText, code, details) => {
    expect(() => parseTimecode(timecodeText, frameRate)).toThrow(expect.objectContaining({ code, details }));
  });

  it.each(['', 'ten', '10:00:00', '100:00:00', '10:00:00:000', '100000000', '-10:00:00:00'])(
    'rejects %j as malformed',
    (timecodeText) => {
      expect(() => parseTimecode(timecodeText, '25')).toThrow(
        expect.objectContaining({ code: 'timecodeFormat' }),
      );
    },
  );
});

describe.each(FRAME_RATES)('at %s', (frameRate) => {
  const frameCounts = fc.integer({ min: 0, max: getFrameRateSpec(frameRate).framesPerDay - 1 });

  it('parses every formatted frame back to itself', () => {
    const property = fc.property(frameCounts, (frameCount) => {
      expect(parseTimecode(formatTimecode(frameCount, frameRate), frameRate)).toBe(frameCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives every frame of the first 11 minutes a valid label', () => {
    const frameCount = 11 * 60 * getFrameRateSpec(frameRate).nominalRate;
    const invalidFrames = Array.from({ length: frameCount }, (_, frame) => frame).filter(
      (frame) => !isValidLabel(convertFramesToFields(frame, frameRate), frameRate),
    );
    expect(invalidFrames).toEqual([]);
  });

  it('parses every formatted negative offset back to itself', () => {
    const property = fc.property(frameCounts.filter(Boolean), (frameCount) => {
      expect(parseOffset(formatOffset(-frameCount, frameRate), frameRate)).toBe(-frameCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('convertMsToFrames', () => {
  it('multiplies before dividing', () => {
    expect(convertMsToFrames(1160, '25')).toBe(29);
  });

  it('absorbs the rounding error of a subtraction at a frame boundary', () => {
    expect(convertMsToFrames(1159.9999999999998, '25')).toBe(29);
  });

  it('counts 149850 frames in 5,000 s at 29.97DF', () => {
    expect(convertMsToFrames(5_000_000, '29.97DF')).toBe(149850);
  });

  it('lets 29.97NDF labels fall behind real time', () => {
    expect(formatTimecode(convertMsToFrames(90 * 60_000, '29.97NDF'), '29.97NDF')).toBe('01:29:54:18');
  });
});

describe('parseOffset', () => {
  it.each([
    ['+00:00:01:00', 25],
    ['00:00:01:00', 25],
    ['-00:00:01:00', -25],
    ['− 00:00:01:00', -25],
    ['－００：００：０１：００', -25],
    ['ー００：００：０１：００', -25],
    ['-00:00:00:00', 0],
    ['+23:59:59:24', 2_159_999],
  ])('reads %s as %i frames at 25 fps', (offsetText, expected) => {
    expect(parseOffset(offsetText, '25')).toBe(expected);
  });

  it('accepts a label that drop-frame skips', () => {
    expect(parseOffset('+00:01:00:00', '29.97DF')).toBe(1798);
  });

  it('rejects frames above the rate', () => {
    expect(() => parseOffset('-00:00:00:25', '25')).toThrow(
      expect.objectContaining({ code: 'framesOutOfRange' }),
    );
  });
});

describe('getShortestDifference', () => {
  it.each([
    ['23:59:59:20', '00:00:00:05', 10],
    ['00:00:00:05', '23:59:59:20', -10],
  ])('goes from %s to %s across midnight in %i frames', (from, to, expected) => {
    expect(getShortestDifference(parseTimecode(from, '25'), parseTimecode(to, '25'), '25')).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [-5, '0:00'],
    [14_999, '0:14'],
    [768_000, '12:48'],
    [3_723_000, '1:02:03'],
  ])('shows %i ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
