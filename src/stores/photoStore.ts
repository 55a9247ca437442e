import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../adapters/device/types';
import type { TimecodeCandidates } from '../domain/photo';

export interface TimedPhoto {
  uri: string;
  /** The monotonic time of the exposure. */
  shutterMs: number;
}

export type PhotoStep =
  | { name: 'aiming' | 'capturing' | 'cameraUnavailable' | 'captureFailed' | 'calibrated' }
  | { name: 'recognizing'; photo: TimedPhoto }
  /** `candidates` is null when recognition failed. The user can still type what the photo shows. */
  | { name: 'reviewing'; photo: TimedPhoto; candidates: TimecodeCandidates | null };

export interface PhotoStoreState {
  /** Null until the system has answered. */
  permissionStatus: PermissionStatus | null;
  step: PhotoStep;
}

export function createPhotoStore(): StoreApi<PhotoStoreState> {
  return createStore<PhotoStoreState>(() => ({ permissionStatus: null, step: { name: 'aiming' } }));
}
