import { getUnwrappedFrames, type ClockReference, type SyncSource } from '../../domain/sync';
import { wrapFrames, type FrameRate } from '../../domain/timecode';

interface Refinement extends ClockReference {
  sourceId: string;
}

/**
 * Reads camera clocks, for the display and for markers alike. A live signal refines the reference
 * here by less than a frame, many times a second, without a database write or a render.
 */
export interface CameraClocks {
  setRefinement(source: SyncSource, reference: ClockReference): void;
  getRefinedSource(source: SyncSource): SyncSource;
  /** Wrapped at 24 h. */
  getFrames(source: SyncSource, frameRate: FrameRate, monotonicMs: number): number;
}

export function createCameraClocks(): CameraClocks {
  const refinementsByCamera = new Map<string, Refinement>();

  function getRefinedSource(source: SyncSource): SyncSource {
    const refinement = refinementsByCamera.get(source.cameraId);
    if (refinement?.sourceId !== source.id) return source;
    const { refTimecodeFrames, refMonotonicMs } = refinement;
    return { ...source, refTimecodeFrames, refMonotonicMs, lastLockMs: refMonotonicMs };
  }

  return {
    setRefinement(source, reference) {
      refinementsByCamera.set(source.cameraId, { ...reference, sourceId: source.id });
    },
    getRefinedSource,
    getFrames: (source, frameRate, monotonicMs) =>
      wrapFrames(getUnwrappedFrames(getRefinedSource(source), frameRate, monotonicMs), frameRate),
  };
}
