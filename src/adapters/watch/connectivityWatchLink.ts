import type * as WatchConnectivity from 'react-native-watch-connectivity';

import type { WatchLink, WatchStatus } from './types';

export type WatchConnectivityLibrary = Pick<
  typeof WatchConnectivity,
  | 'getIsPaired'
  | 'getIsWatchAppInstalled'
  | 'getReachability'
  | 'sendMessage'
  | 'updateApplicationContext'
  | 'watchEvents'
>;

/** The system reports an unanswered message only after minutes. */
export const REPLY_TIMEOUT_MS = 3000;

/** Payloads are `{ text }`: a property list cannot hold null, and the library overwrites a key named `id`. */
function readText(payload: Record<string, unknown>): string {
  return typeof payload.text === 'string' ? payload.text : '';
}

export function createConnectivityWatchLink(library: WatchConnectivityLibrary): WatchLink {
  async function getStatus(): Promise<WatchStatus> {
    const [isPaired, isInstalled, isReachable] = await Promise.all([
      library.getIsPaired(),
      library.getIsWatchAppInstalled(),
      library.getReachability(),
    ]);
    if (!isPaired) return 'notPaired';
    if (!isInstalled) return 'appNotInstalled';
    return isReachable ? 'connected' : 'unreachable';
  }

  return {
    addListener(listener) {
      const reportStatus = (): void => void getStatus().then(listener.onStatus);
      const removers = [
        // The library replays early events when the first listener is added, so this one comes first.
        library.watchEvents.addListener('message', (payload) => {
          // The library has no event for a completed activation, before which its getters return false.
          reportStatus();
          listener.onMessage(readText(payload));
        }),
        library.watchEvents.addListener('paired', reportStatus),
        library.watchEvents.addListener('installed', reportStatus),
        library.watchEvents.addListener('reachability', reportStatus),
      ];
      reportStatus();
      return () => removers.forEach((removeListener) => removeListener());
    },

    sendMessage(text) {
      return new Promise((resolve) => {
        const timeoutId = setTimeout(() => resolve(null), REPLY_TIMEOUT_MS);
        function settleReply(reply: string | null): void {
          clearTimeout(timeoutId);
          resolve(reply);
        }
        library.sendMessage(
          { text },
          (payload) => settleReply(readText(payload)),
          () => settleReply(null),
        );
      });
    },

    updateContext: (text) => library.updateApplicationContext({ text }),
  };
}
