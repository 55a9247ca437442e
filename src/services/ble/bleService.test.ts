import { launchBleSession, LOCK_DURATION_MS } from '../../../tests/support/bleSession';
import { createTestSession } from '../../../tests/support/testApp';
import { FRAME_RATES } from '../../domain/timecode';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

describe.each(['tentacle-1', 'blackmagic-1'])('following %s', (deviceId) => {
  it.each(FRAME_RATES)('locks to within a frame at %s', async (frameRate) => {
    const { ble, lockToDevice, measureErrorFrames } = await launchBleSession({ frameRate });
    ble.updateDevice(deviceId, { frameRate });

    await lockToDevice(deviceId);

    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('reports the rate and the battery', async () => {
    const { lockToDevice, getDeviceState } = await launchBleSession();

    await lockToDevice(deviceId);

    expect(getDeviceState(deviceId)).toMatchObject({ rate: { nominalRate: 25 }, batteryPercent: 82 });
  });

  it('writes no source for jitter', async () => {
    const { lockToDevice, readSource } = await launchBleSession();
    await lockToDevice(deviceId);
    const { id } = await readSource();

    await advanceTime(120_000);

    expect(await readSource()).toMatchObject({ id, status: 'locked' });
  });

  it('free-runs on the same clock after a loss', async () => {
    const { ble, lockToDevice, readSource, measureErrorFrames } = await launchBleSession();
    await lockToDevice(deviceId);

    ble.updateDevice(deviceId, { isPoweredOn: false });
    await advanceTime(16_000);

    expect(await readSource()).toMatchObject({ status: 'free-running', bleDeviceId: deviceId });
    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('locks again when the device returns, and keeps the offset', async () => {
    const { app, session, ble, lockToDevice, readSource } = await launchBleSession();
    await lockToDevice(deviceId);
    await app.services.calibration.applyOffset(session.cameraIds.A, 3);
    ble.updateDevice(deviceId, { isPoweredOn: false });
    await advanceTime(60_000);

    ble.updateDevice(deviceId, { isPoweredOn: true });
    await advanceTime(5000 + LOCK_DURATION_MS);

    expect(await readSource()).toMatchObject({ status: 'locked', offsetFrames: 3 });
  });

  it('follows a jam sync', async () => {
    const { ble, lockToDevice, measureErrorFrames } = await launchBleSession();
    await lockToDevice(deviceId);

    ble.setTimecode(deviceId, '01:00:00:00');
    await advanceTime(LOCK_DURATION_MS);

    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('stays locked across midnight', async () => {
    const { ble, lockToDevice, readSource, measureErrorFrames } = await launchBleSession();
    ble.setTimecode(deviceId, '23:59:50:00');
    await lockToDevice(deviceId);
    const { id } = await readSource();

    await advanceTime(30_000);

    expect(await readSource()).toMatchObject({ id, status: 'locked' });
    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('does not move the clock for malformed packets', async () => {
    const { session, ble, lockToDevice } = await launchBleSession();
    ble.updateDevice(deviceId, { isMalformed: true });

    await lockToDevice(deviceId);

    expect(await session.readClock()).toBe('09:00:03:00');
  });

  it('does not move the clock for a stall', async () => {
    const { ble, lockToDevice, measureErrorFrames } = await launchBleSession();
    await lockToDevice(deviceId);

    ble.updateDevice(deviceId, { extraDelayMs: 300 });
    await advanceTime(2000);

    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('corrects a lock on late packets with the first prompt one', async () => {
    const { ble, lockToDevice, measureErrorFrames } = await launchBleSession();
    ble.updateDevice(deviceId, { extraDelayMs: 300 });
    await lockToDevice(deviceId);

    ble.updateDevice(deviceId, { extraDelayMs: 0 });
    await advanceTime(700);

    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('locks again after a relaunch', async () => {
    const { app, ble, lockToDevice, measureErrorFrames } = await launchBleSession();
    await lockToDevice(deviceId);
    ble.setTimecode(deviceId, '20:00:00:00');

    await app.relaunch();
    await advanceTime(LOCK_DURATION_MS);

    expect(await measureErrorFrames(deviceId)).toBeLessThanOrEqual(1);
  });

  it('releases the radio in the background', async () => {
    const { app, ble, lockToDevice, readSource } = await launchBleSession();
    await lockToDevice(deviceId);

    app.adapters.lifecycle.setForeground(false);
    await advanceTime(10_000);

    expect([ble.isScanning(), ble.getConnectedDeviceIds()]).toEqual([false, []]);
    expect((await readSource()).status).toBe('free-running');
  });

  it('locks again in the foreground', async () => {
    const { app, lockToDevice, readSource } = await launchBleSession();
    await lockToDevice(deviceId);
    app.adapters.lifecycle.setForeground(false);
    await advanceTime(60_000);

    app.adapters.lifecycle.setForeground(true);
    await advanceTime(LOCK_DURATION_MS);

    expect((await readSource()).status).toBe('locked');
  });

  it.each(['off', 'denied'])(
    'is lost while Bluetooth is %s, and locks again afterwards',
    async (radioState) => {
      const { ble, lockToDevice, readSource } = await launchBleSession();
      await lockToDevice(deviceId);

      ble.setRadioState(radioState);
      await advanceTime(100);
      const statusWithoutRadio = (await readSource()).status;
      ble.setRadioState('on');
      await advanceTime(LOCK_DURATION_MS);

      expect([statusWithoutRadio, (await readSource()).status]).toEqual(['lost', 'locked']);
    },
  );

  it('releases the radio when another calibration replaces the device', async () => {
    const { session, ble, lockToDevice } = await launchBleSession();
    await lockToDevice(deviceId);

    await session.setClock('05:00:00:00');
    await advanceTime(2000);

    expect([ble.isScanning(), ble.getConnectedDeviceIds()]).toEqual([false, []]);
    expect(await session.readClock()).toBe('05:00:02:00');
  });

  it('feeds both cameras from one device', async () => {
    const { ble, lockToDevice, measureErrorFrames } = await launchBleSession({ cameraMode: 'dual' });
    await lockToDevice(deviceId, 'A');

    await lockToDevice(deviceId, 'B');

    expect(await measureErrorFrames(deviceId, 'B')).toBeLessThanOrEqual(1);
    expect([...ble.getScanStartTimes(), ...ble.getConnectionAttemptTimes()]).toHaveLength(1);
  });
});

describe('the choice of device', () => {
  it('shows no permission prompt without a chosen device', async () => {
    const { app, ble } = await launchBleSession();

    await app.relaunch();
    await advanceTime(10_000);

    expect(ble.hasPrompted()).toBe(false);
  });

  it('gives each camera its own Tentacle on one scan', async () => {
    const { ble, lockToDevice, measureErrorFrames } = await launchBleSession({ cameraMode: 'dual' });

    await lockToDevice('tentacle-1', 'A');
    await lockToDevice('tentacle-2', 'B');

    const errorsFrames = [
      await measureErrorFrames('tentacle-1', 'A'),
      await measureErrorFrames('tentacle-2', 'B'),
    ];
    expect(Math.max(...errorsFrames)).toBeLessThanOrEqual(1);
    expect(ble.getScanStartTimes()).toHaveLength(1);
  });

  it('starts a new calibration for another device', async () => {
    const { app, session, lockToDevice, readSource } = await launchBleSession();
    await lockToDevice('tentacle-1');
    await app.services.calibration.applyOffset(session.cameraIds.A, 3);

    await lockToDevice('tentacle-2');

    expect(await readSource()).toMatchObject({
      bleDeviceId: 'tentacle-2',
      offsetFrames: 0,
      status: 'locked',
    });
  });

  it('stops listening when another session opens', async () => {
    const { app, ble, lockToDevice, readSource } = await launchBleSession();
    await lockToDevice('tentacle-1');

    await createTestSession(app);
    await advanceTime(LOCK_DURATION_MS);

    expect([ble.isScanning(), (await readSource()).status]).toEqual([false, 'free-running']);
  });

  it('keeps listening for a recording session when another session opens', async () => {
    const { app, session, lockToDevice, readSource } = await launchBleSession();
    await lockToDevice('tentacle-1');
    await app.services.recording.startRecording(session.sessionId);

    await createTestSession(app);
    await advanceTime(20_000);

    expect((await readSource()).status).toBe('locked');
  });
});
