import { createTestSession, launchTestApp } from '../../../tests/support/testApp';
import { formatDuration } from '../../domain/timecode';
import { RENEWAL_INTERVAL_MS } from './liveActivityService';

const flushRefresh = () => jest.advanceTimersByTimeAsync(1);

async function startRecording(draft = {}, { isRefused = false } = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  const activity = app.adapters.liveActivity;
  activity.setRefused(isRefused);
  await session.setClock('14:32:08:00');
  await app.services.recording.startRecording(session.sessionId);
  await flushRefresh();
  /** Returns what the system's timer shows. */
  const readTimer = () =>
    formatDuration(app.adapters.clock.getWallClockMs() - activity.getContent().timecodeOriginAt);
  return { app, session, activity, readTimer };
}

describe('content', () => {
  it('is absent while no session records', async () => {
    const app = await launchTestApp();
    const session = await createTestSession(app);

    await session.tapButton('OK');
    await flushRefresh();

    expect(app.adapters.liveActivity.getContent()).toBeNull();
  });

  it('names and links the recording session', async () => {
    const { session, activity } = await startRecording();

    expect(activity.getContent()).toMatchObject({
      url: `circletake://sessions/${session.sessionId}`,
      title: 'Pilot · Day 1',
      stateLabel: 'REC',
      cameraLabel: null,
      lastMarker: null,
      markerCountLabel: 'No markers yet',
    });
  });

  it('shows the last marker and the count', async () => {
    const { session, activity } = await startRecording();
    await session.tapButton('OK');
    await jest.advanceTimersByTimeAsync(2000);

    await session.tapButton('KEEP');
    await flushRefresh();

    expect(activity.getContent()).toMatchObject({
      lastMarker: { type: 'KEEP', timecode: '14:32:10:00' },
      markerCountLabel: '2 markers',
    });
  });

  it('follows the language setting', async () => {
    const { app, activity } = await startRecording();

    await app.services.settings.updateSettings({ language: 'ja' });
    await flushRefresh();

    expect(activity.getContent().stateLabel).toBe('記録中');
  });

  it('stays with the recording session when another one is opened', async () => {
    const { app, activity } = await startRecording();

    await createTestSession(app, { name: 'Day 2' });
    await flushRefresh();

    expect(activity.getContent().title).toBe('Pilot · Day 1');
  });

  it('links the new session when recording moves to it', async () => {
    const { app, activity } = await startRecording();
    const { sessionId } = await createTestSession(app, { name: 'Day 2' });

    await app.services.recording.startRecording(sessionId);
    await flushRefresh();

    expect(activity.getContent().url).toBe(`circletake://sessions/${sessionId}`);
  });

  it('is not sent again after a commit that leaves it unchanged', async () => {
    const { app, activity } = await startRecording();
    const updateSpy = jest.spyOn(activity, 'update');

    await app.services.projects.createProject('Another');
    await flushRefresh();

    expect(updateSpy).not.toHaveBeenCalled();
  });
});

describe('timecode', () => {
  it.each(['25', '23.976', '29.97DF', '59.94DF'])(
    'shows the label of the camera clock at %s',
    async (frameRate) => {
      const { readTimer } = await startRecording({ frameRate });

      expect(readTimer()).toBe('14:32:08');
    },
  );

  it('follows a calibration', async () => {
    const { session, readTimer } = await startRecording();

    await session.setClock('01:00:00:00');
    await flushRefresh();

    expect(readTimer()).toBe('1:00:00');
  });

  it('shows camera B when markers go to it alone', async () => {
    const { app, session, activity, readTimer } = await startRecording({ cameraMode: 'dual' });
    await session.setClock('02:00:00:00', 'B');

    await app.services.sessions.setCameraTarget(session.sessionId, 'B');
    await flushRefresh();

    expect([activity.getContent().cameraLabel, readTimer()]).toEqual(['B', '2:00:00']);
  });

  it.each([
    ['both', 'B', '02:00:00:00'],
    ['B', 'both', '02:00:00:00 (B)'],
  ])(
    'shows a marker on %s, with the target now %s, as %s',
    async (tapTarget, laterTarget, expectedTimecode) => {
      const { app, session, activity } = await startRecording({ cameraMode: 'dual' });
      await session.setClock('02:00:00:00', 'B');
      await app.services.sessions.setCameraTarget(session.sessionId, tapTarget);
      await session.tapButton('OK');

      await app.services.sessions.setCameraTarget(session.sessionId, laterTarget);
      await flushRefresh();

      expect(activity.getContent().lastMarker.timecode).toBe(expectedTimecode);
    },
  );

  it('drops the 3.6 s that the timer gains in an hour at 23.976, on the return to the foreground', async () => {
    const { app, readTimer } = await startRecording({ frameRate: '23.976' });
    app.adapters.lifecycle.setForeground(false);
    await flushRefresh();
    app.adapters.clock.sleepDevice(3_600_000);

    app.adapters.lifecycle.setForeground(true);
    await flushRefresh();

    expect(readTimer()).toBe('15:32:04');
  });

  it('wraps within a minute of timecode midnight', async () => {
    const { session, readTimer } = await startRecording();
    await session.setClock('23:59:50:00');

    await jest.advanceTimersByTimeAsync(60_500);

    expect(readTimer()).toBe('0:50');
  });
});

describe('lifetime', () => {
  it.each([
    ['recording stops', (services, { sessionId }) => services.recording.stopRecording(sessionId)],
    ['the session is deleted', (services, { sessionId }) => services.sessions.deleteSession(sessionId)],
    ['the project is deleted', (services, { projectId }) => services.projects.deleteProject(projectId)],
  ])('ends when %s', async (_name, endRecording) => {
    const { app, session, activity } = await startRecording();

    await endRecording(app.services, session);
    await flushRefresh();

    expect(activity.getContent()).toBeNull();
  });

  it('is recovered after a relaunch', async () => {
    const { app, activity } = await startRecording();
    activity.dismissActivity();

    await app.relaunch();

    expect(activity.getContent().title).toBe('Pilot · Day 1');
  });

  it('ends an activity that a kill left behind after the stop', async () => {
    const { app, session, activity } = await startRecording();
    await app.services.recording.stopRecording(session.sessionId);
    expect(activity.isVisible()).toBe(true);

    await app.relaunch();

    expect(activity.isVisible()).toBe(false);
  });

  it('is renewed each hour in the foreground', async () => {
    const { activity } = await startRecording();

    await jest.advanceTimersByTimeAsync(8 * RENEWAL_INTERVAL_MS);

    expect(activity.getStartCount()).toBe(9);
  });

  it('starts again in the foreground after the system ended it', async () => {
    const { app, activity } = await startRecording();
    app.adapters.lifecycle.setForeground(false);
    activity.dismissActivity();

    app.adapters.lifecycle.setForeground(true);
    await flushRefresh();

    expect(activity.isVisible()).toBe(true);
  });

  it('is updated, and not renewed, in the background', async () => {
    const { app, session, activity } = await startRecording();
    app.adapters.lifecycle.setForeground(false);
    app.adapters.clock.sleepDevice(2 * RENEWAL_INTERVAL_MS);

    await session.tapButton('NG');
    await flushRefresh();

    expect([activity.getContent().lastMarker.type, activity.getStartCount()]).toEqual(['NG', 1]);
  });
});

describe('failures', () => {
  it('marks after a refusal, without another attempt to start', async () => {
    const { session, activity } = await startRecording({}, { isRefused: true });

    await session.tapButton('OK');
    await flushRefresh();

    expect(await session.describeMarkers()).toEqual(['OK A 14:32:08:00']);
    expect(activity.getStartCount()).toBe(1);
  });

  it('commits a marker before it calls the system', async () => {
    const { session, activity } = await startRecording();
    const updateSpy = jest.spyOn(activity, 'update');

    await session.tapButton('OK');

    expect(updateSpy).not.toHaveBeenCalled();
  });

  it('repeats a failed update at the next refresh', async () => {
    const { session, activity } = await startRecording();
    jest.spyOn(activity, 'update').mockRejectedValueOnce(new Error('The update failed'));

    await session.tapButton('OK');
    await jest.advanceTimersByTimeAsync(60_001);

    expect(activity.getContent().markerCountLabel).toBe('1 marker');
  });

  it('ends an activity whose start was still waiting for the permission at the stop', async () => {
    const app = await launchTestApp();
    const { sessionId } = await createTestSession(app);
    const activity = app.adapters.liveActivity;
    const startActivity = activity.start;
    activity.start = (content) =>
      new Promise((resolve) => setTimeout(() => resolve(startActivity(content)), 5000));
    await app.services.recording.startRecording(sessionId);
    await flushRefresh();

    await app.services.recording.stopRecording(sessionId);
    await jest.advanceTimersByTimeAsync(5000);

    expect([activity.getStartCount(), activity.isVisible()]).toEqual([1, false]);
  });
});
