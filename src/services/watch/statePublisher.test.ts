import { formatWatchTimecode, getPhoneMs } from '../../../dev/watch/watchDisplay';
import { advanceSeconds, launchWatchApp, reconnectWatch } from '../../../tests/support/watchApp';

function readWatchTimecode(watch) {
  const { session, offset } = watch.store.getState().state;
  return formatWatchTimecode(session, getPhoneMs(offset, watch.readTime()));
}

it("shows camera A's timecode", async () => {
  const { watch } = await launchWatchApp({ cameraMode: 'dual' });

  expect(readWatchTimecode(watch)).toBe('10:00:01:00');
});

it("shows camera B's timecode when B is the only target", async () => {
  const { app, session, watch } = await launchWatchApp({ cameraMode: 'dual' });

  await app.services.sessions.setCameraTarget(session.sessionId, 'B');

  expect(readWatchTimecode(watch)).toBe('09:00:01:00');
});

it('corrects the drift of the display', async () => {
  const { watch } = await launchWatchApp();

  await advanceSeconds(3600);

  expect(readWatchTimecode(watch)).toBe('11:00:01:00');
});

it('keeps the timecode through a reboot of the watch', async () => {
  const { watch } = await launchWatchApp();
  watch.setStatus('unreachable');

  watch.rebootWatch();

  expect(readWatchTimecode(watch)).toBe('10:00:01:00');
});

it('delivers on reconnect a change that the watch missed', async () => {
  const { app, session, watch } = await launchWatchApp();
  watch.setStatus('unreachable');
  await app.services.recording.startRecording(session.sessionId);

  await reconnectWatch(watch);

  expect(watch.store.getState().state.session.isRecording).toBe(true);
});

it('publishes the haptics setting', async () => {
  const { app, watch } = await launchWatchApp();

  await app.services.settings.updateSettings({ isHapticsEnabled: false });

  expect(watch.store.getState().state.isHapticsEnabled).toBe(false);
});

it('publishes no session after the only one is deleted', async () => {
  const { app, session, watch } = await launchWatchApp();

  await app.services.sessions.deleteSession(session.sessionId);

  expect(watch.store.getState().state.session).toBeNull();
});

it('publishes nothing for a point marker or an unchanged offset', async () => {
  const { session, watch } = await launchWatchApp();
  const updateContext = jest.spyOn(watch, 'updateContext');

  await session.tapButton('OK');
  await advanceSeconds(120);

  expect(updateContext).not.toHaveBeenCalled();
});

it.each(['unsupported', 'notPaired', 'appNotInstalled'])(
  'publishes nothing in the status %s',
  async (status) => {
    const { app, session, watch } = await launchWatchApp();
    watch.setStatus(status);
    const updateContext = jest.spyOn(watch, 'updateContext');

    await app.services.recording.startRecording(session.sessionId);

    expect(updateContext).not.toHaveBeenCalled();
  },
);
