import { useContext } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from '../adapters/types';
import { AppContext, type AppContextValue } from '../contexts/AppContext';
import type { Services } from '../services';
import type { LaunchState } from '../services/launcher';

export function useApp(): AppContextValue {
  const app = useContext(AppContext);
  if (app === null) throw new Error('AppContext has no provider');
  return app;
}

export function useAdapters(): Adapters {
  return useApp().adapters;
}

export function useLaunchState(): LaunchState {
  return useStore(useApp().launcher.store);
}

/** For routes, which mount only after a successful launch. */
export function useServices(): Services {
  const launchState = useLaunchState();
  if (launchState.status !== 'ready') throw new Error(`The launch status is "${launchState.status}"`);
  return launchState.services;
}
