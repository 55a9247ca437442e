import { involvesAnyCamera } from '../markers';
import { getTargetCameras, isRecording } from '../sessions';
import type { CameraTarget, LiveSession } from '../sessions/types';
import { getFrameRateSpec, type FrameRate, type FrameRateSpec } from '../timecode';

/** Under one frame at 60 fps. */
const DISPLAY_TOLERANCE_MS = 10;

/** What the watch adds to one of its clocks to get the phone's monotonic time, for display only. */
export interface DisplayOffset {
  /** The watch boot that `continuousOffsetMs` holds for. Null before the first measurement. */
  bootId: string | null;
  continuousOffsetMs: number;
  /** For any other boot. */
  wallClockOffsetMs: number;
}

export interface WatchSession {
  name: string;
  isRecording: boolean;
  /** Null in a single-camera session. */
  cameraTarget: CameraTarget | null;
  frameRate: FrameRate;
  /** Spares the watch a copy of the rate table. */
  rate: FrameRateSpec;
  /** The frame `refFrames` of the first target camera starts at `refMonotonicMs`. */
  refFrames: number;
  refMonotonicMs: number;
  /** The ranges that RANGE would end, oldest first. */
  openRanges: { rangeId: string; startMonotonicMs: number }[];
}

export interface WatchContent {
  session: WatchSession | null;
  offset: DisplayOffset;
  isHapticsEnabled: boolean;
}

/** The watch ignores a state that has the `launchId` of its current one and a lower `revision`. */
export interface WatchState extends WatchContent {
  launchId: string;
  revision: number;
}

export function createWatchSession(session: LiveSession): WatchSession {
  const cameras = getTargetCameras(session, session.cameraTarget);
  const source = cameras[0]?.source;
  if (!source) throw new Error(`Session "${session.id}" has no camera ${session.cameraTarget}`);
  const cameraIds = cameras.map((camera) => camera.id);
  return {
    name: session.name,
    isRecording: isRecording(session),
    cameraTarget: session.cameraMode === 'dual' ? session.cameraTarget : null,
    frameRate: session.frameRate,
    rate: getFrameRateSpec(session.frameRate),
    refFrames: source.refTimecodeFrames + source.offsetFrames,
    refMonotonicMs: source.refMonotonicMs,
    openRanges: session.openRanges
      .filter((range) => involvesAnyCamera(range, cameraIds))
      .map((range) => ({ rangeId: range.id, startMonotonicMs: range.monotonicMs })),
  };
}

/** Whether the watch's display would differ visibly with `measured` in place of `published`. */
export function hasOffsetMoved(published: DisplayOffset, measured: DisplayOffset): boolean {
  return (
    published.bootId !== measured.bootId ||
    Math.abs(published.continuousOffsetMs - measured.continuousOffsetMs) > DISPLAY_TOLERANCE_MS
  );
}
