import { scaleLabel } from '../sync/signalPosition';
import {
  convertFieldsToFrames,
  getFrameRateSpec,
  isDropFrame,
  isValidLabel,
  type FrameRate,
  type TimecodeFields,
} from '../timecode';
import type { DeviceRate } from './types';

const NOMINAL_RATES = [24, 25, 30, 48, 50, 60];
/** Generators count at half the picture rate from this nominal rate up. */
const MIN_HALVED_NOMINAL_RATE = 50;

/** Returns null when no timecode counts `nominalRate` labels per second. */
export function createDeviceRate(nominalRate: number, isFractional: boolean): DeviceRate | null {
  return NOMINAL_RATES.includes(nominalRate) ? { nominalRate, isFractional } : null;
}

/** Converts a label counted at `deviceNominalRate` to fractional frames, or to null when it is invalid. */
export function convertLabelToPosition(
  fields: TimecodeFields,
  deviceNominalRate: number,
  frameRate: FrameRate,
): number | null {
  const label = scaleLabel(fields, deviceNominalRate, frameRate);
  if (!isValidLabel({ ...label, frames: Math.floor(label.frames) }, frameRate)) return null;
  return convertFieldsToFrames(label, frameRate);
}

/** `isDeviceDropFrame` is null for a device that has no drop-frame flag. */
export function isRateMismatch(
  rate: DeviceRate,
  isDeviceDropFrame: boolean | null,
  frameRate: FrameRate,
): boolean {
  const { nominalRate, denominator } = getFrameRateSpec(frameRate);
  const isHalfRate = nominalRate >= MIN_HALVED_NOMINAL_RATE && rate.nominalRate * 2 === nominalRate;
  return (
    (rate.nominalRate !== nominalRate && !isHalfRate) ||
    rate.isFractional !== (denominator === 1001) ||
    (isDeviceDropFrame !== null && isDeviceDropFrame !== isDropFrame(frameRate))
  );
}

/** Returns `25 fps`, `23.976 fps` or `29.97 DF`, and `29.97 fps` without a drop-frame flag. */
export function formatDeviceRate(rate: DeviceRate, isDeviceDropFrame: boolean | null): string {
  if (!rate.isFractional) return `${rate.nominalRate} fps`;
  const exactRate = Number(((rate.nominalRate * 1000) / 1001).toFixed(3));
  const canDropFrames = rate.nominalRate % 30 === 0;
  if (!canDropFrames || isDeviceDropFrame === null) return `${exactRate} fps`;
  return `${exactRate} ${isDeviceDropFrame ? 'DF' : 'NDF'}`;
}
