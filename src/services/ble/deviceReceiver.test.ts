import { launchBleSession, LOCK_DURATION_MS } from '../../../tests/support/bleSession';

const CAMERA_ID = 'blackmagic-1';
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

describe('a Tentacle', () => {
  it('stays locked through a gap of 14 s', async () => {
    const { ble, lockToDevice, getDeviceState } = await launchBleSession();
    await lockToDevice('tentacle-1');

    ble.updateDevice('tentacle-1', { isPoweredOn: false });
    await advanceTime(14_000);

    expect(getDeviceState('tentacle-1').status).toBe('locked');
  });

  it('is lost when it is never heard', async () => {
    const { ble, selectDevice, getDeviceState } = await launchBleSession();
    ble.updateDevice('tentacle-1', { isPoweredOn: false });

    await selectDevice('tentacle-1');
    await advanceTime(15_100);

    expect(getDeviceState('tentacle-1').status).toBe('lost');
  });

  it('feeds a 50 fps session at half rate', async () => {
    const { session, lockToDevice } = await launchBleSession({ frameRate: '50' });

    await lockToDevice('tentacle-1');
    await advanceTime(815);

    expect(await session.readClock()).toBe('14:32:03:40');
  });
});

describe('a Blackmagic camera', () => {
  it('is retried every 5 s, without a scan', async () => {
    const { ble, lockToDevice } = await launchBleSession();
    await lockToDevice(CAMERA_ID);

    ble.updateDevice(CAMERA_ID, { isPoweredOn: false });
    await advanceTime(21_000);

    const [firstRetryMs, ...laterRetriesMs] = ble.getConnectionAttemptTimes().slice(1);
    expect(laterRetriesMs.map((retryMs) => retryMs - firstRetryMs)).toEqual([5000, 10_000, 15_000]);
    expect(ble.getScanStartTimes()).toEqual([]);
  });

  it('is lost when usable timecode stops on an open connection', async () => {
    const { ble, lockToDevice, getDeviceState } = await launchBleSession();
    await lockToDevice(CAMERA_ID);

    ble.updateDevice(CAMERA_ID, { isMalformed: true });
    await advanceTime(3200);

    expect(getDeviceState(CAMERA_ID).status).toBe('lost');
  });
});

describe('pairing', () => {
  async function startPairing() {
    const context = await launchBleSession();
    context.ble.updateDevice(CAMERA_ID, { isBonded: false });
    await context.selectDevice(CAMERA_ID);
    await advanceTime(4000);
    return context;
  }

  it('is the status while a connected camera sends nothing', async () => {
    const { getDeviceState } = await startPairing();

    expect(getDeviceState(CAMERA_ID).status).toBe('pairing');
  });

  it('ends in a lock once the camera is bonded', async () => {
    const { ble, getDeviceState } = await startPairing();

    ble.updateDevice(CAMERA_ID, { isBonded: true });
    await advanceTime(LOCK_DURATION_MS);

    expect(getDeviceState(CAMERA_ID).status).toBe('locked');
  });

  it('starts again after a minute', async () => {
    const { ble } = await startPairing();

    await advanceTime(65_000);

    expect(ble.getConnectionAttemptTimes()).toHaveLength(2);
  });

  it('keeps its connection while the PIN dialog has the app in the background', async () => {
    const { app, ble } = await startPairing();

    app.adapters.lifecycle.setForeground(false);
    await advanceTime(10_000);

    expect(ble.getConnectedDeviceIds()).toEqual([CAMERA_ID]);
  });

  it('disconnects without a lock when it completes in the background', async () => {
    const { app, ble, readSource } = await startPairing();
    app.adapters.lifecycle.setForeground(false);

    ble.updateDevice(CAMERA_ID, { isBonded: true });
    await advanceTime(LOCK_DURATION_MS);

    expect([ble.getConnectedDeviceIds(), (await readSource()).kind]).toEqual([[], 'none']);
  });
});

describe('a clip counter', () => {
  it.each(['stopped', 'running'])('that is %s never calibrates the clock', async (clipCounter) => {
    const { ble, lockToDevice, readSource, getDeviceState } = await launchBleSession();
    ble.updateDevice(CAMERA_ID, { clipCounter });

    await lockToDevice(CAMERA_ID);

    expect([getDeviceState(CAMERA_ID).status, (await readSource()).kind]).toEqual(['clipCounter', 'none']);
  });

  it('leaves a locked clock free-running on the earlier timecode', async () => {
    const { ble, lockToDevice, readSource, measureErrorFrames } = await launchBleSession();
    await lockToDevice(CAMERA_ID);

    ble.updateDevice(CAMERA_ID, { clipCounter: 'running' });
    await advanceTime(30_000);

    expect((await readSource()).status).toBe('free-running');
    expect(await measureErrorFrames(CAMERA_ID)).toBeLessThanOrEqual(1);
  });

  it('is still recognized after a reconnection in the middle of a take', async () => {
    const { ble, lockToDevice, getDeviceState } = await launchBleSession();
    ble.updateDevice(CAMERA_ID, { clipCounter: 'running' });
    await lockToDevice(CAMERA_ID);
    ble.updateDevice(CAMERA_ID, { isPoweredOn: false });
    await advanceTime(20_000);

    ble.updateDevice(CAMERA_ID, { isPoweredOn: true });
    await advanceTime(10_000);

    expect(getDeviceState(CAMERA_ID).status).toBe('clipCounter');
  });

  it('gives way to a lock when the camera shows timecode', async () => {
    const { ble, lockToDevice, getDeviceState } = await launchBleSession();
    ble.updateDevice(CAMERA_ID, { clipCounter: 'running' });
    await lockToDevice(CAMERA_ID);

    ble.updateDevice(CAMERA_ID, { clipCounter: 'off' });
    await advanceTime(1000);

    expect(getDeviceState(CAMERA_ID).status).toBe('locked');
  });
});
