import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLtcReference, type LtcLock } from '../../domain/ltc';
import type { Camera, Session } from '../../domain/sessions/types';
import { getReferenceDifference, type ClockReference } from '../../domain/sync';
import type { CoreServices } from '../coreServices';
import type { ReceiverCallbacks } from './receiver';

export interface RoutingState {
  /** True while a signal is locked that may come from the other camera, and the user has not answered. */
  needsCameraChoice: boolean;
}

/** Decides which cameras of the active session a locked signal drives. */
export interface CameraRouter extends ReceiverCallbacks {
  store: StoreApi<RoutingState>;
  /** The user says that the current signal, or else the next one, belongs to these cameras. */
  confirmCameras(cameraIds: string[]): void;
  /** Stops asking about the current signal. */
  ignoreSignal(): void;
}

export function getLtcCameras(session: Session | null): Camera[] {
  return session?.cameras.filter(({ input }) => input?.kind === 'ltc') ?? [];
}

export function createCameraRouter({ stores, clock, cameraClocks, liveSync }: CoreServices): CameraRouter {
  const store = createStore<RoutingState>(() => ({ needsCameraChoice: false }));
  /** A confirmation covers one lock. */
  const confirmedCameraIds = new Set<string>();
  const drivenCameraIds = new Set<string>();
  let isSignalIgnored = false;

  function publishChoice(needsCameraChoice: boolean): void {
    if (needsCameraChoice !== store.getState().needsCameraChoice) store.setState({ needsCameraChoice });
  }

  /** People move the cable before they tell the app, so an unexpected timecode may be the other camera's. */
  function acceptsSignal(session: Session, camera: Camera, reference: ClockReference): boolean {
    if (session.cameraMode === 'single' || confirmedCameraIds.has(camera.id)) return true;
    const isFirstLock = camera.source.kind !== 'ltc';
    const source = cameraClocks.getRefinedSource(camera.source);
    return isFirstLock || Math.abs(getReferenceDifference(source, reference, session.frameRate)) <= 1;
  }

  function resetRouting(): void {
    drivenCameraIds.clear();
    isSignalIgnored = false;
  }

  function handleLockedFrame({ lastFrame, labelRate }: LtcLock, isNewLock: boolean): void {
    const session = stores.session.getState().activeSession;
    if (session === null) return;
    if (isNewLock) resetRouting();
    const startMs = clock.convertContinuousMs(lastFrame.continuousMs);
    const reference = createLtcReference(lastFrame, startMs, labelRate, session.frameRate);
    const cameras = getLtcCameras(session);
    for (const camera of cameras) {
      if (drivenCameraIds.has(camera.id) || acceptsSignal(session, camera, reference)) {
        drivenCameraIds.add(camera.id);
        confirmedCameraIds.delete(camera.id);
        liveSync.reportLock(camera.id, reference);
      } else if (isNewLock) {
        liveSync.reportLoss(camera.id, 'free-running');
      }
    }
    publishChoice(!isSignalIgnored && cameras.some(({ id }) => !drivenCameraIds.has(id)));
  }

  function handleLockEnd(): void {
    for (const { id } of getLtcCameras(stores.session.getState().activeSession)) {
      liveSync.reportLoss(id, 'free-running');
    }
    publishChoice(false);
  }

  return {
    store,
    onLockedFrame: handleLockedFrame,
    onLockEnd: handleLockEnd,
    confirmCameras(cameraIds) {
      for (const cameraId of cameraIds) confirmedCameraIds.add(cameraId);
    },
    ignoreSignal() {
      isSignalIgnored = true;
      publishChoice(false);
    },
  };
}
