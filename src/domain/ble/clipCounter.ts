import { convertFramesToMs, convertMsToFrames, getShortestDifference, type FrameRate } from '../timecode';
import type { TimecodeSample } from './types';

/** Running timecode changes well within this time. */
const STANDSTILL_THRESHOLD_MS = 500;
/** How far a value can be from its expected position, through delay, and still be the same count. */
const CONTINUITY_TOLERANCE_MS = 2000;
/** A first value below this is more likely a take in progress than timecode just after midnight. */
const FIRST_VALUE_THRESHOLD_MS = 600_000;
/** A value that jumps to below this can be a clip length: a new clip, or the display switched during one. */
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

    const elapsedMs = sample.receivedMs - lastChange.receivedMs;
    const expectedFrames = lastChange.positionFrames + convertMsToFrames(elapsedMs, frameRate);
    const errorFrames = getShortestDifference(expectedFrames, sample.positionFrames, frameRate);
    if (Math.abs(convertFramesToMs(errorFrames, frameRate)) <= CONTINUITY_TOLERANCE_MS) return isCountingClip;

    const hasDecreased = sample.positionFrames < lastChange.positionFrames;
    const fitsNewClip = positionMs <= elapsedMs + CONTINUITY_TOLERANCE_MS;
    return (hasDecreased || fitsNewClip) && positionMs < MAX_CLIP_LENGTH_MS;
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
