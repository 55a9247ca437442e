import type { MarkerType } from '../../domain/markers/types';

/** Every text is already translated: the system draws it outside the app. */
export interface LiveActivityContent {
  /** The deep link that a tap opens. */
  url: string;
  /** The project and session names. */
  title: string;
  /** The recording state, such as "REC". */
  stateLabel: string;
  /** The camera whose clock runs, in a dual session. */
  cameraLabel: string | null;
  /** The Unix time at which the timecode read 00:00:00. The system counts up from it. */
  timecodeOriginAt: number;
  lastMarker: { type: MarkerType; timecode: string } | null;
  /** Such as "24 markers". */
  markerCountLabel: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
}

/** A live activity on iOS and an ongoing notification on Android. The app shows at most one. */
export interface LiveActivity {
  /** Also true for one that an earlier launch started. False once the user or the system removed it. */
  isVisible(): boolean;
  /** Replaces a visible one. Needs the foreground. Rejects when the user or the system refuses. */
  start(content: LiveActivityContent): Promise<void>;
  /** Changes the visible one, if any. Its `url` stays as it was at `start`. */
  update(content: LiveActivityContent): Promise<void>;
  /** Removes the visible one at once, if any. */
  end(): Promise<void>;
}
