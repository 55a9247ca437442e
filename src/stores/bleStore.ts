import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RadioState, ScanFailure } from '../adapters/ble/types';
import type { DeviceRate } from '../domain/ble';

/** `clipCounter`: the device is connected, and sends no running timecode. */
export type DeviceStatus = 'connecting' | 'pairing' | 'locked' | 'lost' | 'clipCounter';

export interface DeviceState {
  status: DeviceStatus;
  rate: DeviceRate | null;
  /** Null for a device without a drop-frame flag. */
  isDropFrame: boolean | null;
  batteryPercent: number | null;
  isCharging: boolean;
}

export interface NearbyDevice {
  deviceId: string;
  name: string | null;
  /** Null for an unsupported device. */
  profileId: string | null;
  rssi: number | null;
  isInRange: boolean;
}

export interface DiscoveryState {
  /** Supported devices, then named unsupported ones, each in the order found. No row is removed. */
  nearbyDevices: NearbyDevice[];
  hasSearchTimedOut: boolean;
}

export interface BleState extends DiscoveryState {
  /** Null until Bluetooth is first used, and while the permission prompt is open. */
  radioState: RadioState | null;
  scanFailure: ScanFailure | null;
  /** The devices that the cameras of the active session follow. */
  devicesById: Record<string, DeviceState>;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  status: 'connecting',
  rate: null,
  isDropFrame: null,
  batteryPercent: null,
  isCharging: false,
};

export const INITIAL_DISCOVERY_STATE: DiscoveryState = { nearbyDevices: [], hasSearchTimedOut: false };

export function createBleStore(): StoreApi<BleState> {
  return createStore<BleState>(() => ({
    ...INITIAL_DISCOVERY_STATE,
    radioState: null,
    scanFailure: null,
    devicesById: {},
  }));
}
