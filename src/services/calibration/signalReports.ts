import type { CameraInput } from '../../domain/sessions/types';
import {
  createLockedSource,
  createUnlockedSource,
  getReferenceDifference,
  isLiveSource,
  isRefinement,
  type ClockReference,
  type SourceIdentity,
  type SyncSource,
  type SyncStatus,
} from '../../domain/sync';
import type { FrameRate } from '../../domain/timecode';
import type { Sql } from '../../storage/database';
import { getCamera } from '../../storage/sessionRepository';
import { insertSource, listSourcesByIds } from '../../storage/syncSourceRepository';
import type { CameraClocks } from '../core/cameraClocks';

export type LossStatus = Exclude<SyncStatus, 'locked'>;

export type SignalReport =
  | { status: 'locked'; input: CameraInput; reference: ClockReference; frameRate: FrameRate }
  | { status: LossStatus };

export interface PendingReport {
  report: SignalReport;
  /** Fixed when the report arrives, so its source is valid from then, however late it is stored. */
  identity: SourceIdentity;
}

function isSameInput(first: CameraInput | null, second: CameraInput): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function needsLossSource(source: SyncSource, status: LossStatus): boolean {
  return isLiveSource(source) && source.status !== status;
}

/** Whether `later` has the status of `earlier` and, for a lock, its input and its clock to within a frame. */
export function isRepeatedReport(earlier: SignalReport, later: SignalReport): boolean {
  if (earlier.status !== 'locked' || later.status !== 'locked') return earlier.status === later.status;
  const differenceFrames = getReferenceDifference(earlier.reference, later.reference, later.frameRate);
  return isSameInput(earlier.input, later.input) && Math.abs(differenceFrames) < 1;
}

async function writeReport(
  sql: Sql,
  cameraClocks: CameraClocks,
  { report, identity }: PendingReport,
): Promise<void> {
  const { session, camera } = await getCamera(sql, identity.cameraId);
  const previous = cameraClocks.getRefinedSource(camera.source);
  const validIdentity = { ...identity, validFromMs: Math.max(identity.validFromMs, previous.validFromMs) };
  if (report.status !== 'locked') {
    if (!needsLossSource(previous, report.status)) return;
    return insertSource(sql, createUnlockedSource(validIdentity, previous, report.status));
  }
  const { input, reference } = report;
  if (!isSameInput(camera.input, input) || isRefinement(camera.source, input, reference, session.frameRate)) {
    return;
  }
  await insertSource(sql, createLockedSource(validIdentity, previous, input, reference, session.frameRate));
}

/** Writes `reports` in order, from the first one after those that an earlier transaction has stored. */
export async function writeReports(
  sql: Sql,
  cameraClocks: CameraClocks,
  reports: PendingReport[],
): Promise<void> {
  if (reports.length === 0) return;
  const sourceIds = reports.map(({ identity }) => identity.id);
  const storedIds = (await listSourcesByIds(sql, sourceIds)).map(({ id }) => id);
  const lastStoredIndex = sourceIds.findLastIndex((id) => storedIds.includes(id));
  for (const pending of reports.slice(lastStoredIndex + 1)) await writeReport(sql, cameraClocks, pending);
}
