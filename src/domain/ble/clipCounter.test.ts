import { parseTimecode, wrapFrames } from '../timecode';
import { createClipCounterDetector } from './clipCounter';

/** A 25 fps camera that notifies every 80 ms. Each method returns the distinct results of its samples. */
function createCamera() {
  const detector = createClipCounterDetector('25');
  let nowMs = 0;

  function sendValues(timecode, durationMs, framesPerSample) {
    const results = new Set();
    for (let index = 0; index < durationMs / 80; index += 1) {
      const positionFrames = wrapFrames(parseTimecode(timecode, '25') + index * framesPerSample, '25');
      nowMs += 80;
      results.add(detector.addSample({ positionFrames, receivedMs: nowMs }));
    }
    return [...results];
  }

  return {
    runFrom: (timecode, durationMs) => sendValues(timecode, durationMs, 2),
    stopAt: (timecode, durationMs) => sendValues(timecode, durationMs, 0),
    skipTime: (durationMs) => (nowMs += durationMs),
  };
}

it('accepts values that advance in real time', () => {
  expect(createCamera().runFrom('10:00:00:00', 5000)).toEqual([false]);
});

it('accepts timecode that crosses midnight', () => {
  expect(createCamera().runFrom('23:59:58:00', 5000)).toEqual([false]);
});

it('accepts timecode that crossed midnight while disconnected', () => {
  const camera = createCamera();
  camera.runFrom('23:59:00:00', 2000);
  camera.skipTime(120_000);
  expect(camera.runFrom('00:01:02:00', 2000)).toEqual([false]);
});

it('accepts a jam sync to an earlier hour', () => {
  const camera = createCamera();
  camera.runFrom('10:00:00:00', 2000);
  expect(camera.runFrom('01:00:00:00', 2000)).toEqual([false]);
});

it('detects a value that stands still', () => {
  expect(createCamera().stopAt('10:00:42:10', 1000)).toEqual([false, true]);
});

it('detects a first value that starts from zero', () => {
  expect(createCamera().runFrom('00:00:00:03', 5000)).toEqual([true]);
});

it('detects a take that is in progress on connecting', () => {
  expect(createCamera().runFrom('00:03:12:00', 5000)).toEqual([true]);
});

it('accepts a first value from 00:10:00:00', () => {
  expect(createCamera().runFrom('00:10:00:00', 5000)).toEqual([false]);
});

it('detects a restart from zero for the whole take', () => {
  const camera = createCamera();
  camera.stopAt('00:00:42:10', 1000);
  expect(camera.runFrom('00:00:00:00', 120_000)).toEqual([true]);
});

it('detects a switch to the clip counter during a take', () => {
  const camera = createCamera();
  camera.runFrom('14:00:00:00', 2000);
  expect(camera.runFrom('00:03:12:00', 2000)).toEqual([true]);
});

it('accepts timecode again when the camera switches back', () => {
  const camera = createCamera();
  camera.runFrom('00:00:00:00', 5000);
  expect(camera.runFrom('14:00:00:00', 2000)).toEqual([false]);
});

it('detects a clip counter on reconnecting the next morning', () => {
  const camera = createCamera();
  camera.runFrom('18:00:00:00', 2000);
  camera.skipTime(14 * 3_600_000);
  expect(camera.runFrom('00:00:30:00', 2000)).toEqual([true]);
});

it('detects a take that starts after the counter has stood at zero', () => {
  const camera = createCamera();
  camera.stopAt('00:00:00:00', 60_000);
  expect(camera.runFrom('00:00:00:02', 2000)).toEqual([true]);
});

it('accepts timecode after the clip counter has stood still for hours', () => {
  const camera = createCamera();
  camera.stopAt('00:00:42:10', 1000);
  camera.skipTime(2 * 3_600_000);
  expect(camera.runFrom('01:30:00:00', 2000)).toEqual([false]);
});
