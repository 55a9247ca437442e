import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Marker, Tap } from '../domain/markers/types';

/** A committed tap, which the toast can undo. */
export interface MarkingAction {
  tapId: string;
  kind: 'added' | 'rangeEnded';
  /** One tap can end a separate range on each camera. */
  markers: [Marker, ...Marker[]];
  committedMs: number;
}

export interface FailedTap {
  tap: Tap;
  error: unknown;
}

export interface MarkingState {
  lastAction: MarkingAction | null;
  /** Taps whose write failed, oldest first. They keep their time until a retry commits them. */
  failedTaps: FailedTap[];
}

export function createMarkingStore(): StoreApi<MarkingState> {
  return createStore<MarkingState>(() => ({ lastAction: null, failedTaps: [] }));
}
