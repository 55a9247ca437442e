import { applyLevel, createLevelHistory, getSignalState } from './signalState';

const LEVEL_INTERVAL_MS = 100;

/** Each segment is `[peakDbfs, durationMs]`. */
function getStateAfter(segments, { isLocked = false } = {}) {
  let nowMs = 0;
  let history = createLevelHistory(nowMs);
  for (const [peakDbfs, durationMs] of segments) {
    const endMs = nowMs + durationMs;
    while (nowMs < endMs) {
      nowMs += LEVEL_INTERVAL_MS;
      history = applyLevel(history, peakDbfs, nowMs);
    }
  }
  return getSignalState(history, isLocked, nowMs);
}

it('is locking just after capture starts', () => {
  expect(getStateAfter([[-Infinity, 500]])).toBe('locking');
});

it('is too quiet after 1 s below the usable level', () => {
  expect(getStateAfter([[-60, 1000]])).toBe('tooQuiet');
});

it('is good at any level that decodes', () => {
  expect(getStateAfter([[-60, 3000]], { isLocked: true })).toBe('good');
});

it('is not LTC when a usable level gives no lock', () => {
  expect(getStateAfter([[-20, 1500]])).toBe('notLtc');
});

it('stays not LTC through a pause in speech', () => {
  // prettier-ignore
  expect(getStateAfter([[-20, 2000], [-70, 600], [-20, 100]])).toBe('notLtc');
});

it('is locking again when a level returns after silence', () => {
  // prettier-ignore
  expect(getStateAfter([[-70, 5000], [-20, 100]])).toBe('locking');
});

it('reports clipping while locked', () => {
  expect(getStateAfter([[0, 100]], { isLocked: true })).toBe('clipping');
});

it('stops reporting clipping 1 s after the level drops', () => {
  // prettier-ignore
  expect(getStateAfter([[0, 100], [-12, 1000]], { isLocked: true })).toBe('good');
});
