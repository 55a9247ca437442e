import type { CameraTarget } from '../sessions/types';
import type { FrameRateSpec } from '../timecode';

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
