import { shallow } from 'zustand/vanilla/shallow';

import type { Advertisement, Ble } from '../../adapters/ble/types';
import {
  createClipCounterDetector,
  createMinimumDelayFilter,
  type BleProfile,
  type ConnectedProfile,
  type DeviceReading,
} from '../../domain/ble';
import type { ClockReference } from '../../domain/sync/types';
import type { FrameRate } from '../../domain/timecode';
import { INITIAL_DEVICE_STATE, type DeviceState } from '../../stores/bleStore';
import type { MonotonicClock } from '../core/monotonicClock';
import { createReconnectingLink, type ReconnectingLink } from './reconnectingLink';

/** A bonded camera sends its first message within this time of connecting. */
const FIRST_MESSAGE_TIMEOUT_MS = 3000;
/** The time for entering the PIN, after which a new connection asks again. */
const PAIRING_TIMEOUT_MS = 60_000;

interface DeviceReceiverOptions {
  ble: Ble;
  clock: MonotonicClock;
  deviceId: string;
  profile: BleProfile;
  frameRate: FrameRate;
  /** Called for every accepted packet. */
  onLock(reference: ClockReference): void;
  onStateChange(state: DeviceState, previousState: DeviceState): void;
}

export interface DeviceReceiver {
  profile: BleProfile;
  getState(): DeviceState;
  /** Whether the system may be showing its PIN dialog for this device. */
  isAwaitingBond(): boolean;
  setListening(isListening: boolean): void;
  /** Takes an advertisement of this device. */
  handleAdvertisement(advertisement: Advertisement): void;
  /** Connects again now, which repeats the PIN dialog. */
  restartConnection(): void;
}

/** Turns the packets of one device into a status and clock references. It knows nothing of cameras. */
export function createDeviceReceiver(options: DeviceReceiverOptions): DeviceReceiver {
  const { ble, clock, deviceId, profile, frameRate } = options;
  const clipCounterDetector = createClipCounterDetector(frameRate);
  const link = profile.transport === 'connection' ? createLink(profile) : null;
  let filter = createMinimumDelayFilter(frameRate);
  let state = INITIAL_DEVICE_STATE;
  let isListening = false;
  let isAwaitingBond = false;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<DeviceState>): void {
    const previousState = state;
    state = { ...state, ...changes };
    if (!shallow(state, previousState)) options.onStateChange(state, previousState);
  }

  function restartStatusTimer(timeoutMs: number, handleTimeout: () => void): void {
    clearTimeout(statusTimer);
    statusTimer = setTimeout(handleTimeout, timeoutMs);
  }

  function handleLoss(): void {
    clearTimeout(statusTimer);
    isAwaitingBond = false;
    updateState({ status: 'lost' });
  }

  function handleSignalTimeout(): void {
    link?.scheduleReconnect();
    handleLoss();
  }

  function handlePosition(positionFrames: number, receivedContinuousMs: number): void {
    const sample = { positionFrames, receivedMs: clock.convertContinuousMs(receivedContinuousMs) };
    if (profile.hasClipCounter && clipCounterDetector.addSample(sample)) {
      // A clip counter is silent between takes, which is no loss.
      clearTimeout(statusTimer);
      updateState({ status: 'clipCounter' });
      return;
    }
    const reference = filter.addSample(sample);
    if (reference === null) return;
    restartStatusTimer(profile.lossTimeoutMs, handleSignalTimeout);
    options.onLock(reference);
    updateState({ status: 'locked' });
  }

  function handleReading(reading: DeviceReading, receivedContinuousMs: number): void {
    const { rate, battery, isDropFrame, positionFrames } = reading;
    if (rate && !shallow(rate, state.rate)) {
      // Earlier samples were counted at another rate.
      filter = createMinimumDelayFilter(frameRate);
      updateState({ rate });
    }
    if (battery) updateState({ batteryPercent: battery.percent, isCharging: battery.isCharging });
    if (isDropFrame !== undefined) updateState({ isDropFrame });
    if (positionFrames !== undefined && isListening) handlePosition(positionFrames, receivedContinuousMs);
  }

  function createLink(connectedProfile: ConnectedProfile): ReconnectingLink {
    return createReconnectingLink(ble, deviceId, connectedProfile, {
      onConnect() {
        isAwaitingBond = true;
        restartStatusTimer(FIRST_MESSAGE_TIMEOUT_MS, () => {
          restartStatusTimer(PAIRING_TIMEOUT_MS, handleSignalTimeout);
          updateState({ status: 'pairing' });
        });
      },
      onNotification(bytes, receivedContinuousMs) {
        if (isAwaitingBond) {
          isAwaitingBond = false;
          restartStatusTimer(profile.lossTimeoutMs, () => updateState({ status: 'clipCounter' }));
        }
        handleReading(
          connectedProfile.decodeNotification(bytes, frameRate, state.rate),
          receivedContinuousMs,
        );
      },
      onDisconnect: handleLoss,
    });
  }

  function startListening(): void {
    // The link reports its own failures.
    if (link) link.openLink();
    else restartStatusTimer(profile.lossTimeoutMs, handleSignalTimeout);
  }

  function stopListening(): void {
    clearTimeout(statusTimer);
    link?.closeLink();
    isAwaitingBond = false;
    updateState({ status: 'connecting' });
  }

  return {
    profile,
    getState: () => state,
    isAwaitingBond: () => isAwaitingBond,
    setListening(shouldListen) {
      if (shouldListen === isListening) return;
      isListening = shouldListen;
      if (isListening) startListening();
      else stopListening();
    },
    handleAdvertisement(advertisement) {
      if (profile.transport !== 'advertisement') return;
      handleReading(
        profile.decodeAdvertisement(advertisement, frameRate),
        advertisement.receivedContinuousMs,
      );
    },
    restartConnection() {
      stopListening();
      if (isListening) startListening();
    },
  };
}
