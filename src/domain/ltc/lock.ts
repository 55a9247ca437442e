import { convertFieldsToFrames, convertFramesToMs, getShortestDifference, isValidLabel } from '../timecode';
import { findLabelRate, measureRate } from './rates';
import type { LtcFrame, LtcRate } from './types';

/** A lock ends this long after the capture time of its last frame. */
export const LOCK_TIMEOUT_MS = 1000;
const FIRST_RATE_WINDOW_MS = 1000;
/** Later measurements are longer, so that noise cannot make the rate alternate. */
const LATER_RATE_WINDOW_MS = 4000;

/** An unbroken timecode sequence. */
export interface LtcLock {
  lastFrame: LtcFrame;
  /** The rate at which the labels count. It does not tell 23.976 from 24, or 29.97NDF from 30. */
  labelRate: LtcRate;
  /** The exact rate. Null until it has been measured. */
  measuredRate: LtcRate | null;
  rateWindowStart: LtcFrame;
}

export interface LockState {
  lock: LtcLock | null;
  /** The last two frames, if `lock` did not accept them. With the next frame they may start a new lock. */
  candidateFrames: LtcFrame[];
}

/**
 * - `acquired`: the frame is the third of a new sequence, after silence or a timecode jump.
 * - `continued`: the frame continues the lock.
 * - `unconfirmed`: the frame must not move a clock.
 */
export type FrameOutcome = 'acquired' | 'continued' | 'unconfirmed';

export const UNLOCKED_STATE: LockState = { lock: null, candidateFrames: [] };

function countLabelsBetween(earlier: LtcFrame, later: LtcFrame, labelRate: LtcRate): number {
  const earlierFrames = convertFieldsToFrames(earlier, labelRate);
  return getShortestDifference(earlierFrames, convertFieldsToFrames(later, labelRate), labelRate);
}

/** Whether the label advanced exactly as far as time did. Frames between the two may be missing. */
function continuesSequence(earlier: LtcFrame, later: LtcFrame, labelRate: LtcRate): boolean {
  const labelCount = countLabelsBetween(earlier, later, labelRate);
  const elapsedMs = later.streamPositionMs - earlier.streamPositionMs;
  if (labelCount < 1 || elapsedMs > LOCK_TIMEOUT_MS || !isValidLabel(later, labelRate)) return false;
  const isOnTime = Math.round(elapsedMs / convertFramesToMs(1, labelRate)) === labelCount;
  return isOnTime && findLabelRate(elapsedMs / labelCount, later.isDropFrame) === labelRate;
}

function isNextValue(earlier: LtcFrame, later: LtcFrame, labelRate: LtcRate): boolean {
  return continuesSequence(earlier, later, labelRate) && countLabelsBetween(earlier, later, labelRate) === 1;
}

/** Returns a lock when `frames` are three consecutive values. */
function acquireLock([first, second, third]: LtcFrame[]): LtcLock | null {
  if (first === undefined || second === undefined || third === undefined) return null;
  const labelRate = findLabelRate(second.streamPositionMs - first.streamPositionMs, first.isDropFrame);
  if (labelRate === null || !isValidLabel(first, labelRate)) return null;
  if (!isNextValue(first, second, labelRate) || !isNextValue(second, third, labelRate)) return null;
  return { lastFrame: third, labelRate, measuredRate: null, rateWindowStart: first };
}

function extendLock(lock: LtcLock, frame: LtcFrame): LtcLock {
  const durationMs = frame.streamPositionMs - lock.rateWindowStart.streamPositionMs;
  const windowMs = lock.measuredRate === null ? FIRST_RATE_WINDOW_MS : LATER_RATE_WINDOW_MS;
  if (durationMs < windowMs) return { ...lock, lastFrame: frame };
  const frameCount = countLabelsBetween(lock.rateWindowStart, frame, lock.labelRate);
  const measuredRate = measureRate(lock.labelRate, frameCount, durationMs);
  return { ...lock, lastFrame: frame, measuredRate, rateWindowStart: frame };
}

/** LTC has no checksum, so one misread frame neither moves nor ends a lock. */
export function applyFrame(state: LockState, frame: LtcFrame): LockState & { outcome: FrameOutcome } {
  const { lock } = state;
  if (lock !== null && continuesSequence(lock.lastFrame, frame, lock.labelRate)) {
    return { lock: extendLock(lock, frame), candidateFrames: [], outcome: 'continued' };
  }
  const recentFrames = [...state.candidateFrames, frame];
  const newLock = acquireLock(recentFrames);
  if (newLock !== null) return { lock: newLock, candidateFrames: [], outcome: 'acquired' };
  return { lock, candidateFrames: recentFrames.slice(-2), outcome: 'unconfirmed' };
}
