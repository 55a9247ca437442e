import { convertFramesToFields, convertFramesToMs, isDropFrame, parseTimecode } from '../timecode';
import { applyFrame, UNLOCKED_STATE } from './lock';

function createFrames(timecodeText, frameCount, { rate = '25', startMs = 0, clockErrorPpm = 0 } = {}) {
  return Array.from({ length: frameCount }, (_, index) => {
    const positionMs = startMs + convertFramesToMs(index, rate) * (1 + clockErrorPpm / 1e6);
    return {
      ...convertFramesToFields(parseTimecode(timecodeText, rate) + index, rate),
      isDropFrame: isDropFrame(rate),
      continuousMs: positionMs,
      streamPositionMs: positionMs,
    };
  });
}

function applyFrames(frames) {
  let state = UNLOCKED_STATE;
  const outcomes = frames.map((frame) => {
    state = applyFrame(state, frame);
    return state.outcome;
  });
  return { lock: state.lock, outcomes };
}

describe('acquiring a lock', () => {
  it('locks on the third consecutive value', () => {
    const { outcomes } = applyFrames(createFrames('10:00:00:00', 4));

    expect(outcomes).toEqual(['unconfirmed', 'unconfirmed', 'acquired', 'continued']);
  });

  it('does not lock on three valid values that are not consecutive', () => {
    const frames = createFrames('10:00:00:00', 3);
    frames[1].minutes = 8;

    expect(applyFrames(frames).lock).toBeNull();
  });

  it('does not lock across a missing frame', () => {
    expect(applyFrames(createFrames('10:00:00:00', 4).toSpliced(2, 1)).lock).toBeNull();
  });

  it('does not lock on a held value', () => {
    const frames = createFrames('10:00:00:00', 10).map((frame) => ({ ...frame, frames: 0 }));

    expect(applyFrames(frames).lock).toBeNull();
  });

  it('does not lock on labels that are out of range', () => {
    const frames = createFrames('10:00:00:00', 10).map((frame) => ({ ...frame, hours: 25 }));

    expect(applyFrames(frames).lock).toBeNull();
  });

  it.each([
    ['24', '10:00:00:23'],
    ['25', '23:59:59:24'],
    ['29.97DF', '00:00:59;29'],
    ['29.97NDF', '00:00:59:29'],
  ])('locks at %s across the carry after %s', (rate, timecodeText) => {
    expect(applyFrames(createFrames(timecodeText, 3, { rate })).outcomes.at(-1)).toBe('acquired');
  });
});

describe('holding a lock', () => {
  it('continues across missing frames', () => {
    const { outcomes } = applyFrames(createFrames('10:00:00:00', 20).toSpliced(3, 16));

    expect(outcomes.at(-1)).toBe('continued');
  });

  it('ignores one misread frame', () => {
    const frames = createFrames('10:00:00:00', 5);
    frames[3].hours = 11;

    expect(applyFrames(frames).outcomes.slice(3)).toEqual(['unconfirmed', 'continued']);
  });

  it('needs three values again after a gap of more than 1 s', () => {
    const { outcomes } = applyFrames(createFrames('10:00:00:00', 36).toSpliced(3, 30));

    expect(outcomes.slice(3)).toEqual(['unconfirmed', 'unconfirmed', 'acquired']);
  });

  it('follows a timecode jump on its third value', () => {
    const frames = [...createFrames('10:00:00:00', 3), ...createFrames('15:00:00:00', 3, { startMs: 120 })];

    const { lock, outcomes } = applyFrames(frames);

    expect(outcomes.slice(3)).toEqual(['unconfirmed', 'unconfirmed', 'acquired']);
    expect(lock.lastFrame).toMatchObject({ hours: 15, frames: 2 });
  });

  it('starts a new lock when the rate changes without a jump', () => {
    const laterFrames = createFrames('10:00:00:03', 4, { rate: '24', startMs: 120 });

    expect(applyFrames([...createFrames('10:00:00:00', 3), ...laterFrames]).lock.labelRate).toBe('24');
  });
});

describe('measuring the rate', () => {
  const LTC_RATES = ['23.976', '24', '25', '29.97DF', '29.97NDF', '30'];

  it('reports no rate in the first second', () => {
    expect(applyFrames(createFrames('10:00:00:00', 24, { rate: '23.976' })).lock.measuredRate).toBeNull();
  });

  describe.each([-200, 0, 200])('with a sample clock error of %d ppm', (clockErrorPpm) => {
    it.each(LTC_RATES)('measures %s', (rate) => {
      const { lock } = applyFrames(createFrames('10:00:59:10', 32, { rate, clockErrorPpm }));

      expect(lock.measuredRate).toBe(rate);
    });
  });

  it('is not affected by jitter in the capture times', () => {
    const frames = createFrames('10:00:00:00', 32, { rate: '24' });
    frames[0].continuousMs -= 5;

    expect(applyFrames(frames).lock.measuredRate).toBe('24');
  });

  it('measures again when 24 becomes 23.976 without a jump', () => {
    const laterFrames = createFrames('10:00:02:00', 200, { rate: '23.976', startMs: 2000 });

    const { lock } = applyFrames([...createFrames('10:00:00:00', 48, { rate: '24' }), ...laterFrames]);

    expect(lock.measuredRate).toBe('23.976');
  });
});
