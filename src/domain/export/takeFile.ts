import type { MarkerType } from '../markers/types';
import type { CameraLabel, CameraMode } from '../sessions/types';
import { convertFramesToFields, formatFields, type FrameRate } from '../timecode';
import type { SessionLog } from './sessionLog';

/** One marker on one camera. Timecodes are `hh:mm:ss:ff`, also at a drop-frame rate. */
export interface TakeFileMarker {
  type: MarkerType;
  camera: CameraLabel;
  start: string;
  /** Exclusive and wrapped at 24 h. Null for a point. */
  end: string | null;
  note: string;
}

/** The contract in docs/take-file.md. */
export interface TakeFile {
  version: 1;
  project: string;
  session: { name: string; frameRate: FrameRate; cameraMode: CameraMode };
  cameras: { label: CameraLabel }[];
  /** In tap order. */
  markers: TakeFileMarker[];
}

export function createTakeFile({ session, markers }: SessionLog): TakeFile {
  const formatFrames = (frameCount: number): string =>
    formatFields(convertFramesToFields(frameCount, session.frameRate), ':');

  return {
    version: 1,
    project: session.projectName,
    session: { name: session.name, frameRate: session.frameRate, cameraMode: session.cameraMode },
    cameras: session.cameras.map(({ label }) => ({ label })),
    markers: markers.flatMap(({ type, note, positions }) =>
      positions.map(({ cameraLabel, startFrames, endFrames }) => ({
        type,
        camera: cameraLabel,
        start: formatFrames(startFrames),
        end: endFrames === null ? null : formatFrames(endFrames),
        note,
      })),
    ),
  };
}

export function serializeTakeFile(takeFile: TakeFile): string {
  return `${JSON.stringify(takeFile, null, 2)}\n`;
}
