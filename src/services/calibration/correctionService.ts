import { planCorrection, type CorrectionPlan } from '../../domain/sync/correction';
import { getFrameRateSpec } from '../../domain/timecode';
import {
  countMarkersBySource,
  getReviewedCalibrationId,
  saveReviewedCalibrationId,
  saveSourceCorrection,
  shiftPositions,
} from '../../storage/correctionRepository';
import type { Sql } from '../../storage/database';
import { getCamera } from '../../storage/sessionRepository';
import { listCameraSources } from '../../storage/syncSourceRepository';
import type { ServiceContext } from '../core/serviceContext';

/** Moves the markers of a camera's previous calibration onto its current one. */
export interface CorrectionService {
  /** Returns null when the calibration changed nothing, or when the user has answered its offer. */
  findOffer(cameraId: string): Promise<CorrectionPlan | null>;
  /** Applies the current offer in one transaction, and returns it for `undoCorrection`. */
  applyCorrection(cameraId: string): Promise<CorrectionPlan | null>;
  /** Takes back the camera's latest correction. Later adjustments of single markers stay. */
  undoCorrection(plan: CorrectionPlan): Promise<void>;
  /** Leaves the markers as they are. */
  declineOffer(plan: CorrectionPlan): Promise<void>;
}

async function findOffer(sql: Sql, cameraId: string): Promise<CorrectionPlan | null> {
  const { session, camera } = await getCamera(sql, cameraId);
  if (camera.source.calibrationId === (await getReviewedCalibrationId(sql, cameraId))) return null;
  const sources = await listCameraSources(sql, cameraId);
  const plan = planCorrection(sources, await countMarkersBySource(sql, cameraId), session.frameRate);
  return plan !== null && (plan.differenceFrames !== 0 || plan.markerCount > 0) ? plan : null;
}

async function getFramesPerDay(sql: Sql, cameraId: string): Promise<number> {
  const { session } = await getCamera(sql, cameraId);
  return getFrameRateSpec(session.frameRate).framesPerDay;
}

export function createCorrectionService({ read, commit }: ServiceContext): CorrectionService {
  return {
    findOffer: (cameraId) => read((sql) => findOffer(sql, cameraId)),

    applyCorrection: (cameraId) =>
      commit(async (sql) => {
        const plan = await findOffer(sql, cameraId);
        if (plan === null) return null;
        const framesPerDay = await getFramesPerDay(sql, cameraId);
        for (const { source, deltaFrames } of plan.shifts) {
          await shiftPositions(sql, source, deltaFrames, framesPerDay);
          await saveSourceCorrection(sql, {
            ...source,
            correctedSourceId: plan.targetSource.id,
            correctionFrames: source.correctionFrames + deltaFrames,
          });
        }
        await saveReviewedCalibrationId(sql, cameraId, plan.targetSource.calibrationId);
        return plan;
      }),

    undoCorrection: ({ targetSource, shifts }) =>
      commit(async (sql) => {
        const { cameraId, calibrationId } = targetSource;
        // A repeated undo finds the offer open again, and must not shift the markers twice.
        if ((await getReviewedCalibrationId(sql, cameraId)) !== calibrationId) return;
        const framesPerDay = await getFramesPerDay(sql, cameraId);
        for (const { source, deltaFrames } of shifts) {
          await shiftPositions(sql, source, -deltaFrames, framesPerDay);
          await saveSourceCorrection(sql, source);
        }
        await saveReviewedCalibrationId(sql, cameraId, null);
      }),

    declineOffer: ({ targetSource }) =>
      commit((sql) => saveReviewedCalibrationId(sql, targetSource.cameraId, targetSource.calibrationId)),
  };
}
