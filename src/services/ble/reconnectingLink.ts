import type { Ble, ConnectionListener } from '../../adapters/ble/types';
import type { ConnectedProfile } from '../../domain/ble';
import { RETRY_INTERVAL_MS } from './scanner';

/** Shorter than the retry interval, so that an attempt has ended when the next one starts. */
const CONNECT_TIMEOUT_MS = 4500;

export interface ReconnectingLink {
  /** Closes the current connection, if any, and connects now. */
  openLink(): void;
  /** Closes the connection and connects again after the retry interval. */
  scheduleReconnect(): void;
  closeLink(): void;
}

/** A connection that is attempted every 5 s while it is down. It connects by id, and needs no scan. */
export function createReconnectingLink(
  ble: Ble,
  deviceId: string,
  profile: ConnectedProfile,
  listener: ConnectionListener,
): ReconnectingLink {
  const { serviceUuid, bondingCharacteristicUuid, monitoredCharacteristicUuids } = profile;
  const request = {
    deviceId,
    serviceUuid,
    bondingCharacteristicUuid,
    monitoredCharacteristicUuids,
    timeoutMs: CONNECT_TIMEOUT_MS,
  };
  let closeConnection: (() => void) | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function closeLink(): void {
    clearTimeout(retryTimer);
    closeConnection?.();
    closeConnection = null;
  }

  function scheduleReconnect(): void {
    closeLink();
    retryTimer = setTimeout(openLink, RETRY_INTERVAL_MS);
  }

  function openLink(): void {
    scheduleReconnect();
    let hasConnected = false;
    closeConnection = ble.openConnection(request, {
      onConnect() {
        hasConnected = true;
        clearTimeout(retryTimer);
        listener.onConnect();
      },
      onNotification: listener.onNotification,
      onDisconnect() {
        if (hasConnected) scheduleReconnect();
        listener.onDisconnect();
      },
    });
  }

  return { openLink, scheduleReconnect, closeLink };
}
