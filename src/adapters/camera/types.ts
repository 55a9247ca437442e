import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from '../device/types';

export interface CapturedPhoto {
  /** A temporary file. The caller deletes it with `PhotoCamera.deletePhoto`. */
  uri: string;
  exif: Record<string, unknown>;
}

export interface ViewfinderHandle {
  /** Silent and without flash. Resolves after encoding; on Android it may never settle. */
  takePhoto(): Promise<CapturedPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** From 0 (widest) to 1 (closest). */
  zoom: number;
  /** `takePhoto` may be called from now on. */
  onReady(): void;
  /** The preview could not start. */
  onUnavailable(): void;
}

/** The live image of the back camera. It fills its parent, which must have a size. */
export type ViewfinderComponent = ComponentType<ViewfinderProps>;

export interface PhotoCamera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  deletePhoto(photoUri: string): Promise<void>;
  /** Deletes the photos that a terminated process left behind. */
  deleteAllPhotos(): Promise<void>;
}
