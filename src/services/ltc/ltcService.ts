import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../../adapters/device/types';
import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';
import { createCameraRouter, getLtcCameras, type RoutingState } from './cameraRouter';
import { createLtcReceiver, type ReceiverReadout, type ReceiverStatus } from './receiver';

/** Listens while the app is in the foreground and a camera of the active session has the LTC input. */
export interface LtcService extends BackgroundService {
  /** Null until the system has answered. */
  permissionStore: StoreApi<PermissionStatus | null>;
  statusStore: StoreApi<ReceiverStatus>;
  readoutStore: StoreApi<ReceiverReadout>;
  routingStore: StoreApi<RoutingState>;
  /** True from `dismissMismatch` until the measured rate changes or the lock ends. */
  mismatchDismissalStore: StoreApi<boolean>;
  /**
   * Asks for the microphone permission, and gives the input to exactly `cameraIds` of the active session.
   * A camera that loses the input runs free.
   */
  assignInput(cameraIds: string[]): Promise<void>;
  releaseInput(cameraId: string): Promise<void>;
  /** Answers the camera question with "neither": the clocks keep running free. */
  ignoreSignal(): void;
  dismissMismatch(): void;
  retryCapture(): void;
}

export function createLtcService(core: CoreServices): LtcService {
  const { ltcInput, lifecycle, clock } = core.adapters;
  const permissionStore = createStore<PermissionStatus | null>(() => null);
  const mismatchDismissalStore = createStore(() => false);
  const router = createCameraRouter(core);
  const receiver = createLtcReceiver(ltcInput, clock, router);
  let removeListeners: (() => void)[] = [];

  function updateListening(): void {
    const permission = permissionStore.getState();
    if (permission === null) return;
    const isPermitted = permission === 'granted';
    const cameras = getLtcCameras(core.stores.session.getState().activeSession);
    receiver.setListening(isPermitted && cameras.length > 0 && lifecycle.isForeground());
    for (const { id, source } of cameras) {
      if (source.kind !== 'ltc') continue;
      if (!isPermitted && source.status !== 'lost') core.liveSync.reportLoss(id, 'lost');
      if (isPermitted && source.status === 'lost') core.liveSync.reportLoss(id, 'free-running');
    }
  }

  async function refreshPermission(): Promise<void> {
    permissionStore.setState(await ltcInput.getPermission());
  }

  function handleForegroundChange(isForeground: boolean): void {
    updateListening();
    // The user may be returning from the system settings.
    if (isForeground) void refreshPermission();
  }

  function releaseInput(cameraId: string): Promise<void> {
    return core.calibration.setCameraInput(cameraId, null);
  }

  async function assignInput(cameraIds: string[]): Promise<void> {
    permissionStore.setState(await ltcInput.requestPermission());
    if (permissionStore.getState() !== 'granted') return;
    const previousCameras = getLtcCameras(core.stores.session.getState().activeSession);
    router.confirmCameras(cameraIds);
    // Assigning before releasing keeps the capture and its lock running.
    for (const cameraId of cameraIds) await core.calibration.setCameraInput(cameraId, { kind: 'ltc' });
    for (const { id } of previousCameras) {
      if (!cameraIds.includes(id)) await releaseInput(id);
    }
  }

  return {
    permissionStore,
    statusStore: receiver.statusStore,
    readoutStore: receiver.readoutStore,
    routingStore: router.store,
    mismatchDismissalStore,
    assignInput,
    releaseInput,
    ignoreSignal: router.ignoreSignal,
    dismissMismatch: () => mismatchDismissalStore.setState(true),
    retryCapture: receiver.restartListening,

    start() {
      removeListeners = [
        permissionStore.subscribe(updateListening),
        core.stores.session.subscribe(updateListening),
        receiver.statusStore.subscribe((status, previous) => {
          if (status.measuredRate !== previous.measuredRate) mismatchDismissalStore.setState(false);
        }),
        lifecycle.addForegroundListener(handleForegroundChange),
      ];
      void refreshPermission();
    },

    stop() {
      for (const removeListener of removeListeners) removeListener();
      receiver.setListening(false);
    },
  };
}
