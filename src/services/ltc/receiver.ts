import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '../../adapters/clock/types';
import type { CaptureState, LtcInput } from '../../adapters/ltcInput/types';
import {
  applyFrame,
  applyLevel,
  createLevelHistory,
  getSignalState,
  LOCK_TIMEOUT_MS,
  UNLOCKED_STATE,
  type LtcFrame,
  type LtcLock,
  type LtcRate,
  type SignalState,
} from '../../domain/ltc';

/** The system does not always announce the end of an interruption, so capture is also retried. */
const RETRY_DELAY_MS = 5000;

/** Changes a few times a minute at most. */
export interface ReceiverStatus {
  /** Null while not listening, and until the input first reports. */
  captureState: CaptureState | null;
  signalState: SignalState;
  isLocked: boolean;
  measuredRate: LtcRate | null;
}

/** Changes with every audio buffer. Only the meter and the digits subscribe to it. */
export interface ReceiverReadout {
  peakDbfs: number;
  lastFrame: LtcFrame | null;
}

export interface ReceiverCallbacks {
  /** Called for every frame of a lock. `isNewLock` is true for the first, also after a timecode jump. */
  onLockedFrame(lock: LtcLock, isNewLock: boolean): void;
  onLockEnd(): void;
}

export interface LtcReceiver {
  statusStore: StoreApi<ReceiverStatus>;
  readoutStore: StoreApi<ReceiverReadout>;
  setListening(isListening: boolean): void;
  /** Opens the input again now, if it is listening. */
  restartListening(): void;
}

const IDLE_STATUS: ReceiverStatus = {
  captureState: null,
  signalState: 'locking',
  isLocked: false,
  measuredRate: null,
};
const IDLE_READOUT: ReceiverReadout = { peakDbfs: -Infinity, lastFrame: null };

/** Turns the input's events into a lock and a signal state. It knows nothing of sessions or cameras. */
export function createLtcReceiver(
  ltcInput: LtcInput,
  clock: Clock,
  callbacks: ReceiverCallbacks,
): LtcReceiver {
  const statusStore = createStore(() => IDLE_STATUS);
  const readoutStore = createStore(() => IDLE_READOUT);
  let stopInput: (() => void) | null = null;
  let lockState = UNLOCKED_STATE;
  let levelHistory = createLevelHistory(0);
  let lockTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishStatus(captureState = statusStore.getState().captureState): void {
    const isLocked = lockState.lock !== null;
    const status = {
      captureState,
      signalState: getSignalState(levelHistory, isLocked, clock.getContinuousMs()),
      isLocked,
      measuredRate: lockState.lock?.measuredRate ?? null,
    };
    if (!shallow(status, statusStore.getState())) statusStore.setState(status);
  }

  function endLock(): void {
    const wasLocked = lockState.lock !== null;
    clearTimeout(lockTimer);
    lockState = UNLOCKED_STATE;
    readoutStore.setState({ lastFrame: null });
    publishStatus();
    if (wasLocked) callbacks.onLockEnd();
  }

  function handleFrame(frame: LtcFrame): void {
    const { outcome, ...newLockState } = applyFrame(lockState, frame);
    lockState = newLockState;
    if (outcome === 'unconfirmed' || lockState.lock === null) return;
    clearTimeout(lockTimer);
    lockTimer = setTimeout(endLock, frame.continuousMs + LOCK_TIMEOUT_MS - clock.getContinuousMs());
    readoutStore.setState({ lastFrame: frame });
    publishStatus();
    callbacks.onLockedFrame(lockState.lock, outcome === 'acquired');
  }

  function handleLevel(peakDbfs: number): void {
    levelHistory = applyLevel(levelHistory, peakDbfs, clock.getContinuousMs());
    readoutStore.setState({ peakDbfs });
    publishStatus();
  }

  function resetSignal(captureState: CaptureState | null): void {
    clearTimeout(retryTimer);
    levelHistory = createLevelHistory(clock.getContinuousMs());
    endLock();
    readoutStore.setState(IDLE_READOUT);
    publishStatus(captureState);
  }

  function handleCaptureState(captureState: CaptureState): void {
    resetSignal(captureState);
    if (captureState.status === 'interrupted' || captureState.status === 'failed') {
      retryTimer = setTimeout(restartListening, RETRY_DELAY_MS);
    }
  }

  function startInput(): void {
    stopInput = ltcInput.startListening({
      onCaptureState: handleCaptureState,
      onLevel: handleLevel,
      onFrame: handleFrame,
    });
  }

  function restartListening(): void {
    if (stopInput === null) return;
    stopInput();
    startInput();
  }

  function setListening(isListening: boolean): void {
    if (isListening && stopInput === null) startInput();
    if (!isListening && stopInput !== null) {
      stopInput();
      stopInput = null;
      resetSignal(null);
    }
  }

  return { statusStore, readoutStore, setListening, restartListening };
}
