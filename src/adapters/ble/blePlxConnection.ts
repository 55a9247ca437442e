import { toByteArray } from 'base64-js';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { Clock } from '../clock/types';
import type { ConnectionListener, ConnectionRequest } from './types';

/** Implements `Ble.openConnection`. It reads and subscribes, and never writes to the device. */
export function openBlePlxConnection(
  manager: BleManager,
  request: ConnectionRequest,
  listener: ConnectionListener,
  clock: Clock,
): () => void {
  const { deviceId, serviceUuid } = request;
  const subscriptions: Subscription[] = [];
  let isClosed = false;

  function closeConnection(): void {
    if (isClosed) return;
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    // It rejects when the link is already down, which is the requested state.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  function handleDisconnect(): void {
    if (isClosed) return;
    closeConnection();
    listener.onDisconnect();
  }

  function monitorCharacteristic(characteristicUuid: string): Subscription {
    return manager.monitorCharacteristicForDevice(
      deviceId,
      serviceUuid,
      characteristicUuid,
      (error, result) => {
        if (error) handleDisconnect();
        else if (result?.value) listener.onNotification(toByteArray(result.value), clock.getContinuousMs());
      },
    );
  }

  async function connectAndSubscribe(): Promise<void> {
    await manager.connectToDevice(deviceId, { timeout: request.timeoutMs });
    if (isClosed) return;
    subscriptions.push(manager.onDeviceDisconnected(deviceId, handleDisconnect));
    listener.onConnect();
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (isClosed) return;
    // The read can fail while the system's PIN dialog is still open. Disconnecting would dismiss it.
    await manager
      .readCharacteristicForDevice(deviceId, serviceUuid, request.bondingCharacteristicUuid)
      .catch(() => undefined);
    if (isClosed) return;
    subscriptions.push(...request.monitoredCharacteristicUuids.map(monitorCharacteristic));
  }

  connectAndSubscribe().catch(handleDisconnect);
  return closeConnection;
}
