import { convertFramesToMs, type FrameRate } from '../timecode';
import type { LtcRate } from './types';

/** 24 and 25 fps are 4% apart, so no period is within this ratio of two rates. */
const PERIOD_TOLERANCE_RATIO = 0.015;
/** Midway between an integer rate's period and that of its 1000/1001 variant. */
const FRACTIONAL_RATE_THRESHOLD = 1.0005;

const INTEGER_RATES = ['24', '25', '30'] as const;
const FRACTIONAL_RATES: Partial<Record<LtcRate, LtcRate>> = { '24': '23.976', '30': '29.97NDF' };

/**
 * Returns the rate that decides how labels count, from the period of one frame. One period is too imprecise
 * to tell 23.976 from 24, or 29.97NDF from 30: those read as the integer rate.
 */
export function findLabelRate(periodMs: number, isDropFrame: boolean): LtcRate | null {
  const integerRate = INTEGER_RATES.find(
    (rate) => Math.abs(periodMs / convertFramesToMs(1, rate) - 1) < PERIOD_TOLERANCE_RATIO,
  );
  return integerRate === '30' && isDropFrame ? '29.97DF' : (integerRate ?? null);
}

/** Returns the exact rate of a signal that took `durationMs` for `frameCount` frames. */
export function measureRate(labelRate: LtcRate, frameCount: number, durationMs: number): LtcRate {
  const isFractional = durationMs / convertFramesToMs(frameCount, labelRate) > FRACTIONAL_RATE_THRESHOLD;
  return isFractional ? (FRACTIONAL_RATES[labelRate] ?? labelRate) : labelRate;
}

/** Returns the LTC rate that a camera at `sessionRate` sends. */
export function getExpectedLtcRate(sessionRate: FrameRate): LtcRate {
  switch (sessionRate) {
    case '50':
      return '25';
    case '59.94DF':
      return '29.97DF';
    case '60':
      return '30';
    default:
      return sessionRate;
  }
}
