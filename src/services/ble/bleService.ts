import type { StoreApi } from 'zustand/vanilla';

import type { RadioState } from '../../adapters/ble/types';
import { findProfileById } from '../../domain/ble';
import type { CameraInput } from '../../domain/sessions/types';
import type { FrameRate } from '../../domain/timecode';
import { createBleStore, type BleState } from '../../stores/bleStore';
import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';
import { createDeviceReceiver, type DeviceReceiver } from './deviceReceiver';
import { createDiscovery } from './discovery';
import { createRadioMonitor } from './radioMonitor';
import { createScanner } from './scanner';

export type BleInput = Extract<CameraInput, { kind: 'ble' }>;

/** Listens to the devices that the active session's cameras have as their input, and to no other. */
export interface BleService extends BackgroundService {
  store: StoreApi<BleState>;
  /** Asks for the permission and lists nearby devices, until the returned function is called. */
  startDiscovery(): () => void;
  restartConnection(deviceId: string): void;
}

export function createBleService({ adapters, clock, stores, liveSync }: CoreServices): BleService {
  const { ble, lifecycle } = adapters;
  const store = createBleStore();
  const receivers = new Map<string, DeviceReceiver>();
  const discovery = createDiscovery(adapters.clock, store.setState);
  const radioMonitor = createRadioMonitor(ble, handleRadioState);
  const scanner = createScanner(ble, adapters.clock, {
    onAdvertisement(advertisement) {
      receivers.get(advertisement.deviceId)?.handleAdvertisement(advertisement);
      discovery.handleAdvertisement(advertisement);
    },
    onFailureChange: (scanFailure) => store.setState({ scanFailure }),
  });
  /** The session id and frame rate that `receivers` were created for. */
  let receiverSessionKey = '';
  let discoveryCount = 0;
  let isStarted = false;
  let removeListeners: (() => void)[] = [];

  function listCameraInputs(): (BleInput & { cameraId: string })[] {
    const cameras = stores.session.getState().activeSession?.cameras ?? [];
    return cameras.flatMap(({ id, input }) => (input?.kind === 'ble' ? [{ ...input, cameraId: id }] : []));
  }

  function listCameraIds(deviceId: string): string[] {
    return listCameraInputs().flatMap((input) => (input.deviceId === deviceId ? [input.cameraId] : []));
  }

  function reportLoss(deviceId: string): void {
    const { radioState } = store.getState();
    const status = radioState === 'on' || radioState === null ? 'free-running' : 'lost';
    for (const cameraId of listCameraIds(deviceId)) liveSync.reportLoss(cameraId, status);
  }

  function publishDevices(): void {
    const entries = [...receivers].map(([deviceId, receiver]) => [deviceId, receiver.getState()]);
    store.setState({ devicesById: Object.fromEntries(entries) });
  }

  function addReceiver({ deviceId, profileId }: BleInput, frameRate: FrameRate): void {
    const profile = findProfileById(profileId);
    if (profile === undefined) return;
    const receiver = createDeviceReceiver({
      ble,
      clock,
      deviceId,
      profile,
      frameRate,
      onLock(reference) {
        for (const cameraId of listCameraIds(deviceId)) liveSync.reportLock(cameraId, reference);
      },
      onStateChange(state, previousState) {
        if (previousState.status === 'locked' && state.status !== 'locked') reportLoss(deviceId);
        publishDevices();
        // A connection that was kept for pairing in the background has to close now.
        if (!lifecycle.isForeground()) updateListening();
      },
    });
    receivers.set(deviceId, receiver);
    publishDevices();
    reportLoss(deviceId);
  }

  function removeReceiver(deviceId: string): void {
    const receiver = receivers.get(deviceId);
    receivers.delete(deviceId);
    receiver?.setListening(false);
    publishDevices();
  }

  function updateReceivers(): void {
    const session = stores.session.getState().activeSession;
    const sessionKey = `${session?.id} ${session?.frameRate}`;
    for (const deviceId of [...receivers.keys()]) {
      if (sessionKey !== receiverSessionKey || listCameraIds(deviceId).length === 0) removeReceiver(deviceId);
    }
    receiverSessionKey = sessionKey;
    for (const input of listCameraInputs()) {
      if (session && !receivers.has(input.deviceId)) addReceiver(input, session.frameRate);
    }
    updateListening();
  }

  function updateListening(): void {
    const isForeground = lifecycle.isForeground();
    const isRadioOn = isStarted && store.getState().radioState === 'on';
    const isDiscovering = discoveryCount > 0;
    const needsScan = [...receivers.values()].some(({ profile }) => profile.transport === 'advertisement');

    radioMonitor.setMonitoring(isStarted && isForeground && (isDiscovering || receivers.size > 0));
    scanner.setScanning(isRadioOn && isForeground && (isDiscovering || needsScan));
    discovery.setRunning(isRadioOn && isForeground && isDiscovering);
    for (const receiver of receivers.values()) {
      // Android's PIN dialog puts the app in the background, and disconnecting would dismiss it.
      receiver.setListening(isRadioOn && (isForeground || receiver.isAwaitingBond()));
    }
  }

  function handleRadioState(radioState: RadioState): void {
    if (radioState === store.getState().radioState) return;
    store.setState({ radioState });
    updateListening();
    for (const deviceId of receivers.keys()) reportLoss(deviceId);
  }

  return {
    store,

    startDiscovery() {
      discoveryCount += 1;
      void radioMonitor.requestPermission();
      updateListening();
      return () => {
        discoveryCount -= 1;
        updateListening();
      };
    },

    restartConnection: (deviceId) => receivers.get(deviceId)?.restartConnection(),

    start() {
      isStarted = true;
      removeListeners = [
        stores.session.subscribe(updateReceivers),
        lifecycle.addForegroundListener(updateListening),
      ];
      updateReceivers();
    },

    stop() {
      isStarted = false;
      for (const removeListener of removeListeners) removeListener();
      updateListening();
    },
  };
}
