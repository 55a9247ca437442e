import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

async function launchRecordingSession() {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await app.services.recording.startRecording(session.sessionId);
  return { app, session };
}

it('closes an open range at the stop timecode', async () => {
  const { app, session } = await launchRecordingSession();
  await session.tapButton('RANGE');
  await jest.advanceTimersByTimeAsync(7000);

  await app.services.recording.stopRecording(session.sessionId);

  expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00 09:00:07:00']);
});

it('stops the first session when a second one starts', async () => {
  const { app, session } = await launchRecordingSession();

  await app.services.recording.startRecording((await createTestSession(app)).sessionId);

  expect((await app.services.sessions.getSession(session.sessionId)).recordingSinceMs).toBeNull();
});

it('is still recording after a kill', async () => {
  const { app } = await launchRecordingSession();

  await app.relaunch();

  expect(app.services.stores.session.getState().activeSession.recordingSinceMs).not.toBeNull();
});

it('keeps the screen awake while recording', async () => {
  const { app } = await launchRecordingSession();
  expect(app.adapters.keepAwake.isKeptAwake()).toBe(true);
});

it('lets the screen sleep when the recording session is deleted', async () => {
  const { app, session } = await launchRecordingSession();

  await app.services.projects.deleteProject(session.projectId);

  expect(app.adapters.keepAwake.isKeptAwake()).toBe(false);
});

it('sends watch taps to a session whose recording was queued behind a slow write', async () => {
  const app = await launchTestApp();
  const recordingSession = await createTestSession(app);
  const otherSession = await createTestSession(app, { cameraMode: 'dual' });
  app.adapters.database.setStatementListener(() => app.adapters.clock.sleepDevice(1));
  await Promise.all([
    app.services.sessions.setCameraTarget(otherSession.sessionId, 'B'),
    app.services.recording.startRecording(recordingSession.sessionId),
  ]);
  await jest.advanceTimersByTimeAsync(1000);

  app.adapters.watch.tapButton('OK');
  await jest.advanceTimersByTimeAsync(0);

  expect(await recordingSession.describeMarkers()).toHaveLength(1);
});
