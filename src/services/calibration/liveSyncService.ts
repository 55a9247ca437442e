import { hasErrorCode } from '../../domain/errors';
import type { Camera, CameraInput, Session } from '../../domain/sessions/types';
import {
  createLockedSource,
  createUnlockedSource,
  isLiveSource,
  isRefinement,
  type ClockReference,
  type SyncSource,
  type SyncStatus,
} from '../../domain/sync';
import type { Sql } from '../../storage/database';
import { getCamera } from '../../storage/sessionRepository';
import { insertSource } from '../../storage/syncSourceRepository';
import type { BackgroundService, ServiceContext } from '../core/serviceContext';
import { createSourceIdentity } from './sourceIdentity';

const RETRY_DELAY_MS = 1000;

type LossStatus = Exclude<SyncStatus, 'locked'>;
type SignalReport =
  { status: 'locked'; input: CameraInput; reference: ClockReference } | { status: LossStatus };

interface PendingReport {
  report: SignalReport;
  /** When the stored source stopped being right. The new source is valid from then, however late it is stored. */
  sinceMs: number;
}

/** Turns reports from LTC and Bluetooth into sync sources. Reports never throw: a failed write is retried. */
export interface LiveSyncService extends BackgroundService {
  /** Reports the reference of the camera's chosen input. It writes on lock and when the clock has moved a frame. */
  reportLock(cameraId: string, reference: ClockReference): void;
  /** The clock runs on from its last reference. Also reported here when the session or the app stops listening. */
  reportLoss(cameraId: string, status: LossStatus): void;
  /** Stores a report that is still waiting, so that a marker in the same transaction gets the new clock. */
  writePendingReport(sql: Sql, cameraId: string): Promise<void>;
}

function needsLossSource(source: SyncSource, status: LossStatus): boolean {
  return isLiveSource(source) && source.status !== status;
}

export function createLiveSyncService(context: ServiceContext): LiveSyncService {
  const { adapters, clock, cameraClocks, stores, commit } = context;
  const pendingReports = new Map<string, PendingReport>();
  let removeListeners: (() => void)[] = [];
  let isStopped = false;

  async function writeReport(sql: Sql, cameraId: string, { report, sinceMs }: PendingReport): Promise<void> {
    const { session, camera } = await getCamera(sql, cameraId);
    const previous = cameraClocks.getRefinedSource(camera.source);
    const validFromMs = Math.max(sinceMs, previous.validFromMs);
    const identity = { ...createSourceIdentity(context, cameraId), validFromMs };
    if (report.status !== 'locked') {
      if (!needsLossSource(previous, report.status)) return;
      return insertSource(sql, createUnlockedSource(identity, previous, report.status));
    }
    const { input, reference } = report;
    const isInputStillChosen = JSON.stringify(camera.input) === JSON.stringify(input);
    if (!isInputStillChosen || isRefinement(camera.source, input, reference, session.frameRate)) return;
    await insertSource(sql, createLockedSource(identity, previous, input, reference, session.frameRate));
  }

  async function flushReports(cameraId: string): Promise<void> {
    const pending = pendingReports.get(cameraId);
    if (pending === undefined || isStopped) return;
    try {
      await commit((sql) => writeReport(sql, cameraId, pending));
    } catch (error) {
      if (!hasErrorCode(error, 'sessionNotFound')) {
        setTimeout(() => flushReports(cameraId), RETRY_DELAY_MS);
        return;
      }
    }
    const latest = pendingReports.get(cameraId);
    pendingReports.delete(cameraId);
    if (latest !== undefined && latest !== pending) submitReport(cameraId, latest.report, latest.sinceMs);
  }

  function findActiveCamera(cameraId: string): { session: Session; camera: Camera } | null {
    const session = stores.session.getState().activeSession;
    const camera = session?.cameras.find(({ id }) => id === cameraId);
    return session && camera ? { session, camera } : null;
  }

  /** Handles a report that needs no new source, and returns whether it was one. */
  function absorbReport(cameraId: string, report: SignalReport): boolean {
    const active = findActiveCamera(cameraId);
    if (active === null) return false;
    const { source } = active.camera;
    if (report.status !== 'locked') return !needsLossSource(source, report.status);
    if (!isRefinement(source, report.input, report.reference, active.session.frameRate)) return false;
    cameraClocks.setRefinement(source, report.reference);
    return true;
  }

  /** One write per camera is in flight at a time, and a newer report replaces one that is waiting. */
  function submitReport(cameraId: string, report: SignalReport, reportedMs = clock.getNowMs()): void {
    const pending = pendingReports.get(cameraId);
    if (pending === undefined && absorbReport(cameraId, report)) return;
    const sinceMs = pending?.report.status === report.status ? pending.sinceMs : reportedMs;
    pendingReports.set(cameraId, { report, sinceMs });
    if (pending === undefined) void flushReports(cameraId);
  }

  function reportLoss(cameraId: string, status: LossStatus): void {
    submitReport(cameraId, { status });
  }

  function releaseLocks(session: Session | null): void {
    for (const camera of session?.cameras ?? []) {
      if (camera.source.status === 'locked') reportLoss(camera.id, 'free-running');
    }
  }

  return {
    reportLoss,

    reportLock(cameraId, reference) {
      const input = findActiveCamera(cameraId)?.camera.input;
      if (input) submitReport(cameraId, { status: 'locked', input, reference });
    },

    async writePendingReport(sql, cameraId) {
      const pending = pendingReports.get(cameraId);
      if (pending !== undefined) await writeReport(sql, cameraId, pending);
    },

    start() {
      // A lock that was stored before a kill is over.
      const { activeSession, openedSession } = stores.session.getState();
      releaseLocks(activeSession);
      if (openedSession !== activeSession) releaseLocks(openedSession);
      removeListeners = [
        stores.session.subscribe((state, previous) => {
          if (state.activeSession?.id === previous.activeSession?.id) return;
          releaseLocks(previous.activeSession);
          releaseLocks(state.activeSession);
        }),
        adapters.lifecycle.addForegroundListener((isForeground) => {
          if (!isForeground) releaseLocks(stores.session.getState().activeSession);
        }),
      ];
    },

    stop() {
      isStopped = true;
      for (const removeListener of removeListeners) removeListener();
    },
  };
}
