import { getFrameRateSpec, type FrameRate } from '../../src/domain/timecode';

/** Every time in the model is true time: it ignores sleep, reboots and the device's clock settings. */
export interface ModelClock {
  /** The frame `refFrames` starts at `refMs`. */
  refFrames: number;
  refMs: number;
  /** How far the app's reference may be from `refMs`. */
  uncertaintyMs: number;
}

export type SignalKind = 'ltc' | 'ble';

export interface ModelSource {
  kind: 'timeOfDay' | 'timeOfDayOffset' | 'typed' | SignalKind;
  clock: ModelClock;
  offsetFrames: number;
  calibrationIndex: number;
  validFromMs: number;
  /** False for a lock on a full disk, which a kill loses. */
  isStored: boolean;
  /** The source whose clock this source's markers read after a correction. */
  correctedTo: ModelSource | null;
}

export interface ExpectedFrames {
  /** Not wrapped at 24 h. */
  frames: number;
  toleranceFrames: number;
}

export function getExactFrames(durationMs: number, frameRate: FrameRate): number {
  const { numerator, denominator } = getFrameRateSpec(frameRate);
  return (durationMs * numerator) / (denominator * 1000);
}

/** Returns the distance between two frame counts, the shorter way round 24 h. */
export function getFrameDistance(firstFrames: number, secondFrames: number, frameRate: FrameRate): number {
  const { framesPerDay } = getFrameRateSpec(frameRate);
  const remainder = Math.abs(firstFrames - secondFrames) % framesPerDay;
  return Math.min(remainder, framesPerDay - remainder);
}

export function getClockDistance(first: ModelClock, second: ModelClock, frameRate: FrameRate): number {
  const firstFrames = first.refFrames + getExactFrames(second.refMs - first.refMs, frameRate);
  return getFrameDistance(firstFrames, second.refFrames, frameRate);
}

/** Returns the frame count of the label `secondOfDay` with a frames field of 00. */
export function countLabelFrames(secondOfDay: number, frameRate: FrameRate): number {
  const { nominalRate, droppedLabelsPerMinute } = getFrameRateSpec(frameRate);
  const minuteCount = Math.floor(secondOfDay / 60);
  return secondOfDay * nominalRate - droppedLabelsPerMinute * (minuteCount - Math.floor(minuteCount / 10));
}

export function createTimeOfDayClock(localTimeMs: number, nowMs: number, frameRate: FrameRate): ModelClock {
  const secondOfDay = Math.floor(localTimeMs / 1000) % 86_400;
  const isDropped =
    getFrameRateSpec(frameRate).droppedLabelsPerMinute > 0 && secondOfDay % 60 === 0 && secondOfDay % 600 > 0;
  const skippedSeconds = isDropped ? 1 : 0;
  return {
    refFrames: countLabelFrames(secondOfDay - skippedSeconds, frameRate),
    refMs: nowMs - (localTimeMs % 1000) - skippedSeconds * 1000,
    uncertaintyMs: 0,
  };
}

/** Returns the source whose clock the markers of `source` read now. */
export function getAlignedSource(source: ModelSource): ModelSource {
  return source.correctedTo === null ? source : getAlignedSource(source.correctedTo);
}

/** Reads the clock of `source` at `timeMs`, which the app knows to within `timeUncertaintyMs`. */
export function getExpectedFrames(
  source: ModelSource,
  timeMs: number,
  timeUncertaintyMs: number,
  frameRate: FrameRate,
): ExpectedFrames {
  const { clock, offsetFrames, correctedTo } = source;
  const uncertaintyMs = clock.uncertaintyMs + timeUncertaintyMs;
  if (correctedTo !== null) {
    const { frames, toleranceFrames } = getExpectedFrames(correctedTo, timeMs, 0, frameRate);
    // A correction adds a rounded difference between two clocks, which carries the error of both.
    const errorMs = uncertaintyMs + clock.uncertaintyMs + correctedTo.clock.uncertaintyMs;
    return { frames, toleranceFrames: toleranceFrames + Math.ceil(0.5 + getExactFrames(errorMs, frameRate)) };
  }
  const readFrames = (shiftMs: number) =>
    clock.refFrames + offsetFrames + Math.floor(getExactFrames(timeMs + shiftMs - clock.refMs, frameRate));
  const frames = readFrames(0);
  return {
    frames,
    toleranceFrames: Math.max(readFrames(uncertaintyMs) - frames, frames - readFrames(-uncertaintyMs)),
  };
}
