import { convertFramesToMs, getShortestDifference, type FrameRate } from '../timecode';
import type { TimecodeSample } from './types';

/** Running timecode changes well within this time. */
const STANDSTILL_THRESHOLD_MS = 500;
/** How far a value can advance beyond the elapsed time, through delay, and still be the same count. */
const CONTINUITY_TOLERANCE_MS = 2000;
/** A first value below this is more likely a take in progress than timecode just after midnight. */
const FIRST_VALUE_THRESHOLD_MS = 600_000;
/** A value that falls to below this is a clip length: a new clip, or the display switched during one. */
const MAX_CLIP_LENGTH_MS = 3_600_000;

export interface ClipCounterDetector {
  /** Returns whether the values up to `sample` stand still or count from the start of a clip. */
  addSample(sample: TimecodeSample): boolean;
}

/** A clip counter advances in real time during a take, so only its history tells it from timecode. */
export function createClipCounterDetector(frameRate: FrameRate): ClipCounterDetector {
  /** The first sample that had the current value. */
  let lastChange: TimecodeSample | null = null;
  let isCountingClip = false;

  function isClipLength(sample: TimecodeSample): boolean {
    const positionMs = convertFramesToMs(sample.positionFrames, frameRate);
    if (lastChange === null) return positionMs < FIRST_VALUE_THRESHOLD_MS;

    const advanceFrames = getShortestDifference(lastChange.positionFrames, sample.positionFrames, frameRate);
    const maxAdvanceMs = sample.receivedMs - lastChange.receivedMs + CONTINUITY_TOLERANCE_MS;
    const isContinuous = advanceFrames > 0 && convertFramesToMs(advanceFrames, frameRate) <= maxAdvanceMs;
    if (isContinuous) return isCountingClip;
    return sample.positionFrames < lastChange.positionFrames && positionMs < MAX_CLIP_LENGTH_MS;
  }

  function addSample(sample: TimecodeSample): boolean {
    if (sample.positionFrames === lastChange?.positionFrames) {
      return isCountingClip || sample.receivedMs - lastChange.receivedMs >= STANDSTILL_THRESHOLD_MS;
    }
    isCountingClip = isClipLength(sample);
    lastChange = sample;
    return isCountingClip;
  }

  return { addSample };
}
