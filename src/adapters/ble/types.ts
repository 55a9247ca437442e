import type { AdvertisementData } from '../../domain/ble/types';

/** `unsupported`: the phone has no Bluetooth Low Energy radio. */
export type RadioState = 'on' | 'off' | 'denied' | 'unsupported';

/** `locationOff`: Android 11 and earlier scan only while location services are on. */
export type ScanFailure = 'locationOff' | 'failed';

export interface Advertisement extends AdvertisementData {
  deviceId: string;
  name: string | null;
  /** Signal strength in dBm. */
  rssi: number | null;
  /** `Clock.getContinuousMs()` on arrival. */
  receivedContinuousMs: number;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. */
  onFailure(failure: ScanFailure): void;
}

export interface ConnectionRequest {
  deviceId: string;
  serviceUuid: string;
  /** Read once after connecting, which makes the system start bonding. */
  bondingCharacteristicUuid: string;
  monitoredCharacteristicUuids: string[];
  /** Limits the time until `onConnect`. */
  timeoutMs: number;
}

export interface ConnectionListener {
  /** The link is up. Bonding may still be pending. */
  onConnect(): void;
  onNotification(bytes: Uint8Array, receivedContinuousMs: number): void;
  /** The attempt failed or the link dropped. It is the last call. */
  onDisconnect(): void;
}

/** Any call can show the iOS permission prompt. Listeners are always called asynchronously. */
export interface Ble {
  /** Shows Android's permission prompt if needed. A state listener added afterwards gets the result. */
  requestPermission(): Promise<void>;
  /** Calls `listener` with the current state and on each change. Returns a function that removes it. */
  addRadioStateListener(listener: (state: RadioState) => void): () => void;
  /** Starts the only scan, unfiltered and with duplicates. Returns a function that stops it. */
  startScan(listener: ScanListener): () => void;
  /** Returns a function that cancels the attempt or closes the connection, without `onDisconnect`. */
  openConnection(request: ConnectionRequest, listener: ConnectionListener): () => void;
}
