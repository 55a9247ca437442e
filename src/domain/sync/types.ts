export type SyncKind = 'none' | 'photo' | 'offset' | 'ltc' | 'ble';

/**
 * - `locked`: a live signal drives the clock.
 * - `free-running`: the clock runs from its last reference.
 * - `lost`: as `free-running`, and listening is impossible (permission revoked, Bluetooth off).
 */
export type SyncStatus = 'locked' | 'free-running' | 'lost';

/** The frame `refTimecodeFrames` starts at `refMonotonicMs`. */
export interface ClockReference {
  refTimecodeFrames: number;
  refMonotonicMs: number;
}

/** One state of a camera's clock. Sources are append-only. */
export interface SyncSource extends ClockReference {
  id: string;
  cameraId: string;
  /** Shared by the sources that continue one calibration: a relock, a loss or a new offset. */
  calibrationId: string;
  kind: SyncKind;
  /** Whether the reference is the device's time of day: kind 'none', or an offset built on it. */
  isTimeOfDay: boolean;
  offsetFrames: number;
  /** Taps from this monotonic time use this source, until a later source replaces it. */
  validFromMs: number;
  /** The monotonic time at which the clock last agreed with the camera. Null for kind 'none'. */
  lastLockMs: number | null;
  status: SyncStatus;
  bleDeviceId: string | null;
}

/** A source, with the corrections that have been applied to its markers. */
export interface StoredSource extends SyncSource {
  /** The later source that the markers are now aligned with, or null. */
  correctedSourceId: string | null;
  /** The total added to the markers. */
  correctionFrames: number;
}
