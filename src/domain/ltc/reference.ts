import { convertPositionToReference, scaleLabel } from '../sync/signalPosition';
import type { ClockReference } from '../sync/types';
import { convertFieldsToFrames, getFrameRateSpec, type FrameRate, type TimecodeFields } from '../timecode';
import type { LtcRate } from './types';

/** Returns the session clock's reference for an LTC value that starts at `startMonotonicMs`. */
export function createLtcReference(
  fields: TimecodeFields,
  startMonotonicMs: number,
  ltcRate: LtcRate,
  sessionRate: FrameRate,
): ClockReference {
  const label = scaleLabel(fields, getFrameRateSpec(ltcRate).nominalRate, sessionRate);
  return convertPositionToReference(convertFieldsToFrames(label, sessionRate), startMonotonicMs, sessionRate);
}
