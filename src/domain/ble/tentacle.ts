import { getFrameRateSpec, type FrameRate } from '../timecode';
import { createDataView } from './bytes';
import { convertLabelToPosition, createDeviceRate } from './deviceRate';
import type { AdvertisedProfile, AdvertisementData, Battery, DeviceRate, DeviceReading } from './types';

const SERVICE_UUID = '0000fdac-0000-1000-8000-00805f9b34fb';
const COMPANY_ID = 0x043f;

const LABEL_RECORD_TYPE = 0x22;
const COUNTER_RECORD_TYPE = 0x32;
const SHORT_LABEL_RECORD_LENGTH = 7;
const FULL_LABEL_RECORD_LENGTH = 9;
const COUNTER_RECORD_LENGTH = 8;

function convertMicrosecondsToFrames(durationUs: number, frameRate: FrameRate): number {
  const { numerator, denominator } = getFrameRateSpec(frameRate);
  return (durationUs * numerator) / (denominator * 1_000_000);
}

/** Bytes 3 to 6: hours, minutes, seconds and frames in binary. Bytes 7 and 8: microseconds, optional. */
function decodeLabelRecord(view: DataView, rate: DeviceRate, frameRate: FrameRate): number | null {
  const hasMicroseconds = view.byteLength >= FULL_LABEL_RECORD_LENGTH;
  if (!hasMicroseconds && view.byteLength !== SHORT_LABEL_RECORD_LENGTH) return null;
  const fields = {
    hours: view.getUint8(3),
    minutes: view.getUint8(4),
    seconds: view.getUint8(5),
    frames: view.getUint8(6),
  };
  const labelFrames = convertLabelToPosition(fields, rate.nominalRate, frameRate);
  if (labelFrames === null) return null;
  // The microseconds can exceed one frame, and so cross midnight.
  const subFrames = hasMicroseconds ? convertMicrosecondsToFrames(view.getUint16(7), frameRate) : 0;
  return (labelFrames + subFrames) % getFrameRateSpec(frameRate).framesPerDay;
}

/** Bytes 3 to 7: microseconds since midnight, 40-bit big-endian. */
function decodeCounterRecord(view: DataView, frameRate: FrameRate): number | null {
  if (view.byteLength < COUNTER_RECORD_LENGTH) return null;
  const elapsedUs = view.getUint8(3) * 2 ** 32 + view.getUint32(4);
  const positionFrames = convertMicrosecondsToFrames(elapsedUs, frameRate);
  return positionFrames < getFrameRateSpec(frameRate).framesPerDay ? positionFrames : null;
}

/** Byte 0: record type. Byte 1: flags, not validated. Byte 2: nominal rate in bits 0 to 5, 1000/1001 in bit 6. */
function decodeRecord(bytes: Uint8Array, frameRate: FrameRate): DeviceReading {
  const [recordType, , rateByte = 0] = bytes;
  if (recordType !== LABEL_RECORD_TYPE && recordType !== COUNTER_RECORD_TYPE) return {};
  const rate = createDeviceRate(rateByte & 0x3f, (rateByte & 0x40) !== 0);
  if (rate === null) return {};
  const view = createDataView(bytes);
  const positionFrames =
    recordType === LABEL_RECORD_TYPE
      ? decodeLabelRecord(view, rate, frameRate)
      : decodeCounterRecord(view, frameRate);
  return positionFrames === null ? {} : { positionFrames, rate };
}

/** Returns the position in fractional frames at `frameRate`, or null when `bytes` has no valid timecode. */
export function decodeTentacleServiceData(bytes: Uint8Array, frameRate: FrameRate): number | null {
  return decodeRecord(bytes, frameRate).positionFrames ?? null;
}

/** Bytes 0 and 1: company id. Byte 4: percentage in bits 0 to 6, charging in bit 7. */
function decodeBattery(manufacturerData: Uint8Array | null): Battery | undefined {
  if (manufacturerData === null || manufacturerData.length < 5) return undefined;
  const view = createDataView(manufacturerData);
  const percent = view.getUint8(4) & 0x7f;
  if (view.getUint16(0, true) !== COMPANY_ID || percent > 100) return undefined;
  return { percent, isCharging: (view.getUint8(4) & 0x80) !== 0 };
}

function decodeAdvertisement(advertisement: AdvertisementData, frameRate: FrameRate): DeviceReading {
  const record = advertisement.serviceData[SERVICE_UUID];
  return {
    ...(record && decodeRecord(record, frameRate)),
    battery: decodeBattery(advertisement.manufacturerData),
  };
}

/** Sync E and Track E. They drop a connection after about 7 s, so the app only listens. */
export const TENTACLE_PROFILE: AdvertisedProfile = {
  id: 'tentacle',
  displayName: 'Tentacle Sync',
  transport: 'advertisement',
  serviceUuid: SERVICE_UUID,
  // The median gap between received packets is 3 s at -74 dBm.
  lossTimeoutMs: 15_000,
  hasClipCounter: false,
  decodeAdvertisement,
};
