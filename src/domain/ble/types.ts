import type { FrameRate } from '../timecode';

/** The payload of one advertising packet. UUIDs are lowercase and 128 bits long. */
export interface AdvertisementData {
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
  /** Starts with the little-endian company id. */
  manufacturerData: Uint8Array | null;
}

export interface DeviceRate {
  /** Frame labels per timecode second. */
  nominalRate: number;
  /** Whether the exact rate is `nominalRate * 1000 / 1001`. */
  isFractional: boolean;
}

export interface Battery {
  percent: number;
  isCharging: boolean;
}

/** The values in one packet. A malformed or unknown packet has none. */
export interface DeviceReading {
  /** Fractional frames since midnight, at the session's rate. */
  positionFrames?: number;
  rate?: DeviceRate;
  isDropFrame?: boolean;
  battery?: Battery;
}

/** A position and the monotonic time at which its packet arrived. */
export interface TimecodeSample {
  positionFrames: number;
  receivedMs: number;
}

interface BaseProfile {
  /** Stored with a camera's input, so it never changes. */
  id: string;
  /** A brand name, which is the same in every language. */
  displayName: string;
  /** A device that advertises this service, or data for it, has this profile. */
  serviceUuid: string;
  /** The signal is lost after this time without a usable timecode. */
  lossTimeoutMs: number;
  /** Whether the device can send its clip counter in place of timecode. */
  hasClipCounter: boolean;
}

/** Timecode arrives in advertisements, without a connection. */
export interface AdvertisedProfile extends BaseProfile {
  transport: 'advertisement';
  decodeAdvertisement(advertisement: AdvertisementData, frameRate: FrameRate): DeviceReading;
}

/** Timecode arrives in notifications, on a bonded connection. */
export interface ConnectedProfile extends BaseProfile {
  transport: 'connection';
  /** An encrypted characteristic. Reading it makes the system start bonding. */
  bondingCharacteristicUuid: string;
  monitoredCharacteristicUuids: string[];
  /** `deviceRate` is the last rate that the device reported, or null before the first report. */
  decodeNotification(bytes: Uint8Array, frameRate: FrameRate, deviceRate: DeviceRate | null): DeviceReading;
}

export type BleProfile = AdvertisedProfile | ConnectedProfile;
