import { useStore } from 'zustand';

import type { WatchStatus } from '../adapters/watch/types';
import { useServices } from './useServices';

export function useWatchStatus(): WatchStatus {
  return useStore(useServices().watch.store, (state) => state.status);
}
