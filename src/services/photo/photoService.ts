import type { StoreApi } from 'zustand/vanilla';

import type { ViewfinderHandle } from '../../adapters/camera/types';
import type { PermissionStatus } from '../../adapters/device/types';
import { findTimecodeCandidates } from '../../domain/photo';
import type { FrameRate } from '../../domain/timecode';
import {
  createPhotoStore,
  type PhotoStep,
  type PhotoStoreState,
  type TimedPhoto,
} from '../../stores/photoStore';
import { awaitOrNull } from '../core/awaitOrNull';
import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';
import { captureTimedPhoto } from './capture';

export const RECOGNITION_TIMEOUT_MS = 15_000;

/** Photo calibration. A photo's file exists only while the current step holds it. */
export interface PhotoService extends BackgroundService {
  store: StoreApi<PhotoStoreState>;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  /** Takes a photo and recognizes its text. A failure becomes a step, so this never rejects. */
  readDisplay(viewfinder: ViewfinderHandle, frameRate: FrameRate): Promise<void>;
  /** Sets the camera's clock to `frameCount` at the shutter time. After a failed write the photo stays. */
  confirmTimecode(cameraId: string, frameCount: number): Promise<void>;
  reportCameraUnavailable(): void;
  /** Returns to the viewfinder, and abandons a capture or recognition in progress. */
  discardPhoto(): void;
}

export function createPhotoService(core: CoreServices): PhotoService {
  const { camera, lifecycle, textRecognition } = core.adapters;
  const store = createPhotoStore();
  let removeForegroundListener: (() => void) | undefined;

  function deletePhoto(photo: TimedPhoto): void {
    // The next launch deletes a file that could not be deleted now.
    camera.deletePhoto(photo.uri).catch(console.warn);
  }

  /** Returns `step`, whose identity tells asynchronous work whether it is still current. */
  function enterStep(step: PhotoStep): PhotoStep {
    const previousStep = store.getState().step;
    store.setState({ step });
    if ('photo' in previousStep && !('photo' in step)) deletePhoto(previousStep.photo);
    return step;
  }

  function isCurrentStep(step: PhotoStep): boolean {
    return store.getState().step === step;
  }

  async function publishPermission(query: Promise<PermissionStatus>): Promise<void> {
    // The denied state offers the system settings and typing, which also serve when the query fails.
    store.setState({ permissionStatus: await query.catch(() => 'denied' as const) });
  }

  function refreshPermission(): Promise<void> {
    return publishPermission(camera.getPermissionStatus());
  }

  async function recognizePhoto(photo: TimedPhoto, frameRate: FrameRate): Promise<void> {
    const recognizingStep = enterStep({ name: 'recognizing', photo });
    const text = await awaitOrNull(textRecognition.recognizeText(photo.uri), RECOGNITION_TIMEOUT_MS);
    if (!isCurrentStep(recognizingStep)) return;
    const candidates = text === null ? null : findTimecodeCandidates(text, frameRate);
    enterStep({ name: 'reviewing', photo, candidates });
  }

  return {
    store,
    refreshPermission,
    requestPermission: () => publishPermission(camera.requestPermission()),

    async readDisplay(viewfinder, frameRate) {
      if (store.getState().step.name !== 'aiming') return;
      const capturingStep = enterStep({ name: 'capturing' });
      const photo = await captureTimedPhoto(core, viewfinder);
      if (!isCurrentStep(capturingStep)) {
        if (photo !== null) deletePhoto(photo);
        return;
      }
      if (photo === null) enterStep({ name: 'captureFailed' });
      else await recognizePhoto(photo, frameRate);
    },

    async confirmTimecode(cameraId, frameCount) {
      const { step } = store.getState();
      if (step.name !== 'reviewing') return;
      const reference = { refTimecodeFrames: frameCount, refMonotonicMs: step.photo.shutterMs };
      await core.calibration.calibrateCamera(cameraId, 'photo', reference);
      if (isCurrentStep(step)) enterStep({ name: 'calibrated' });
    },

    reportCameraUnavailable() {
      enterStep({ name: 'cameraUnavailable' });
    },

    discardPhoto() {
      enterStep({ name: 'aiming' });
    },

    start() {
      camera.deleteAllPhotos().catch(console.warn);
      // The user may be returning from the system settings.
      removeForegroundListener = lifecycle.addForegroundListener((isForeground) => {
        if (isForeground) void refreshPermission();
      });
    },

    stop() {
      removeForegroundListener?.();
    },
  };
}
