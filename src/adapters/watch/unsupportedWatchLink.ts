import type { WatchLink } from './types';

/** The link of a device that cannot pair with an Apple Watch. */
export function createUnsupportedWatchLink(): WatchLink {
  return {
    addListener(listener) {
      listener.onStatus('unsupported');
      return () => {};
    },
    sendMessage: async () => null,
    updateContext() {},
  };
}
