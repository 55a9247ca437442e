export const FRAME_RATES = [
  '23.976',
  '24',
  '25',
  '29.97DF',
  '29.97NDF',
  '30',
  '50',
  '59.94DF',
  '60',
] as const;

export type FrameRate = (typeof FRAME_RATES)[number];

export interface FrameRateSpec {
  /** The exact rate is `numerator / denominator` frames per second. The clock uses it. */
  numerator: number;
  denominator: number;
  /** Frame labels per timecode second. Formatting and validation use it. */
  nominalRate: number;
  /** Labels skipped at the start of each minute, except every tenth minute. */
  droppedLabelsPerMinute: number;
  framesPerDay: number;
}

// prettier-ignore
export const FRAME_RATE_SPECS: Record<FrameRate, FrameRateSpec> = {
  '23.976':   { numerator: 24000, denominator: 1001, nominalRate: 24, droppedLabelsPerMinute: 0, framesPerDay: 2_073_600 },
  '24':       { numerator: 24,    denominator: 1,    nominalRate: 24, droppedLabelsPerMinute: 0, framesPerDay: 2_073_600 },
  '25':       { numerator: 25,    denominator: 1,    nominalRate: 25, droppedLabelsPerMinute: 0, framesPerDay: 2_160_000 },
  '29.97DF':  { numerator: 30000, denominator: 1001, nominalRate: 30, droppedLabelsPerMinute: 2, framesPerDay: 2_589_408 },
  '29.97NDF': { numerator: 30000, denominator: 1001, nominalRate: 30, droppedLabelsPerMinute: 0, framesPerDay: 2_592_000 },
  '30':       { numerator: 30,    denominator: 1,    nominalRate: 30, droppedLabelsPerMinute: 0, framesPerDay: 2_592_000 },
  '50':       { numerator: 50,    denominator: 1,    nominalRate: 50, droppedLabelsPerMinute: 0, framesPerDay: 4_320_000 },
  '59.94DF':  { numerator: 60000, denominator: 1001, nominalRate: 60, droppedLabelsPerMinute: 4, framesPerDay: 5_178_816 },
  '60':       { numerator: 60,    denominator: 1,    nominalRate: 60, droppedLabelsPerMinute: 0, framesPerDay: 5_184_000 },
};

export function getFrameRateSpec(frameRate: FrameRate): FrameRateSpec {
  return FRAME_RATE_SPECS[frameRate];
}

export function isDropFrame(frameRate: FrameRate): boolean {
  return FRAME_RATE_SPECS[frameRate].droppedLabelsPerMinute > 0;
}
