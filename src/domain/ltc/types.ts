import type { FrameRate, TimecodeFields } from '../timecode';

/** LTC stops at 30 fps. Faster cameras send one value per pair of frames. */
export type LtcRate = Exclude<FrameRate, '50' | '59.94DF' | '60'>;

/** One decoded frame. Both times are those of the sample at which bit 0 starts. */
export interface LtcFrame extends TimecodeFields {
  isDropFrame: boolean;
  /** The capture time, on the continuous clock. */
  continuousMs: number;
  /** The sample index divided by the sample rate. It has no timestamp jitter, so it measures the rate. */
  streamPositionMs: number;
}
