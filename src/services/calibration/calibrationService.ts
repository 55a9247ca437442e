import type { CameraInput } from '../../domain/sessions/types';
import {
  createCalibratedSource,
  createOffsetSource,
  createUnlockedSource,
  isLiveSource,
  isSourceOfInput,
  type ClockReference,
  type SyncSource,
} from '../../domain/sync';
import { getFrameRateSpec } from '../../domain/timecode';
import { saveCameraInput } from '../../storage/cameraRepository';
import { getCamera } from '../../storage/sessionRepository';
import { insertSource } from '../../storage/syncSourceRepository';
import type { ServiceContext } from '../core/serviceContext';
import { createSourceIdentity } from './sourceIdentity';

/** Each call appends a sync source and changes no marker. */
export interface CalibrationService {
  /** Starts a new calibration at offset 0, and stops the camera's LTC or Bluetooth input. */
  calibrateCamera(cameraId: string, kind: 'photo' | 'offset', reference: ClockReference): Promise<void>;
  /** Replaces the offset of the active source. Offsets do not accumulate. */
  applyOffset(cameraId: string, offsetFrames: number): Promise<void>;
  /** Adds `deltaFrames` to the stored offset, so that quick repeated taps all count. */
  nudgeOffset(cameraId: string, deltaFrames: number): Promise<void>;
  /** Chooses the live signal that the camera follows. The clock changes once that signal locks. */
  setCameraInput(cameraId: string, input: CameraInput | null): Promise<void>;
}

export function createCalibrationService(context: ServiceContext): CalibrationService {
  const { cameraClocks, commit } = context;

  function changeOffset(cameraId: string, getOffsetFrames: (source: SyncSource) => number): Promise<void> {
    return commit(async (sql) => {
      const { session, camera } = await getCamera(sql, cameraId);
      const previous = cameraClocks.getRefinedSource(camera.source);
      const offsetFrames = getOffsetFrames(previous) % getFrameRateSpec(session.frameRate).framesPerDay;
      await insertSource(
        sql,
        createOffsetSource(createSourceIdentity(context, cameraId), previous, offsetFrames),
      );
    });
  }

  return {
    calibrateCamera: (cameraId, kind, reference) =>
      commit(async (sql) => {
        const { camera } = await getCamera(sql, cameraId);
        await saveCameraInput(sql, camera.id, null);
        await insertSource(
          sql,
          createCalibratedSource(createSourceIdentity(context, cameraId), kind, reference),
        );
      }),

    applyOffset: (cameraId, offsetFrames) => changeOffset(cameraId, () => offsetFrames),
    nudgeOffset: (cameraId, deltaFrames) =>
      changeOffset(cameraId, (source) => source.offsetFrames + deltaFrames),

    setCameraInput: (cameraId, input) =>
      commit(async (sql) => {
        const { camera } = await getCamera(sql, cameraId);
        await saveCameraInput(sql, cameraId, input);
        const source = cameraClocks.getRefinedSource(camera.source);
        if (isLiveSource(source) && source.status !== 'free-running' && !isSourceOfInput(source, input)) {
          const identity = createSourceIdentity(context, cameraId);
          await insertSource(sql, createUnlockedSource(identity, source, 'free-running'));
        }
      }),
  };
}
