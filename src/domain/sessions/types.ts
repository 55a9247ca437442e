import type { MarkerType, Marker } from '../markers/types';
import type { SyncSource } from '../sync/types';
import type { FrameRate } from '../timecode';

export type CameraLabel = 'A' | 'B';
export type CameraMode = 'single' | 'dual';
/** The cameras that new markers go to. A single-camera session always has 'both'. */
export type CameraTarget = CameraLabel | 'both';

export interface Project {
  id: string;
  name: string;
  /** Unix time in ms, as is every field whose name ends in `At`. */
  createdAt: number;
  updatedAt: number;
}

export interface ProjectSummary extends Project {
  sessionCount: number;
}

/** The live signal that a camera's clock follows. It is stored, so listening resumes after a relaunch. */
export type CameraInput =
  { kind: 'ltc' } | { kind: 'ble'; deviceId: string; deviceName: string; profileId: string };

export interface Camera {
  id: string;
  sessionId: string;
  label: CameraLabel;
  /** The newest sync source. */
  source: SyncSource;
  input: CameraInput | null;
}

export interface Session {
  id: string;
  projectId: string;
  projectName: string;
  name: string;
  cameraMode: CameraMode;
  frameRate: FrameRate;
  cameraTarget: CameraTarget;
  /** The monotonic time at which recording started, or null when the session is not recording. */
  recordingSinceMs: number | null;
  /** Excludes deleted markers. */
  markerCount: number;
  createdAt: number;
  /** Ordered by label. */
  cameras: Camera[];
}

/** What the user chooses for a session. `cameraLabel` applies to a single-camera session. */
export interface SessionDraft {
  name: string;
  cameraMode: CameraMode;
  cameraLabel: CameraLabel;
  frameRate: FrameRate;
}

/** The part of a marker that a timeline strip draws. */
export type StripMarker = Pick<Marker, 'type' | 'monotonicMs' | 'endMonotonicMs'>;

export interface MarkerOverview {
  countsByType: Record<MarkerType, number>;
  /** In tap order. */
  stripMarkers: StripMarker[];
}

export type SessionSummary = Session & MarkerOverview;

/** Everything that marking shows. Its size does not depend on the session's marker count. */
export interface LiveSession extends Session {
  /** Newest first. */
  recentMarkers: Marker[];
  openRanges: Marker[];
}
