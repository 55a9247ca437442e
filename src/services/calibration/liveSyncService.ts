import { hasErrorCode } from '../../domain/errors';
import type { Camera, Session } from '../../domain/sessions/types';
import { isRefinement, type ClockReference } from '../../domain/sync';
import type { Sql } from '../../storage/database';
import type { BackgroundService, ServiceContext } from '../core/serviceContext';
import {
  isRepeatedReport,
  needsLossSource,
  writeReports,
  type LossStatus,
  type PendingReport,
  type SignalReport,
} from './signalReports';
import { createSourceIdentity } from './sourceIdentity';

const RETRY_DELAY_MS = 1000;

/** Turns reports from LTC and Bluetooth into sync sources. Reports never throw: a failed write is retried. */
export interface LiveSyncService extends BackgroundService {
  /** Reports the reference of the camera's chosen input. It writes on lock and when the clock has moved a frame. */
  reportLock(cameraId: string, reference: ClockReference): void;
  /** The clock runs on from its last reference. Also reported here when the session or the app stops listening. */
  reportLoss(cameraId: string, status: LossStatus): void;
  /** Stores the reports that are still waiting, so that a marker in the same transaction gets their clock. */
  writePendingReports(sql: Sql, cameraId: string): Promise<void>;
}

export function createLiveSyncService(context: ServiceContext): LiveSyncService {
  const { adapters, cameraClocks, stores, commit } = context;
  const pendingReports = new Map<string, PendingReport[]>();
  let removeListeners: (() => void)[] = [];
  let isStopped = false;

  function listPendingReports(cameraId: string): PendingReport[] {
    return pendingReports.get(cameraId) ?? [];
  }

  async function flushReports(cameraId: string): Promise<void> {
    if (isStopped) return;
    let reports: PendingReport[] = [];
    try {
      await commit((sql) => {
        reports = listPendingReports(cameraId);
        return writeReports(sql, cameraClocks, reports);
      });
    } catch (error) {
      if (!hasErrorCode(error, 'sessionNotFound')) {
        setTimeout(() => flushReports(cameraId), RETRY_DELAY_MS);
        return;
      }
    }
    const laterReports = listPendingReports(cameraId).slice(reports.length);
    pendingReports.set(cameraId, laterReports);
    if (laterReports.length > 0) await flushReports(cameraId);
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
    if (!isRefinement(source, report.input, report.reference, report.frameRate)) return false;
    cameraClocks.setRefinement(source, report.reference);
    return true;
  }

  /** Reports wait in order, because a tap that is stored late needs the clock of its own time. */
  function submitReport(cameraId: string, report: SignalReport): void {
    const reports = listPendingReports(cameraId);
    const lastReport = reports.at(-1)?.report;
    if (lastReport ? isRepeatedReport(lastReport, report) : absorbReport(cameraId, report)) return;
    pendingReports.set(cameraId, [...reports, { report, identity: createSourceIdentity(context, cameraId) }]);
    if (lastReport === undefined) void flushReports(cameraId);
  }

  function reportLoss(cameraId: string, status: LossStatus): void {
    submitReport(cameraId, { status });
  }

  function releaseLocks(session: Session | null): void {
    for (const camera of session?.cameras ?? []) {
      const { status } = listPendingReports(camera.id).at(-1)?.report ?? camera.source;
      if (status === 'locked') reportLoss(camera.id, 'free-running');
    }
  }

  return {
    reportLoss,

    reportLock(cameraId, reference) {
      const active = findActiveCamera(cameraId);
      if (!active?.camera.input) return;
      const { frameRate } = active.session;
      submitReport(cameraId, { status: 'locked', input: active.camera.input, reference, frameRate });
    },

    writePendingReports: (sql, cameraId) => writeReports(sql, cameraClocks, listPendingReports(cameraId)),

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
