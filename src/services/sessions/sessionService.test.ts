import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

const DRAFT = { name: 'Day 1', cameraMode: 'single', cameraLabel: 'A', frameRate: '25' };

describe('opening a session', () => {
  async function reopenAnHourEast(app, session) {
    app.adapters.clock.setUtcOffsetMinutes(60);
    await app.services.sessions.openSession(session.sessionId);
  }

  it('takes the time of day again for an uncalibrated camera', async () => {
    const app = await launchTestApp();
    const session = await createTestSession(app);
    await reopenAnHourEast(app, session);
    expect(await session.readClock()).toBe('10:00:00:00');
  });

  it('leaves the clock of a recording session alone', async () => {
    const app = await launchTestApp();
    const session = await createTestSession(app);
    await app.services.recording.startRecording(session.sessionId);
    await reopenAnHourEast(app, session);
    expect(await session.readClock()).toBe('09:00:00:00');
  });

  it("keeps the shared reference while another camera's offset is built on it", async () => {
    const app = await launchTestApp();
    const session = await createTestSession(app, { cameraMode: 'dual' });
    await app.services.calibration.applyOffset(session.cameraIds.B, 25);
    await reopenAnHourEast(app, session);
    expect([await session.readClock('A'), await session.readClock('B')]).toEqual([
      '09:00:00:00',
      '09:00:01:00',
    ]);
  });

  it('leaves a recording session active', async () => {
    const app = await launchTestApp();
    const recordingSession = await createTestSession(app);
    await app.services.recording.startRecording(recordingSession.sessionId);
    await createTestSession(app);
    expect(app.services.stores.session.getState().activeSession.id).toBe(recordingSession.sessionId);
  });
});

describe('editing a session', () => {
  it('keeps the calibration of A when a second camera is added', async () => {
    const app = await launchTestApp();
    const session = await createTestSession(app);
    await session.setClock('14:00:00:00');
    await app.services.sessions.updateSession(session.sessionId, { ...DRAFT, cameraMode: 'dual' });
    await session.tapButton('OK');
    expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00', 'OK B 09:00:00:00']);
  });

  it('resets the calibration with the frame rate', async () => {
    const app = await launchTestApp();
    const session = await createTestSession(app);
    await session.setClock('14:00:00:00');
    await app.services.sessions.updateSession(session.sessionId, { ...DRAFT, frameRate: '24' });
    expect((await app.services.sessions.getSession(session.sessionId)).cameras[0].source.kind).toBe('none');
  });

  it.each([{ frameRate: '24' }, { cameraMode: 'dual' }, { cameraLabel: 'B' }])(
    'refuses %j once there is a marker',
    async (change) => {
      const app = await launchTestApp();
      const session = await createTestSession(app);
      await session.tapButton('OK');
      await expect(
        app.services.sessions.updateSession(session.sessionId, { ...DRAFT, ...change }),
      ).rejects.toMatchObject({ code: 'sessionFormatFixed' });
    },
  );
});
