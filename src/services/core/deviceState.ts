import { getRecordingSession } from '../../stores';
import type { BackgroundService, ServiceContext } from './serviceContext';

/** Keeps the screen awake while recording, and stores the clock anchor at launch and in the background. */
export function createDeviceStateService({ adapters, stores, commit }: ServiceContext): BackgroundService {
  let removeListeners: (() => void)[] = [];
  let isKeptAwake = false;

  function updateKeepAwake(): void {
    const shouldKeepAwake = getRecordingSession(stores.session.getState()) !== null;
    if (shouldKeepAwake !== isKeptAwake) adapters.keepAwake.setKeepAwake(shouldKeepAwake);
    isKeptAwake = shouldKeepAwake;
  }

  function saveClockAnchor(): void {
    // Every commit stores the anchor. If this one fails, the stored anchor is older and still valid.
    commit(async () => undefined).catch(() => undefined);
  }

  return {
    start() {
      updateKeepAwake();
      saveClockAnchor();
      removeListeners = [
        stores.session.subscribe(updateKeepAwake),
        adapters.lifecycle.addForegroundListener((isForeground) => {
          if (!isForeground) saveClockAnchor();
        }),
      ];
    },
    stop() {
      for (const removeListener of removeListeners) removeListener();
    },
  };
}
