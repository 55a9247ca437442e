import {
  convertFramesToFields,
  convertFramesToMs,
  getFrameRateSpec,
  isDropFrame,
  type FrameRate,
} from '../../src/domain/timecode';

function splitInt16LittleEndian(value: number): number[] {
  return [value & 0xff, value >> 8];
}

function encodeBcd(value: number): number {
  return Math.floor(value / 10) * 16 + (value % 10);
}

function isFractional(frameRate: FrameRate): boolean {
  return getFrameRateSpec(frameRate).denominator === 1001;
}

/** Record 0x22 of the 0xFDAC service data. `positionFrames` may be fractional. */
export function encodeTentacleTimecode(positionFrames: number, frameRate: FrameRate): Uint8Array {
  const { hours, minutes, seconds, frames } = convertFramesToFields(positionFrames, frameRate);
  const rateByte = getFrameRateSpec(frameRate).nominalRate | (isFractional(frameRate) ? 0x40 : 0);
  const subFrameUs = Math.floor(convertFramesToMs(positionFrames % 1, frameRate) * 1000);
  return Uint8Array.of(
    0x22,
    0x05,
    rateByte,
    hours,
    minutes,
    seconds,
    frames,
    subFrameUs >> 8,
    subFrameUs & 0xff,
  );
}

export function encodeTentacleManufacturerData(batteryPercent: number, isCharging: boolean): Uint8Array {
  const batteryByte = batteryPercent | (isCharging ? 0x80 : 0);
  return Uint8Array.of(...splitInt16LittleEndian(0x043f), 0x02, 0x00, batteryByte, 0x00, 0x00);
}

function encodeBlackmagicMessage(
  category: number,
  parameter: number,
  dataType: number,
  data: number[],
): Uint8Array {
  return Uint8Array.of(0xff, 4 + data.length, 0x00, 0x00, category, parameter, dataType, 0x00, ...data);
}

export function encodeBlackmagicTimecode(positionFrames: number, frameRate: FrameRate): Uint8Array {
  const { hours, minutes, seconds, frames } = convertFramesToFields(positionFrames, frameRate);
  const hoursByte = encodeBcd(hours) | (isDropFrame(frameRate) ? 0x80 : 0);
  return encodeBlackmagicMessage(9, 4, 0x03, [...[frames, seconds, minutes].map(encodeBcd), hoursByte]);
}

export function encodeBlackmagicRecordingFormat(frameRate: FrameRate): Uint8Array {
  const { nominalRate } = getFrameRateSpec(frameRate);
  const values = [nominalRate, nominalRate, 3840, 2160, isFractional(frameRate) ? 0x01 : 0];
  return encodeBlackmagicMessage(1, 9, 0x02, values.flatMap(splitInt16LittleEndian));
}

export function encodeBlackmagicBattery(batteryPercent: number): Uint8Array {
  return encodeBlackmagicMessage(9, 0, 0x02, [7600, batteryPercent, 0].flatMap(splitInt16LittleEndian));
}
