import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchStatus } from '../adapters/watch/types';
import type { DiscardCount } from '../domain/watch/protocol';

/** Why the watch's taps stay in its outbox. */
export type DeliveryProblem = 'newerVersion' | 'writeFailed';

export interface WatchStoreState {
  status: WatchStatus;
  /** Taps that gave no marker, until the user dismisses the notice. */
  discardCounts: DiscardCount[];
  /** Cleared by the next commit of the watch's events. */
  deliveryProblem: DeliveryProblem | null;
}

export function createWatchStore(): StoreApi<WatchStoreState> {
  return createStore<WatchStoreState>(() => ({
    status: 'notPaired',
    discardCounts: [],
    deliveryProblem: null,
  }));
}
