import { addSampleMarkers } from '../../../dev/sampleProject';
import { createTestSession, launchTestApp } from '../../../tests/support/testApp';
import type { Entitlement } from '../../domain/entitlement';
import type { ExportFormat } from '../../domain/export';
import { getEntitlement, saveEntitlement } from '../../storage/entitlementRepository';

/** A session with one OK marker at 10:00:00:00. */
async function createScenario() {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await session.setClock('10:00:00:00');
  await session.tapButton('OK');
  const { shareSheet } = app.adapters;

  function runExport(formats: ExportFormat[] = ['takeFile']) {
    return app.services.exporting.exportSession(session.sessionId, formats);
  }

  return {
    app,
    session,
    shareSheet,
    runExport,
    getUsedCount: async () => (await app.services.read(getEntitlement)).freeExportsUsed,
    listMarkers: () => app.services.markers.listMarkers(session.sessionId),
    readSharedMarkers: () => JSON.parse(shareSheet.sharedFiles[0].content as string).markers,
    updateEntitlement: (changes: Partial<Entitlement>) =>
      app.services.commit(async (sql) =>
        saveEntitlement(sql, { ...(await getEntitlement(sql)), ...changes }),
      ),
    async addDeletedMarker() {
      const { id } = (await session.tapButton('NG'))!.markers[0];
      await app.services.markers.deleteMarker(id);
      return id;
    },
    /** Starts an export, and returns a function that completes its share. */
    async openShareSheet() {
      shareSheet.setOutcome('pending');
      const outcome = runExport();
      await jest.advanceTimersByTimeAsync(0);
      return () => {
        shareSheet.settlePendingShare('completed');
        return outcome;
      };
    },
  };
}

describe('counting', () => {
  it('counts a completed share of several formats once', async () => {
    const { runExport, shareSheet, getUsedCount } = await createScenario();

    await runExport(['takeFile', 'resolve', 'csv']);

    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Pilot - Day 1.zip', mimeType: 'application/zip' },
    ]);
    expect(await getUsedCount()).toBe(1);
  });

  it('counts each export of the same session, and refuses the sixth', async () => {
    const { runExport, shareSheet } = await createScenario();
    for (let exportCount = 0; exportCount < 5; exportCount += 1) await runExport();

    expect(await runExport()).toBe('limitReached');
    expect(shareSheet.sharedFiles).toHaveLength(5);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['failed', 'shareFailed'],
  ] as const)('neither counts nor purges after a %s share', async (shareOutcome, expectedOutcome) => {
    const { runExport, shareSheet, getUsedCount, addDeletedMarker, listMarkers } = await createScenario();
    await addDeletedMarker();
    shareSheet.setOutcome(shareOutcome);

    expect(await runExport()).toBe(expectedOutcome);
    expect(await getUsedCount()).toBe(0);
    expect(await listMarkers()).toHaveLength(2);
  });

  it('counts nothing when the file cannot be written', async () => {
    const { app, runExport, getUsedCount } = await createScenario();
    app.adapters.exportFiles.setIsDiskFull(true);

    expect(await runExport()).toBe('writeFailed');
    expect(await getUsedCount()).toBe(0);
  });

  it('neither counts nor purges when the app is killed during the share', async () => {
    const { app, openShareSheet, getUsedCount, addDeletedMarker, listMarkers } = await createScenario();
    await addDeletedMarker();
    await openShareSheet();

    await app.relaunch();

    expect(await getUsedCount()).toBe(0);
    expect(await listMarkers()).toHaveLength(2);
  });

  it('rolls the count and the purge back together', async () => {
    const { app, openShareSheet, getUsedCount, addDeletedMarker, listMarkers } = await createScenario();
    await addDeletedMarker();
    const completeShare = await openShareSheet();
    app.adapters.database.setFault('diskFull');

    expect(await completeShare()).toBe('notRecorded');
    expect(await getUsedCount()).toBe(0);
    expect(await listMarkers()).toHaveLength(2);
  });

  it('counts a share whose session was deleted meanwhile', async () => {
    const { app, session, openShareSheet, getUsedCount } = await createScenario();
    const completeShare = await openShareSheet();
    await app.services.sessions.deleteSession(session.sessionId);

    await completeShare();

    expect(await getUsedCount()).toBe(1);
  });

  it('runs one export at a time', async () => {
    const { runExport } = await createScenario();

    expect(await Promise.all([runExport(), runExport()])).toEqual(['completed', 'alreadyRunning']);
  });

  it('refuses a session whose markers are all deleted', async () => {
    const { app, runExport, listMarkers } = await createScenario();
    await app.services.markers.deleteMarker((await listMarkers())[0].id);

    expect(await runExport()).toBe('nothingToExport');
  });
});

describe('with Pro', () => {
  it('exports past the limit', async () => {
    const { runExport, updateEntitlement } = await createScenario();
    await updateEntitlement({ freeExportsUsed: 5, proActive: true });

    expect(await runExport()).toBe('completed');
  });

  it('does not count an export during which Pro ended', async () => {
    const { openShareSheet, updateEntitlement, getUsedCount } = await createScenario();
    await updateEntitlement({ proActive: true });
    const completeShare = await openShareSheet();
    await updateEntitlement({ proActive: false });

    await completeShare();

    expect(await getUsedCount()).toBe(0);
  });

  it('applies the limit again after the stored expiry', async () => {
    const { runExport, updateEntitlement } = await createScenario();
    await updateEntitlement({ freeExportsUsed: 5, proActive: true, proExpiresAt: Date.now() - 1 });

    expect(await runExport()).toBe('limitReached');
  });
});

describe('deleted markers', () => {
  it('leaves them out of the file, and purges them', async () => {
    const { runExport, addDeletedMarker, readSharedMarkers, listMarkers } = await createScenario();
    await addDeletedMarker();

    await runExport();

    expect(readSharedMarkers()).toMatchObject([{ type: 'OK' }]);
    expect(await listMarkers()).toMatchObject([{ type: 'OK' }]);
  });

  it('keeps a marker that was deleted after the file was made', async () => {
    const { openShareSheet, addDeletedMarker, listMarkers } = await createScenario();
    const completeShare = await openShareSheet();
    await addDeletedMarker();

    await completeShare();

    expect(await listMarkers()).toHaveLength(2);
  });

  it('keeps a marker that was restored during the share', async () => {
    const { app, openShareSheet, addDeletedMarker, listMarkers } = await createScenario();
    const markerId = await addDeletedMarker();
    const completeShare = await openShareSheet();
    await app.services.markers.restoreMarker(markerId);

    await completeShare();

    expect(await listMarkers()).toHaveLength(2);
  });
});

describe('files', () => {
  it('ends an open range now in the file, and leaves it open', async () => {
    const { session, runExport, readSharedMarkers } = await createScenario();
    await session.tapButton('RANGE');
    await jest.advanceTimersByTimeAsync(10_000);

    await runExport();

    expect(readSharedMarkers()[1]).toMatchObject({ start: '10:00:00:00', end: '10:00:10:00' });
    expect(await session.describeMarkers()).toContain('RANGE A 10:00:00:00');
  });

  it('stores and includes a tap whose write had failed', async () => {
    const { app, session, runExport, readSharedMarkers } = await createScenario();
    app.adapters.database.setFault('diskFull');
    await session.tapButton('KEEP');
    app.adapters.database.setFault(null);

    await runExport();

    expect(readSharedMarkers()).toMatchObject([{ type: 'OK' }, { type: 'KEEP' }]);
  });

  it('shares nothing while a tap cannot be stored', async () => {
    const { app, session, runExport } = await createScenario();
    app.adapters.database.setStatementListener((statement) => {
      if (statement.startsWith('INSERT INTO markers')) throw new Error('disk I/O error');
    });
    await session.tapButton('KEEP');

    await expect(runExport()).rejects.toMatchObject({ code: 'storageFailed' });
  });

  it('keeps a shared file until the next launch', async () => {
    const { app, runExport } = await createScenario();
    await runExport();
    expect(app.adapters.exportFiles.filesByUri.size).toBe(1);

    await app.relaunch();

    expect(app.adapters.exportFiles.filesByUri.size).toBe(0);
  });
});

it.each([
  [200, []],
  [400, [0.25, 0.5, 0.75]],
])('reports an export that has taken %d ms with the progress %j', async (elapsedMs, expectedValues) => {
  const { app, runExport } = await createScenario();
  const progressValues: number[] = [];
  app.services.exporting.store.subscribe(
    ({ progress }) => progress !== null && progressValues.push(progress),
  );

  const outcome = runExport(['takeFile', 'csv']);
  app.adapters.clock.sleepDevice(elapsedMs);
  await jest.advanceTimersByTimeAsync(10);
  await outcome;

  expect(progressValues).toEqual(expectedValues);
});

it('reports the progress of a large export from its start', async () => {
  const { app, session, runExport } = await createScenario();
  await addSampleMarkers(app.services, session.sessionId, 500);
  const progressValues: number[] = [];
  app.services.exporting.store.subscribe(
    ({ progress }) => progress !== null && progressValues.push(progress),
  );

  await runExport(['takeFile', 'csv']);

  expect(progressValues).toEqual([0, 0.25, 0.5, 0.75]);
});
