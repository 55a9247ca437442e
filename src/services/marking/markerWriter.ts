import { closeRange, involvesAnyCamera } from '../../domain/markers';
import type { Marker, MarkerPosition, Tap } from '../../domain/markers/types';
import { getTargetCameras } from '../../domain/sessions';
import type { Session } from '../../domain/sessions/types';
import type { StoredSource } from '../../domain/sync';
import { wrapFrames, type FrameRate } from '../../domain/timecode';
import type { Sql } from '../../storage/database';
import { findNextRecordingStop, listRangesEndingAfter, saveMarker } from '../../storage/markerRepository';
import { getSourceAt, listSourcesByIds } from '../../storage/syncSourceRepository';
import type { LiveSyncService } from '../calibration/liveSyncService';
import type { ServiceContext } from '../core/serviceContext';

/**
 * Marker writes for use inside a transaction. They work at any past time and in any order:
 * a range ends at the earliest of its end tap, the next range start on one of its cameras
 * and the next recording stop.
 */
export interface MarkerWriter {
  /** Adds a point, or starts a range. */
  addMarker(sql: Sql, session: Session, tap: Tap): Promise<Marker>;
  /** Ends `range` at `endMs`, unless it is a point or has ended by then. */
  endRange(sql: Sql, session: Session, range: Marker, endMs: number): Promise<Marker>;
  /** Ends the ranges that were running on the tap's cameras at its time, and returns them. */
  endRunningRanges(sql: Sql, session: Session, tap: Tap): Promise<Marker[]>;
  /** Returns `range` as it would be if it ended at `endMs`. It writes nothing. */
  previewRangeEnd(sql: Sql, session: Session, range: Marker, endMs: number): Promise<Marker>;
}

async function listTargetRanges(sql: Sql, session: Session, tap: Tap): Promise<Marker[]> {
  const cameraIds = getTargetCameras(session, tap.cameraTarget).map((camera) => camera.id);
  const ranges = await listRangesEndingAfter(sql, session.id, tap.monotonicMs);
  return ranges.filter((range) => involvesAnyCamera(range, cameraIds));
}

/** Returns the time of the first stored event that ends a range started by `tap`, or null. */
async function findImpliedEnd(sql: Sql, session: Session, tap: Tap): Promise<number | null> {
  const nextRange = (await listTargetRanges(sql, session, tap)).find(
    // A point that was changed to a range has no length in time, and never ended another range.
    (range) => range.endMonotonicMs !== range.monotonicMs,
  );
  const nextStopMs = await findNextRecordingStop(sql, session.id, tap.monotonicMs);
  const endMs = Math.min(nextRange?.monotonicMs ?? Infinity, nextStopMs ?? Infinity);
  return endMs === Infinity ? null : endMs;
}

export function createMarkerWriter(
  { adapters, clock, cameraClocks }: ServiceContext,
  liveSync: LiveSyncService,
): MarkerWriter {
  function getCorrectedFrames(source: StoredSource, frameRate: FrameRate, monotonicMs: number): number {
    const frames = cameraClocks.getFrames(source, frameRate, monotonicMs);
    return wrapFrames(frames + source.correctionFrames, frameRate);
  }

  async function createMarker(sql: Sql, session: Session, tap: Tap): Promise<Marker> {
    const positions: MarkerPosition[] = [];
    for (const camera of getTargetCameras(session, tap.cameraTarget)) {
      await liveSync.writePendingReports(sql, camera.id);
      const source = await getSourceAt(sql, camera.id, tap.monotonicMs);
      positions.push({
        cameraId: camera.id,
        cameraLabel: camera.label,
        syncSourceId: source.id,
        correctedSourceId: source.correctedSourceId,
        startFrames: getCorrectedFrames(source, session.frameRate, tap.monotonicMs - tap.reactionTimeMs),
        endFrames: null,
      });
    }
    const createdAt = clock.convertToWallClockMs(tap.monotonicMs);
    return {
      id: tap.id,
      sessionId: session.id,
      type: tap.type,
      monotonicMs: tap.monotonicMs,
      endMonotonicMs: null,
      note: '',
      origin: tap.origin,
      createdAt,
      utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(createdAt),
      deletedAt: null,
      positions: positions as Marker['positions'],
    };
  }

  async function previewRangeEnd(sql: Sql, session: Session, range: Marker, endMs: number): Promise<Marker> {
    const sources = await listSourcesByIds(
      sql,
      range.positions.map((position) => position.syncSourceId),
    );
    return closeRange(range, endMs, session.frameRate, ({ syncSourceId }) => {
      const source = sources.find(({ id }) => id === syncSourceId);
      if (source === undefined) throw new Error(`No sync source has the id "${syncSourceId}"`);
      return getCorrectedFrames(source, session.frameRate, endMs);
    });
  }

  async function endRange(sql: Sql, session: Session, range: Marker, endMs: number): Promise<Marker> {
    if (range.type !== 'RANGE' || (range.endMonotonicMs ?? Infinity) <= endMs) return range;
    const endedRange = await previewRangeEnd(sql, session, range, endMs);
    await saveMarker(sql, endedRange);
    return endedRange;
  }

  async function endRunningRanges(sql: Sql, session: Session, tap: Tap): Promise<Marker[]> {
    const endedRanges: Marker[] = [];
    for (const range of await listTargetRanges(sql, session, tap)) {
      if (range.monotonicMs > tap.monotonicMs) break;
      endedRanges.push(await endRange(sql, session, range, tap.monotonicMs));
    }
    return endedRanges;
  }

  async function addMarker(sql: Sql, session: Session, tap: Tap): Promise<Marker> {
    let marker = await createMarker(sql, session, tap);
    if (tap.type === 'RANGE') {
      await endRunningRanges(sql, session, tap);
      const endMs = await findImpliedEnd(sql, session, tap);
      if (endMs !== null) marker = await previewRangeEnd(sql, session, marker, endMs);
    }
    await saveMarker(sql, marker);
    return marker;
  }

  return { addMarker, endRange, endRunningRanges, previewRangeEnd };
}
