import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseFields } from '../src/domain/timecode';
import { createLtcSession } from './support/ltcSession';
import { synthesizeLtc, writeWavFile } from './support/ltcSignal';
import {
  addNoiseAtSnr,
  applyHighPass,
  createRandomSource,
  synthesizeSpeech,
} from './support/ltcSignalEffects';

/** Built by `npm run build:ltc`, which `npm test` runs first. */
const DECODER_PATH = join(__dirname, '../build/ltc-decode');
const DURATION_SECONDS = 3;

let wavDirectory;
beforeAll(() => {
  wavDirectory = mkdtempSync(join(tmpdir(), 'ltc-pipeline-'));
});
afterAll(() => rmSync(wavDirectory, { recursive: true }));

/** A line output into a microphone input: each edge becomes a spike, in noise. */
function synthesizeMicrophoneSignal(options) {
  const signal = synthesizeLtc({ durationSeconds: DURATION_SECONDS, startPhase: 0.37, ...options });
  const getRandom = createRandomSource('pipeline');
  for (const applyEffect of [applyHighPass(3000), addNoiseAtSnr(12)]) applyEffect(signal, getRandom);
  return signal;
}

/** Returns each frame with the time at which it started, and the time at which it became readable. */
function decodeAudio(audio) {
  const wavPath = join(wavDirectory, 'signal.wav');
  writeWavFile(wavPath, audio);
  const output = execFileSync(DECODER_PATH, ['--report-position', wavPath], { encoding: 'utf8' });
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [startSample, timecodeText, readableSample] = line.split(' ');
      const [startMs, readableMs] = [startSample, readableSample].map(
        (index) => (index * 1000) / audio.sampleRate,
      );
      return { timecodeText, startMs, readableMs };
    });
}

/** Starts listening, and delivers the compiled decoder's frames as they become readable. Sample 0 is now. */
async function playAudio(audio, sessionRate) {
  const session = await createLtcSession({ frameRate: sessionRate });
  const { app, ltcInput, cameraIds } = session;
  ltcInput.setSignal('otherAudio');
  await app.services.ltc.assignInput([cameraIds.A]);
  const streamStartMs = app.adapters.clock.getContinuousMs();
  for (const { timecodeText, startMs, readableMs } of decodeAudio(audio)) {
    const frame = {
      ...parseFields(timecodeText),
      isDropFrame: timecodeText.includes(';'),
      continuousMs: streamStartMs + startMs,
      streamPositionMs: startMs,
    };
    setTimeout(() => ltcInput.emitFrame(frame), Math.ceil(readableMs));
  }
  return session;
}

describe.each([48_000, 44_100])('generated audio at %d Hz', (sampleRate) => {
  describe.each(['23.976', '24', '25', '29.97DF', '29.97NDF', '30'])('and %s', (frameRate) => {
    const createSignal = () =>
      synthesizeMicrophoneSignal({ frameRate, sampleRate, startTimecode: '10:00:59:00' });

    it('puts taps just before and just after a frame boundary on their own frames', async () => {
      const signal = createSignal();
      const [earlierFrame, laterFrame] = signal.frames.slice(49);
      const { tapButton, describeMarkers } = await playAudio(signal, frameRate);

      await jest.advanceTimersByTimeAsync(Math.round((laterFrame.startSample * 1000) / sampleRate) - 1);
      await tapButton('OK');
      await jest.advanceTimersByTimeAsync(2);
      await tapButton('NG');

      expect(await describeMarkers()).toEqual([
        `OK A ${earlierFrame.timecode}`,
        `NG A ${laterFrame.timecode}`,
      ]);
    });

    it('measures the rate', async () => {
      const { app } = await playAudio(createSignal(), frameRate);

      await jest.advanceTimersByTimeAsync(1300);

      expect(app.services.ltc.statusStore.getState().measuredRate).toBe(frameRate);
    });
  });
});

it('leaves the clock alone on speech', async () => {
  const audio = { samples: new Float64Array(DURATION_SECONDS * 48_000), sampleRate: 48_000 };
  synthesizeSpeech(audio, createRandomSource('pipeline'));
  const { readClock } = await playAudio(audio, '25');

  await jest.advanceTimersByTimeAsync(DURATION_SECONDS * 1000);

  expect(await readClock()).toBe('09:00:03:00');
});
