import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './types';

const KEEP_AWAKE_TAG = 'recording';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    setKeepAwake(isEnabled) {
      const request = isEnabled
        ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
        : deactivateKeepAwake(KEEP_AWAKE_TAG);
      // Android rejects while the app has no activity.
      request.catch(console.warn);
    },
  };
}
