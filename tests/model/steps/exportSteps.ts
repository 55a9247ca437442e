import { jest } from '@jest/globals';

import type { ExportOutcome } from '../../../src/services/export';
import { killApp, trackOperation } from '../faults';
import type { ModelSession } from '../logModel';
import type { Shoot, Step } from '../shoot';

const FREE_EXPORT_LIMIT = 5;
const OUTCOMES_BY_SHARE = { completed: 'completed', cancelled: 'cancelled', failed: 'shareFailed' } as const;

function getExpectedOutcome(shoot: Shoot, session: ModelSession, shareOutcome: string): ExportOutcome {
  if (session.markers.every((marker) => marker.isDeleted)) return 'nothingToExport';
  if (!shoot.isPro && shoot.freeExportsUsed === FREE_EXPORT_LIMIT) return 'limitReached';
  return OUTCOMES_BY_SHARE[shareOutcome];
}

function checkSharedFile(shoot: Shoot, session: ModelSession): void {
  const takeFile = JSON.parse(shoot.app.adapters.shareSheet.sharedFiles.at(-1).content as string);
  const entries = takeFile.markers.map(({ type, camera }) => `${type} ${camera}`).join();
  const expectedEntries = session.markers
    .toSorted((first, second) => first.timeMs - second.timeMs)
    .flatMap(({ type, cameras }) => cameras.map(({ label }) => `${type} ${label}`))
    .join();
  if (entries !== expectedEntries) shoot.problems.push(`Exported ${entries}; expected ${expectedEntries}`);
}

/** The share outcome 'pending' leaves the sheet open until the app is killed. */
async function exportSession(shoot: Shoot): Promise<void> {
  const session = shoot.random.pickItem(shoot.sessions);
  const shareOutcome = shoot.random.pickItem([
    ...Array(5).fill('completed'),
    'cancelled',
    'failed',
    'pending',
  ]);
  shoot.app.adapters.shareSheet.setOutcome(shareOutcome);
  const operation = shoot.app.services.exporting.exportSession(session.id, ['takeFile']);
  trackOperation(shoot, `export ${session.name}, share ${shareOutcome}`, operation, (outcome) => {
    const expectedOutcome = getExpectedOutcome(shoot, session, shareOutcome);
    if (outcome === 'notRecorded' && expectedOutcome === 'completed') return;
    if (outcome !== expectedOutcome) shoot.problems.push(`Export ${outcome}; expected ${expectedOutcome}`);
    if (outcome !== 'completed') return;
    if (!shoot.isPro) shoot.freeExportsUsed += 1;
    session.markers = session.markers.filter((marker) => !marker.isDeleted);
    checkSharedFile(shoot, session);
  });
  await jest.advanceTimersByTimeAsync(0);
  if (shareOutcome === 'pending') killApp(shoot);
}

export const EXPORT_STEPS: Step[] = [{ weight: 10, allowsFault: true, run: exportSession }];
