import { AppState } from 'react-native';

import type { Lifecycle } from './types';

function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createDeviceLifecycle(): Lifecycle {
  return {
    isForeground,
    addForegroundListener(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', (appState) => {
        const isNowForeground = appState !== 'background';
        // iOS also reports changes between 'active' and 'inactive'.
        if (isNowForeground === wasForeground) return;
        wasForeground = isNowForeground;
        listener(isNowForeground);
      });
      return () => subscription.remove();
    },
  };
}
