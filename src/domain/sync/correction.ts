import type { FrameRate } from '../timecode';
import { getClockDifference } from './cameraClock';
import { isLiveSource } from './sourceTransitions';
import type { StoredSource } from './types';

/** Adds `deltaFrames` to the markers made under `source`. */
export interface SourceShift {
  source: StoredSource;
  deltaFrames: number;
}

export interface CorrectionPlan {
  /** The camera's newest source, which corrected markers are aligned with. */
  targetSource: StoredSource;
  /** How far the camera is ahead of the markers' clock or, without markers, of the clock that was replaced. */
  differenceFrames: number;
  /** Whether the same LTC or Bluetooth input started the calibration by jumping, with no action of the user. */
  isTimecodeJump: boolean;
  /** How far the camera is ahead of the clock that was replaced, whichever clock the markers are on. */
  jumpFrames: number;
  /** The markers that the shifts move, soft-deleted ones aside. */
  markerCount: number;
  shifts: SourceShift[];
}

/**
 * Plans the correction of the markers that belong to the calibration before the current one.
 * Calibrations without markers, such as a photo that was retaken at once, are skipped.
 * `sources` is one camera's sources, oldest first. Returns null before the first calibration.
 */
export function planCorrection(
  sources: StoredSource[],
  markerCountsBySource: ReadonlyMap<string, number>,
  frameRate: FrameRate,
): CorrectionPlan | null {
  const targetSource = sources.at(-1);
  const firstIndex = sources.findIndex((source) => source.calibrationId === targetSource?.calibrationId);
  const firstSource = sources[firstIndex];
  const replacedSource = sources[firstIndex - 1];
  if (targetSource === undefined || firstSource === undefined || replacedSource === undefined) return null;

  // The reference from the moment of calibration, with the offset that the user has set since.
  const newClock = { ...firstSource, offsetFrames: targetSource.offsetFrames };
  const earlierSources = sources.slice(0, firstIndex);
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  const getAlignedSource = (source: StoredSource): StoredSource =>
    sourcesById.get(source.correctedSourceId ?? source.id) ?? source;
  const countMarkers = (source: StoredSource): number => markerCountsBySource.get(source.id) ?? 0;

  const markedCalibrationIds = new Set(
    earlierSources.filter(countMarkers).map((source) => getAlignedSource(source).calibrationId),
  );
  const lastSource = earlierSources.findLast((source) => markedCalibrationIds.has(source.calibrationId));
  const shifts = earlierSources.flatMap((source): SourceShift[] => {
    const alignedSource = getAlignedSource(source);
    if (alignedSource.calibrationId !== lastSource?.calibrationId) return [];
    // A live calibration followed the drift of this device, so only its last reference is comparable.
    const oldReference = isLiveSource(alignedSource) ? lastSource : alignedSource;
    const oldClock = { ...oldReference, offsetFrames: alignedSource.offsetFrames };
    return [{ source, deltaFrames: getClockDifference(oldClock, newClock, frameRate) }];
  });

  return {
    targetSource,
    differenceFrames: getClockDifference(lastSource ?? replacedSource, newClock, frameRate),
    isTimecodeJump:
      isLiveSource(firstSource) &&
      replacedSource.kind === firstSource.kind &&
      replacedSource.bleDeviceId === firstSource.bleDeviceId,
    jumpFrames: getClockDifference(replacedSource, newClock, frameRate),
    markerCount: shifts
      .filter((shift) => shift.deltaFrames !== 0)
      .reduce((total, shift) => total + countMarkers(shift.source), 0),
    shifts,
  };
}
