import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

async function launchSession(draft = {}, options = {}) {
  const app = await launchTestApp(options);
  const session = await createTestSession(app, draft);
  return { app, session };
}

function selectCamera(app, session, cameraTarget) {
  return app.services.sessions.setCameraTarget(session.sessionId, cameraTarget);
}

describe('point markers', () => {
  it('stores 50 taps of a burst as 50 markers', async () => {
    const { app, session } = await launchSession();
    const { marking, clock } = app.services;
    const target = { id: session.sessionId, cameraTarget: 'both' };

    await Promise.all(Array.from({ length: 50 }, () => marking.markTap(target, 'OK', clock.getNowMs())));

    expect(await session.describeMarkers()).toHaveLength(50);
  });

  it('writes a tap in one transaction', async () => {
    const { app, session } = await launchSession();
    const statements = [];
    app.adapters.database.setStatementListener((statement) => statements.push(statement));

    await session.tapButton('OK');

    expect(statements.filter((statement) => statement === 'COMMIT')).toHaveLength(1);
  });

  it("stores each camera's own frames", async () => {
    const { session } = await launchSession({ cameraMode: 'dual' });
    await session.setClock('14:00:00:00', 'B');

    await session.tapButton('KEEP');

    expect(await session.describeMarkers()).toEqual(['KEEP A 09:00:00:00', 'KEEP B 14:00:00:00']);
  });

  it('marks only the selected camera', async () => {
    const { app, session } = await launchSession({ cameraMode: 'dual' });
    await selectCamera(app, session, 'B');

    await session.tapButton('NG');

    expect(await session.describeMarkers()).toEqual(['NG B 09:00:00:00']);
  });

  it('keeps an earlier marker when B is recalibrated', async () => {
    const { session } = await launchSession({ cameraMode: 'dual' });
    await session.tapButton('OK');

    await session.setClock('14:00:00:00', 'B');

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00', 'OK B 09:00:00:00']);
  });

  it('keeps tap order across midnight', async () => {
    const { session } = await launchSession();
    await session.setClock('23:59:59:00');
    await session.tapButton('OK');
    await jest.advanceTimersByTimeAsync(2000);
    await session.tapButton('NG');

    expect(await session.describeMarkers()).toEqual(['OK A 23:59:59:00', 'NG A 00:00:01:00']);
  });

  it('records a tablet as the origin', async () => {
    const { session } = await launchSession({}, { deviceFacts: { formFactor: 'tablet' } });
    expect((await session.tapButton('OK')).markers[0].origin).toBe('tablet');
  });
});

describe('ranges', () => {
  it('lasts 250 frames from 23:59:55:00 to 00:00:05:00', async () => {
    const { session } = await launchSession();
    await session.setClock('23:59:55:00');
    await session.tapButton('RANGE');
    await jest.advanceTimersByTimeAsync(10_000);

    const [{ startFrames, endFrames }] = (await session.tapButton('RANGE')).markers[0].positions;

    expect(endFrames - startFrames).toBe(250);
  });

  it('keeps a length of more than 12 hours', async () => {
    const { app, session } = await launchSession();
    await session.tapButton('RANGE');
    app.adapters.clock.sleepDevice(13 * 3_600_000);
    await session.tapButton('RANGE');

    expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00 22:00:00:00']);
  });

  it("ends on its start's clock after a recalibration", async () => {
    const { session } = await launchSession();
    await session.tapButton('RANGE');
    await jest.advanceTimersByTimeAsync(4000);
    await session.setClock('01:00:00:00');
    await session.tapButton('RANGE');

    expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00 09:00:04:00']);
  });

  it('runs separately on each camera, and one tap on both ends the two', async () => {
    const { app, session } = await launchSession({ cameraMode: 'dual' });
    for (const cameraTarget of ['A', 'B', 'both']) {
      await selectCamera(app, session, cameraTarget);
      await session.tapButton('RANGE');
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(await session.describeMarkers()).toEqual([
      'RANGE A 09:00:00:00 09:00:02:00',
      'RANGE B 09:00:01:00 09:00:02:00',
    ]);
  });

  it('stays open through a kill', async () => {
    const { app, session } = await launchSession();
    await session.tapButton('RANGE');
    await app.relaunch();
    await jest.advanceTimersByTimeAsync(3000);
    await session.tapButton('RANGE');

    expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00 09:00:03:00']);
  });
});

describe('reaction time', () => {
  it('moves a point back', async () => {
    const { app, session } = await launchSession();
    await app.services.settings.updateSettings({ reactionTimeSeconds: 2 });
    await session.tapButton('OK');

    expect(await session.describeMarkers()).toEqual(['OK A 08:59:58:00']);
  });

  it('moves the start of a range and not its end', async () => {
    const { app, session } = await launchSession();
    await app.services.settings.updateSettings({ reactionTimeSeconds: 5 });
    await session.tapButton('RANGE');
    await jest.advanceTimersByTimeAsync(1000);
    await session.tapButton('RANGE');

    expect(await session.describeMarkers()).toEqual(['RANGE A 08:59:55:00 09:00:01:00']);
  });
});

describe('undo', () => {
  it('removes a marker completely', async () => {
    const { app, session } = await launchSession();
    await app.services.marking.undoAction(await session.tapButton('OK'));

    expect(await app.services.markers.listMarkers(session.sessionId)).toEqual([]);
  });

  it('reopens a range after its end', async () => {
    const { app, session } = await launchSession();
    await session.tapButton('RANGE');
    await app.services.marking.undoAction(await session.tapButton('RANGE'));

    expect(app.services.stores.session.getState().activeSession.openRanges).toHaveLength(1);
  });

  it('refuses to reopen a range beside a newer open one', async () => {
    const { app, session } = await launchSession();
    await session.tapButton('RANGE');
    const endAction = await session.tapButton('RANGE');
    await session.tapButton('RANGE');

    await expect(app.services.marking.undoAction(endAction)).rejects.toMatchObject({
      code: 'rangeAlreadyOpen',
    });
  });
});

describe('haptics', () => {
  it('plays a different pattern for each kind of tap', async () => {
    const { app, session } = await launchSession();
    for (const type of ['OK', 'NG', 'KEEP', 'RANGE', 'RANGE']) await session.tapButton(type);

    expect(app.adapters.haptics.playedPatterns).toEqual(['OK', 'NG', 'KEEP', 'rangeStart', 'rangeEnd']);
  });

  it('plays nothing when the setting is off', async () => {
    const { app, session } = await launchSession();
    await app.services.settings.updateSettings({ isHapticsEnabled: false });
    await session.tapButton('OK');

    expect(app.adapters.haptics.playedPatterns).toEqual([]);
  });
});

describe('a failed write', () => {
  async function tapOnFullDisk(app, session, type) {
    app.adapters.database.setFault('diskFull');
    await session.tapButton(type);
    app.adapters.database.setFault(null);
  }

  it('plays the failure pattern in place of a confirmation', async () => {
    const { app, session } = await launchSession();
    await tapOnFullDisk(app, session, 'OK');

    expect(app.adapters.haptics.playedPatterns).toEqual(['failure']);
  });

  it('is retried by itself, on the clock and at the time of the tap', async () => {
    const { app, session } = await launchSession();
    await tapOnFullDisk(app, session, 'OK');
    await jest.advanceTimersByTimeAsync(1000);
    await session.setClock('14:00:00:00');

    await jest.advanceTimersByTimeAsync(5000);

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
  });

  it('is written once by two overlapping retries', async () => {
    const { app, session } = await launchSession();
    await tapOnFullDisk(app, session, 'RANGE');

    await Promise.all([app.services.marking.retryFailedTaps(), app.services.marking.retryFailedTaps()]);

    expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00']);
  });

  it('restores the first end of a range that the user ended again', async () => {
    const { app, session } = await launchSession();
    await session.tapButton('RANGE');
    await jest.advanceTimersByTimeAsync(1000);
    await tapOnFullDisk(app, session, 'RANGE');
    await jest.advanceTimersByTimeAsync(1000);
    await session.tapButton('RANGE');

    await app.services.marking.retryFailedTaps();

    expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00 09:00:01:00']);
  });

  it('leaves the undo with a later tap when it is retried', async () => {
    const { app, session } = await launchSession();
    await tapOnFullDisk(app, session, 'OK');
    const laterAction = await session.tapButton('NG');

    await app.services.marking.retryFailedTaps();

    expect(app.services.marking.store.getState().lastAction).toBe(laterAction);
  });

  it('is dropped with its session', async () => {
    const { app, session } = await launchSession();
    await tapOnFullDisk(app, session, 'OK');
    await app.services.sessions.deleteSession(session.sessionId);

    await app.services.marking.retryFailedTaps();

    expect(app.services.marking.store.getState().failedTaps).toEqual([]);
  });
});
