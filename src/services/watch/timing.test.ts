import { createTestSession } from '../../../tests/support/testApp';
import {
  advanceSeconds,
  deliverEvents,
  launchWatchApp,
  reconnectWatch,
} from '../../../tests/support/watchApp';

const HOUR_MS = 3_600_000;

describe('clock offset', () => {
  it('sends five pings a minute while the watch is reachable', async () => {
    const { watch } = await launchWatchApp();
    const sendMessage = jest.spyOn(watch, 'sendMessage');

    await advanceSeconds(120);

    expect(sendMessage.mock.calls.map(([text]) => JSON.parse(text).type)).toEqual(Array(10).fill('ping'));
  });

  it('sends no ping while the watch is unreachable', async () => {
    const { watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    const sendMessage = jest.spyOn(watch, 'sendMessage');

    await advanceSeconds(120);

    expect(sendMessage).not.toHaveBeenCalled();
  });

  it('removes the drift of a 12 h outage', async () => {
    const { app, session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    app.adapters.clock.sleepDevice(8 * HOUR_MS);
    watch.tapButton('OK');
    app.adapters.clock.sleepDevice(4 * HOUR_MS);

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 18:00:01:00']);
  });

  it('holds a backlog back until the offset can be measured', async () => {
    const { app, session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    app.adapters.clock.sleepDevice(8 * HOUR_MS);

    await deliverEvents(watch, [{ eventId: 'tap', type: 'OK', time: watch.readTime() }]);

    expect(await session.describeMarkers()).toEqual([]);
  });

  it('uses the offset of the earlier boot for a tap from before a watch reboot', async () => {
    const { app, session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    watch.tapButton('OK');
    await advanceSeconds(30);
    watch.rebootWatch();
    app.adapters.clock.shiftWallClock(HOUR_MS);

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00']);
  });

  it('uses wall time for a boot of the watch that was never measured', async () => {
    const { session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    watch.rebootWatch();
    await advanceSeconds(30);
    watch.tapButton('OK');
    await advanceSeconds(30);
    watch.rebootWatch();

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:31:00']);
  });

  it('keeps the time of a queued tap across a reboot of the phone', async () => {
    const { app, session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    await advanceSeconds(10);
    watch.tapButton('OK');
    app.adapters.clock.rebootDevice(60_000);
    await app.relaunch();

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:11:00']);
  });
});

describe('a queued tap', () => {
  async function queueTap(draft?) {
    const watchApp = await launchWatchApp(draft);
    watchApp.watch.setStatus('unreachable');
    watchApp.watch.tapButton('OK');
    await advanceSeconds(5);
    return watchApp;
  }

  it('uses the sync source from before a recalibration', async () => {
    const { session, watch } = await queueTap();
    await session.setClock('15:00:00:00');

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00']);
  });

  it('goes to the session that was active at the tap', async () => {
    const { app, session, watch } = await queueTap();
    await createTestSession(app, { name: 'Day 2' });

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00']);
  });

  it('goes to the cameras that were selected at the tap', async () => {
    const { app, session, watch } = await queueTap({ cameraMode: 'dual' });
    await app.services.sessions.setCameraTarget(session.sessionId, 'B');

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00', 'OK B 09:00:01:00']);
  });

  it('moves back by the reaction time that was set at the tap', async () => {
    const { app, session, watch } = await launchWatchApp();
    await app.services.settings.updateSettings({ reactionTimeSeconds: 2 });
    watch.setStatus('unreachable');
    await advanceSeconds(5);
    watch.tapButton('OK');
    await advanceSeconds(5);
    await app.services.settings.updateSettings({ reactionTimeSeconds: 5 });

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:04:00']);
  });
});
