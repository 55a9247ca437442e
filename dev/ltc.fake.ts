import type { Clock } from '../src/adapters/clock/types';
import type { PermissionStatus } from '../src/adapters/device/types';
import type { CaptureState, LtcInput, LtcInputListener } from '../src/adapters/ltcInput/types';
import type { LtcFrame, LtcRate } from '../src/domain/ltc/types';
import {
  convertFieldsToFrames,
  convertFramesToFields,
  convertFramesToMs,
  convertMsToFrames,
  isDropFrame,
  parseTimecode,
} from '../src/domain/timecode';

const BUFFER_DURATION_MS = 40;
const INPUT_NAME = 'Headset microphone';
const INITIAL_TIMECODE = '14:32:08:00';

/** What the cable carries. `otherAudio` is speech or noise. */
export type FakeLtcSignal = 'ltc' | 'clipping' | 'tooQuiet' | 'silence' | 'otherAudio';

const SIGNALS: Record<FakeLtcSignal, { peakDbfs: number; isDecodable: boolean }> = {
  ltc: { peakDbfs: -14, isDecodable: true },
  clipping: { peakDbfs: 0, isDecodable: true },
  tooQuiet: { peakDbfs: -56, isDecodable: false },
  silence: { peakDbfs: -96, isDecodable: false },
  otherAudio: { peakDbfs: -22, isDecodable: false },
};

export interface FakeLtcInput extends LtcInput {
  setPermission(status: PermissionStatus): void;
  /** Sets the user's answer to the system prompt. */
  setPromptAnswer(status: 'granted' | 'denied'): void;
  setPluggedIn(isPluggedIn: boolean): void;
  setInterrupted(isInterrupted: boolean): void;
  setFailing(isFailing: boolean): void;
  setSignal(signal: FakeLtcSignal): void;
  /** Changes the generator's rate, and continues from the current second. */
  setRate(rate: LtcRate): void;
  /** Makes the frame `timecodeText` start now. */
  setTimecode(timecodeText: string): void;
  jumpBySeconds(secondCount: number): void;
  /** Delivers a frame that was decoded elsewhere. */
  emitFrame(frame: LtcFrame): void;
  isListening(): boolean;
}

/** A free-running 25 fps generator, plugged in at a good level. */
export function createFakeLtcInput(clock: Clock): FakeLtcInput {
  let permission: PermissionStatus = 'undetermined';
  let promptAnswer: PermissionStatus = 'granted';
  let conditions = { isPluggedIn: true, isInterrupted: false, isFailing: false };
  let signal: FakeLtcSignal = 'ltc';
  let rate: LtcRate = '25';
  let origin = { frames: parseTimecode(INITIAL_TIMECODE, rate), continuousMs: clock.getContinuousMs() };
  let nextFrames = origin.frames;
  let listener: LtcInputListener | null = null;

  function getCurrentFrames(): number {
    return origin.frames + convertMsToFrames(clock.getContinuousMs() - origin.continuousMs, rate);
  }

  function restartGenerator(frames: number): void {
    origin = { frames, continuousMs: clock.getContinuousMs() };
    nextFrames = frames;
  }

  function getCaptureState(): CaptureState {
    if (conditions.isInterrupted) return { status: 'interrupted' };
    if (!conditions.isPluggedIn) return { status: 'noInput' };
    if (conditions.isFailing || permission !== 'granted') return { status: 'failed' };
    return { status: 'capturing', inputName: INPUT_NAME };
  }

  function updateConditions(changes: Partial<typeof conditions>): void {
    conditions = { ...conditions, ...changes };
    listener?.onCaptureState(getCaptureState());
  }

  function createFrame(frames: number): LtcFrame {
    const continuousMs = origin.continuousMs + convertFramesToMs(frames - origin.frames, rate);
    const fields = convertFramesToFields(frames, rate);
    return { ...fields, isDropFrame: isDropFrame(rate), continuousMs, streamPositionMs: continuousMs };
  }

  /** A frame is readable when it ends, so the current frame is left for a later buffer. */
  function deliverBuffer(): void {
    const firstFrames = nextFrames;
    const currentFrames = getCurrentFrames();
    nextFrames = currentFrames;
    if (getCaptureState().status !== 'capturing') return;
    listener?.onLevel(SIGNALS[signal].peakDbfs);
    if (!SIGNALS[signal].isDecodable) return;
    for (let frames = firstFrames; frames < currentFrames; frames += 1) {
      listener?.onFrame(createFrame(frames));
    }
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    startListening(newListener) {
      listener = newListener;
      nextFrames = getCurrentFrames();
      const startTimer = setTimeout(() => newListener.onCaptureState(getCaptureState()), 0);
      const bufferTimer = setInterval(deliverBuffer, BUFFER_DURATION_MS);
      return () => {
        clearTimeout(startTimer);
        clearInterval(bufferTimer);
        listener = null;
      };
    },
    setPermission(status) {
      permission = status;
    },
    setPromptAnswer(status) {
      promptAnswer = status;
    },
    setPluggedIn: (isPluggedIn) => updateConditions({ isPluggedIn }),
    setInterrupted: (isInterrupted) => updateConditions({ isInterrupted }),
    setFailing: (isFailing) => updateConditions({ isFailing }),
    setSignal(newSignal) {
      signal = newSignal;
    },
    setRate(newRate) {
      const currentFields = convertFramesToFields(getCurrentFrames(), rate);
      rate = newRate;
      restartGenerator(convertFieldsToFrames({ ...currentFields, frames: 0 }, rate));
    },
    setTimecode: (timecodeText) => restartGenerator(parseTimecode(timecodeText, rate)),
    jumpBySeconds(secondCount) {
      restartGenerator(getCurrentFrames() + convertMsToFrames(secondCount * 1000, rate));
    },
    emitFrame: (frame) => listener?.onFrame(frame),
    isListening: () => listener !== null,
  };
}
