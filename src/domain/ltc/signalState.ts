/** An idle microphone input has a noise floor below this level. */
export const MIN_USABLE_DBFS = -50;
export const CLIPPING_DBFS = -0.1;
/** How long a peak counts, so that the pauses in speech do not make the state alternate. */
const PEAK_HOLD_MS = 1000;
/** How long a signal may go without a lock before it is reported as a problem. */
const LOCKING_TIMEOUT_MS = 1500;

export type SignalState = 'good' | 'locking' | 'tooQuiet' | 'clipping' | 'notLtc';

/** Times are on the continuous clock. */
export interface LevelHistory {
  /** When capture started, or a usable level returned. */
  lockingSinceMs: number;
  lastUsableMs: number;
  lastClippingMs: number;
}

export function createLevelHistory(nowMs: number): LevelHistory {
  return { lockingSinceMs: nowMs, lastUsableMs: nowMs, lastClippingMs: -Infinity };
}

export function applyLevel(history: LevelHistory, peakDbfs: number, nowMs: number): LevelHistory {
  if (peakDbfs < MIN_USABLE_DBFS) return history;
  const hasReturned = nowMs - history.lastUsableMs >= PEAK_HOLD_MS;
  return {
    lockingSinceMs: hasReturned ? nowMs : history.lockingSinceMs,
    lastUsableMs: nowMs,
    lastClippingMs: peakDbfs >= CLIPPING_DBFS ? nowMs : history.lastClippingMs,
  };
}

/** A signal that decodes is good however quiet it is. Clipping is reported with or without a lock. */
export function getSignalState(history: LevelHistory, isLocked: boolean, nowMs: number): SignalState {
  if (nowMs - history.lastClippingMs < PEAK_HOLD_MS) return 'clipping';
  if (isLocked) return 'good';
  if (nowMs - history.lastUsableMs >= PEAK_HOLD_MS) return 'tooQuiet';
  return nowMs - history.lockingSinceMs < LOCKING_TIMEOUT_MS ? 'locking' : 'notLtc';
}
