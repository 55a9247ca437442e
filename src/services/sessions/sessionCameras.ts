import type { CameraLabel, Session } from '../../domain/sessions/types';
import {
  createTimeOfDaySource,
  getReferenceDifference,
  getTimeOfDayReference,
  type ClockReference,
} from '../../domain/sync';
import type { FrameRate } from '../../domain/timecode';
import { insertCamera } from '../../storage/cameraRepository';
import type { Sql } from '../../storage/database';
import { insertSource } from '../../storage/syncSourceRepository';
import { createSourceIdentity } from '../calibration/sourceIdentity';
import type { ServiceContext } from '../core/serviceContext';

/** A retaken time-of-day reference that differs by less than this adds no source. */
const MIN_RETAKE_DIFFERENCE_FRAMES = 0.5;

function readTimeOfDay({ adapters, clock }: ServiceContext, frameRate: FrameRate): ClockReference {
  const wallClockMs = adapters.clock.getWallClockMs();
  const localTimeMs = wallClockMs + adapters.clock.getUtcOffsetMinutes(wallClockMs) * 60_000;
  return getTimeOfDayReference(localTimeMs, clock.getNowMs(), frameRate);
}

/** Adds uncalibrated cameras. They share the time-of-day reference of the session's other camera, if any. */
export async function addCameras(
  context: ServiceContext,
  sql: Sql,
  session: Pick<Session, 'id' | 'frameRate' | 'cameras'>,
  labels: CameraLabel[],
): Promise<void> {
  const reference =
    session.cameras.find((camera) => camera.source.isTimeOfDay)?.source ??
    readTimeOfDay(context, session.frameRate);
  for (const label of labels) {
    const id = context.adapters.device.createUuid();
    await insertCamera(sql, { id, sessionId: session.id, label });
    await insertSource(sql, createTimeOfDaySource(createSourceIdentity(context, id), reference));
  }
}

/** Sets the uncalibrated cameras to the time of day, unless a camera's offset is built on their reference. */
export async function retakeTimeOfDay(context: ServiceContext, sql: Sql, session: Session): Promise<void> {
  const sources = session.cameras.map((camera) => camera.source).filter((source) => source.isTimeOfDay);
  if (sources.some((source) => source.kind === 'offset')) return;
  const reference = readTimeOfDay(context, session.frameRate);
  for (const source of sources) {
    const differenceFrames = getReferenceDifference(source, reference, session.frameRate);
    if (Math.abs(differenceFrames) < MIN_RETAKE_DIFFERENCE_FRAMES) continue;
    await insertSource(sql, createTimeOfDaySource(createSourceIdentity(context, source.cameraId), reference));
  }
}
