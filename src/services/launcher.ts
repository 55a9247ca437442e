import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceAdapters } from '../adapters/types';
import { launchServices, type Services } from '.';

export type LaunchState =
  { status: 'starting' } | { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

/** Lives outside React, so the services run once per process, also when the system launches it for the watch. */
export interface Launcher {
  store: StoreApi<LaunchState>;
  /** Call it once, and again after a failure. */
  launch(): Promise<void>;
}

export function createLauncher(adapters: ServiceAdapters): Launcher {
  const store = createStore<LaunchState>(() => ({ status: 'starting' }));
  return {
    store,
    async launch() {
      store.setState({ status: 'starting' }, true);
      try {
        store.setState({ status: 'ready', services: await launchServices(adapters) }, true);
      } catch (error) {
        store.setState({ status: 'failed', error }, true);
      }
    },
  };
}
