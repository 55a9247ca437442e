import { BLACKMAGIC_PROFILE } from '../../src/domain/ble/blackmagic';
import { TENTACLE_PROFILE } from '../../src/domain/ble/tentacle';
import type { AdvertisementData } from '../../src/domain/ble';
import {
  convertFieldsToFrames,
  convertFramesToMs,
  parseFields,
  type FrameRate,
} from '../../src/domain/timecode';
import {
  encodeBlackmagicBattery,
  encodeBlackmagicRecordingFormat,
  encodeBlackmagicTimecode,
  encodeTentacleManufacturerData,
  encodeTentacleTimecode,
} from './packets';

export type FakeDeviceId = 'tentacle-1' | 'tentacle-2' | 'blackmagic-1' | 'headphones-1';

export interface FakeDeviceSettings {
  isPoweredOn: boolean;
  frameRate: FrameRate;
  batteryPercent: number;
  /** Whether packets are cut short inside their timecode. */
  isMalformed: boolean;
  /** Added to the jitter of every packet. */
  extraDelayMs: number;
  /** Camera only. Without a bond it accepts a connection and sends nothing. */
  isBonded: boolean;
  /** Camera only. `running` counts from zero, from the moment that it is set. */
  clipCounter: 'off' | 'stopped' | 'running';
}

export interface FakeDevice extends FakeDeviceSettings {
  id: FakeDeviceId;
  kind: 'tentacle' | 'blackmagic' | 'unsupported';
  name: string;
  rssi: number;
  /** The device showed `startTimecode` at the continuous time `startMs`. */
  startTimecode: string;
  startMs: number;
  clipStartMs: number;
}

const STOPPED_CLIP_LENGTH_FRAMES = 1000;

export function createFakeDevices(startMs: number): Record<FakeDeviceId, FakeDevice> {
  const defaults = {
    isPoweredOn: true,
    frameRate: '25',
    batteryPercent: 82,
    isMalformed: false,
    extraDelayMs: 0,
    isBonded: true,
    clipCounter: 'off',
    startMs,
    clipStartMs: startMs,
  } as const;
  // prettier-ignore
  return {
    'tentacle-1':   { ...defaults, id: 'tentacle-1',   kind: 'tentacle',    name: 'A cam',      rssi: -52, startTimecode: '14:32:00:00' },
    'tentacle-2':   { ...defaults, id: 'tentacle-2',   kind: 'tentacle',    name: 'Sound bag',  rssi: -61, startTimecode: '09:15:00:00' },
    'blackmagic-1': { ...defaults, id: 'blackmagic-1', kind: 'blackmagic',  name: 'B cam',      rssi: -74, startTimecode: '11:00:00:00' },
    'headphones-1': { ...defaults, id: 'headphones-1', kind: 'unsupported', name: 'Headphones', rssi: -80, startTimecode: '00:00:00:00' },
  };
}

/** Returns the device's true timecode in fractional frames. */
export function getPositionFrames(device: FakeDevice, nowMs: number): number {
  const elapsedFrames = (nowMs - device.startMs) / convertFramesToMs(1, device.frameRate);
  return convertFieldsToFrames(parseFields(device.startTimecode), device.frameRate) + elapsedFrames;
}

function getDisplayedFrames(device: FakeDevice, nowMs: number): number {
  switch (device.clipCounter) {
    case 'off':
      return getPositionFrames(device, nowMs);
    case 'stopped':
      return STOPPED_CLIP_LENGTH_FRAMES;
    case 'running':
      return (nowMs - device.clipStartMs) / convertFramesToMs(1, device.frameRate);
  }
}

function truncateIfMalformed(device: FakeDevice, bytes: Uint8Array): Uint8Array {
  return device.isMalformed ? bytes.subarray(0, -3) : bytes;
}

export function createAdvertisementData(device: FakeDevice, nowMs: number): AdvertisementData {
  if (device.kind !== 'tentacle') {
    const serviceUuids = device.kind === 'blackmagic' ? [BLACKMAGIC_PROFILE.serviceUuid] : [];
    return { serviceUuids, serviceData: {}, manufacturerData: null };
  }
  const record = encodeTentacleTimecode(getPositionFrames(device, nowMs), device.frameRate);
  return {
    serviceUuids: [],
    serviceData: { [TENTACLE_PROFILE.serviceUuid]: truncateIfMalformed(device, record) },
    manufacturerData: encodeTentacleManufacturerData(device.batteryPercent, false),
  };
}

export function createControlNotifications(device: FakeDevice): Uint8Array[] {
  return [encodeBlackmagicRecordingFormat(device.frameRate), encodeBlackmagicBattery(device.batteryPercent)];
}

export function createTimecodeNotification(device: FakeDevice, nowMs: number): Uint8Array {
  return truncateIfMalformed(
    device,
    encodeBlackmagicTimecode(getDisplayedFrames(device, nowMs), device.frameRate),
  );
}
