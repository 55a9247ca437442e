import type { StoreApi } from 'zustand/vanilla';

import { getRemainingExportCount, hasProAccess } from '../../domain/entitlement';
import {
  bundleFiles,
  createFormatFiles,
  type ExportFile,
  type ExportFormat,
  type SessionLog,
} from '../../domain/export';
import { getEntitlement, saveEntitlement } from '../../storage/entitlementRepository';
import {
  completeExportRecord,
  insertExportRecord,
  purgeDeletedMarkers,
} from '../../storage/exportRepository';
import { getSession } from '../../storage/sessionRepository';
import { createExportStore, type ExportState } from '../../stores/exportStore';
import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';
import { readExportSnapshot } from './exportSnapshot';
import { readExportSummary, type ExportSummary } from './exportSummary';

/** An export that has run for longer than a display frame lets the UI render between its steps. */
const YIELD_THRESHOLD_MS = 16;
const PROGRESS_THRESHOLD_MS = 300;
/**
 * Markers times formats from which progress shows at once. One step of such an export can block the
 * JavaScript thread past `PROGRESS_THRESHOLD_MS`, and nothing renders until it ends.
 */
const LARGE_EXPORT_SIZE = 1000;

/** Only 'completed' uses a free export and purges deleted markers. */
export type ExportOutcome =
  | 'completed'
  /** The share completed, but its transaction failed. */
  | 'notRecorded'
  | 'cancelled'
  | 'writeFailed'
  | 'shareFailed'
  | 'nothingToExport'
  | 'limitReached'
  | 'alreadyRunning';

export interface ExportService extends BackgroundService {
  store: StoreApi<ExportState>;
  getSummary(sessionId: string): Promise<ExportSummary>;
  /** Shares one file, or a zip of several. Rejects only when the database fails before the share. */
  exportSession(sessionId: string, formats: ExportFormat[]): Promise<ExportOutcome>;
}

export function createExportService(core: CoreServices): ExportService {
  const { adapters, clock, marking, stores, read, commit } = core;
  const store = createExportStore();

  /** Rejects while a tap of the session is not stored, because the files would silently lack it. */
  async function commitFailedTaps(sessionId: string): Promise<void> {
    await marking.retryFailedTaps();
    const failedTap = marking.store.getState().failedTaps.find(({ tap }) => tap.sessionId === sessionId);
    if (failedTap !== undefined) throw failedTap.error;
  }

  async function reportProgress(progress: number, startMs: number): Promise<void> {
    const elapsedMs = clock.getNowMs() - startMs;
    const isShown = store.getState().progress !== null;
    if (isShown || elapsedMs > PROGRESS_THRESHOLD_MS) store.setState({ progress });
    if (elapsedMs > YIELD_THRESHOLD_MS) await new Promise((resolve) => setTimeout(resolve, 0));
  }

  async function createSharedFile(
    log: SessionLog,
    formats: ExportFormat[],
    startMs: number,
  ): Promise<ExportFile<string | Uint8Array>> {
    // The steps are the snapshot, each format and the bundle.
    const stepCount = formats.length + 2;
    const files: ExportFile[] = [];
    for (const [index, format] of formats.entries()) {
      await reportProgress((index + 1) / stepCount, startMs);
      files.push(...createFormatFiles(log, format));
    }
    await reportProgress((stepCount - 1) / stepCount, startMs);
    return bundleFiles(files, log.session);
  }

  async function recordCompletion(recordId: string, deletedMarkerIds: string[]): Promise<ExportOutcome> {
    const freeExportsUsed = await commit(async (sql) => {
      const entitlement = await getEntitlement(sql);
      if (await completeExportRecord(sql, recordId)) entitlement.freeExportsUsed += 1;
      await saveEntitlement(sql, entitlement);
      await purgeDeletedMarkers(sql, deletedMarkerIds);
      return entitlement.freeExportsUsed;
    });
    stores.entitlement.setState({ freeExportsUsed });
    return 'completed';
  }

  async function runExport(sessionId: string, formats: ExportFormat[]): Promise<ExportOutcome> {
    const startMs = clock.getNowMs();
    const createdAt = adapters.clock.getWallClockMs();
    await commitFailedTaps(sessionId);
    const entitlement = await read(getEntitlement);
    const wasPro = hasProAccess(entitlement, createdAt);
    const { markerCount } = await read((sql) => getSession(sql, sessionId));
    if (markerCount * formats.length >= LARGE_EXPORT_SIZE) store.setState({ progress: 0 });
    const { log, deletedMarkerIds } = await read((sql) => readExportSnapshot(core, sql, sessionId));
    if (log.markers.length === 0 || formats.length === 0) return 'nothingToExport';
    if (!wasPro && getRemainingExportCount(entitlement) <= 0) return 'limitReached';

    const record = { id: adapters.device.createUuid(), sessionId, createdAt, wasPro };
    await commit((sql) => insertExportRecord(sql, record));

    const { fileName, content, mimeType } = await createSharedFile(log, formats, startMs);
    const fileUri = await adapters.exportFiles.writeFile(fileName, content).catch(() => null);
    if (fileUri === null) return 'writeFailed';
    store.setState({ progress: null });

    const shareResult = await adapters.shareSheet
      .shareFile(fileUri, mimeType)
      .catch(() => 'shareFailed' as const);
    if (shareResult !== 'completed') return shareResult;
    return recordCompletion(record.id, deletedMarkerIds).catch(() => 'notRecorded');
  }

  return {
    store,
    getSummary: (sessionId) => read((sql) => readExportSummary(sql, sessionId)),

    async exportSession(sessionId, formats) {
      if (store.getState().isRunning) return 'alreadyRunning';
      store.setState({ isRunning: true });
      try {
        return await runExport(sessionId, formats);
      } finally {
        store.setState({ isRunning: false, progress: null });
      }
    },

    start() {
      // The files are in the cache directory. After a failure, the system or the next launch removes them.
      adapters.exportFiles.deleteAllFiles().catch(() => undefined);
    },
    stop() {},
  };
}
