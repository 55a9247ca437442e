import { createStore, useStore } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { useLaunchState } from './useServices';

const defaultSettingsStore = createStore(() => DEFAULT_SETTINGS);

/** Returns the stored settings, or the defaults while the database is not open. */
export function useSettings(): Settings {
  const launchState = useLaunchState();
  return useStore(
    launchState.status === 'ready' ? launchState.services.stores.settings : defaultSettingsStore,
  );
}
