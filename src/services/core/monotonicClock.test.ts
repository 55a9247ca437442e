import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

const MINUTE_MS = 60_000;

async function launchCalibratedApp() {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await session.setClock('10:00:00:00');
  return { app, session, clock: app.adapters.clock };
}

it('counts 20 minutes of device sleep', async () => {
  const { session, clock } = await launchCalibratedApp();
  clock.sleepDevice(20 * MINUTE_MS);
  expect(await session.readClock()).toBe('10:20:00:00');
});

it('keeps running through a kill', async () => {
  const { app, session, clock } = await launchCalibratedApp();
  app.kill();
  clock.sleepDevice(20 * MINUTE_MS);
  await app.relaunch();
  expect(await session.readClock()).toBe('10:20:00:00');
});

it.each([true, false])(
  'continues by the wall clock after a reboot (boot id available: %s)',
  async (hasBootId) => {
    const { app, session, clock } = await launchCalibratedApp();
    clock.setHasBootId(hasBootId);
    clock.rebootDevice(20 * MINUTE_MS);
    await app.relaunch();
    expect(await session.readClock()).toBe('10:20:20:00');
  },
);

it('detects a second reboot without a boot id, although the counter has passed the stored one', async () => {
  const { app, session, clock } = await launchCalibratedApp();
  clock.setHasBootId(false);
  clock.rebootDevice(0);
  await app.relaunch();
  clock.rebootDevice(10 * MINUTE_MS);
  clock.sleepDevice(5 * MINUTE_MS);
  await app.relaunch();
  expect(await session.readClock()).toBe('10:15:40:00');
});

it('ignores a change of time zone', async () => {
  const { app, session, clock } = await launchCalibratedApp();
  clock.setUtcOffsetMinutes(540);
  await app.relaunch();
  await app.services.sessions.openSession(session.sessionId);
  expect(await session.readClock()).toBe('10:00:00:00');
});

it('ignores a change of the wall clock', async () => {
  const { app, session, clock } = await launchCalibratedApp();
  clock.shiftWallClock(-90 * MINUTE_MS);
  await app.relaunch();
  expect(await session.readClock()).toBe('10:00:00:00');
});

it('keeps markers in order when the wall clock is set back across a reboot', async () => {
  const { app, session, clock } = await launchCalibratedApp();
  clock.sleepDevice(MINUTE_MS);
  await session.tapButton('OK');
  clock.rebootDevice(0);
  clock.shiftWallClock(-90 * MINUTE_MS);
  await app.relaunch();
  await session.tapButton('NG');
  expect(await session.describeMarkers()).toEqual(['OK A 10:01:00:00', 'NG A 10:01:00:00']);
});

it.each([
  ['300 ms old', -300, -300],
  ['in the future', 50, 0],
  ['from another clock', -1e9, 0],
  ['missing', NaN, 0],
])('times a touch whose timestamp is %s', async (_description, timestampShiftMs, expectedShiftMs) => {
  const { clock } = (await launchTestApp()).services;
  expect(clock.getEventTimeMs(performance.now() + timestampShiftMs) - clock.getNowMs()).toBe(expectedShiftMs);
});
