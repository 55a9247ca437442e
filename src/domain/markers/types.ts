import type { CameraLabel, CameraTarget } from '../sessions/types';

export const MARKER_TYPES = ['OK', 'NG', 'KEEP', 'RANGE'] as const;

export type MarkerType = (typeof MARKER_TYPES)[number];
export type MarkerOrigin = 'phone' | 'tablet' | 'watch';

/** A marker's frames on one camera's clock. */
export interface MarkerPosition {
  cameraId: string;
  cameraLabel: CameraLabel;
  /** The sync source in force at the tap. */
  syncSourceId: string;
  /** The later sync source that a correction aligned these frames with, if any. */
  correctedSourceId: string | null;
  /** Wrapped at 24 h. */
  startFrames: number;
  /** Exclusive, not wrapped and never below `startFrames`. Null for a point and for an open range. */
  endFrames: number | null;
}

export interface Marker {
  id: string;
  sessionId: string;
  type: MarkerType;
  /** The time of the tap. Markers are ordered by it. */
  monotonicMs: number;
  /** The time at which a range ended. Null for a point and for an open range. */
  endMonotonicMs: number | null;
  note: string;
  origin: MarkerOrigin;
  createdAt: number;
  /** Local time minus UTC at `createdAt`. */
  utcOffsetMinutes: number;
  deletedAt: number | null;
  /** One per target camera, ordered by label. Lists show the first. */
  positions: [MarkerPosition, ...MarkerPosition[]];
}

/** Everything about a tap that must not change if it is written later. */
export interface Tap {
  /** Becomes the id of the marker. */
  id: string;
  sessionId: string;
  type: MarkerType;
  monotonicMs: number;
  cameraTarget: CameraTarget;
  /** The marker's frames are read this long before `monotonicMs`. */
  reactionTimeMs: number;
  origin: MarkerOrigin;
}
