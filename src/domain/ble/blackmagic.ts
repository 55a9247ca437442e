import { getFrameRateSpec, type FrameRate } from '../timecode';
import { createDataView, decodeBcd } from './bytes';
import { convertLabelToPosition, createDeviceRate } from './deviceRate';
import type { ConnectedProfile, DeviceRate, DeviceReading } from './types';

const TIMECODE_UUID = '6d8f2110-86f1-41bf-9afb-451d87e976c8';
const INCOMING_CAMERA_CONTROL_UUID = 'b864e140-76a0-416a-bf30-5876504537d9';
/** Only ever read: writing 0x00 to it powers the camera off. */
const CAMERA_STATUS_UUID = '7fe8691d-95dc-4fc5-8abd-ca74339b51b9';

/** Destination, length, command, reserved, category, parameter, data type, operation. */
const HEADER_LENGTH = 8;

// A message id is the category in the high byte and the parameter in the low byte.
const RECORDING_FORMAT_ID = 0x0109;
const BATTERY_ID = 0x0900;
const TIMECODE_ID = 0x0904;

/** Frames, seconds, minutes and hours in BCD. Bit 7 of the hours byte is drop-frame. */
function decodeTimecode(data: DataView, frameRate: FrameRate, deviceRate: DeviceRate | null): DeviceReading {
  if (data.byteLength < 4) return {};
  const frames = decodeBcd(data.getUint8(0));
  const seconds = decodeBcd(data.getUint8(1));
  const minutes = decodeBcd(data.getUint8(2));
  const hours = decodeBcd(data.getUint8(3) & 0x3f);
  if (frames === null || seconds === null || minutes === null || hours === null) return {};
  const { nominalRate } = deviceRate ?? getFrameRateSpec(frameRate);
  const positionFrames = convertLabelToPosition({ hours, minutes, seconds, frames }, nominalRate, frameRate);
  return positionFrames === null ? {} : { positionFrames, isDropFrame: (data.getUint8(3) & 0x80) !== 0 };
}

/** Five little-endian int16: file rate, sensor rate, width, height, flags. Flag 0x01 is 1000/1001. */
function decodeRecordingFormat(data: DataView): DeviceReading {
  if (data.byteLength < 10) return {};
  const rate = createDeviceRate(data.getInt16(0, true), (data.getInt16(8, true) & 0x01) !== 0);
  return rate === null ? {} : { rate };
}

/** Three little-endian int16: millivolts, percent, flags. The meaning of the flags is not published. */
function decodeBattery(data: DataView): DeviceReading {
  if (data.byteLength < 6) return {};
  const percent = data.getInt16(2, true);
  return percent >= 0 && percent <= 100 ? { battery: { percent, isCharging: false } } : {};
}

function decodeNotification(
  bytes: Uint8Array,
  frameRate: FrameRate,
  deviceRate: DeviceRate | null,
): DeviceReading {
  if (bytes.length < HEADER_LENGTH) return {};
  const data = createDataView(bytes.subarray(HEADER_LENGTH));
  switch (createDataView(bytes).getUint16(4)) {
    case TIMECODE_ID:
      return decodeTimecode(data, frameRate, deviceRate);
    case RECORDING_FORMAT_ID:
      return decodeRecordingFormat(data);
    case BATTERY_ID:
      return decodeBattery(data);
    default:
      return {};
  }
}

export const BLACKMAGIC_PROFILE: ConnectedProfile = {
  id: 'blackmagic',
  displayName: 'Blackmagic',
  transport: 'connection',
  serviceUuid: '291d567a-6d75-11e6-8b77-86f30ca893d3',
  bondingCharacteristicUuid: CAMERA_STATUS_UUID,
  monitoredCharacteristicUuids: [INCOMING_CAMERA_CONTROL_UUID, TIMECODE_UUID],
  // Timecode notifies about every 80 ms.
  lossTimeoutMs: 3000,
  hasClipCounter: true,
  decodeNotification,
};
