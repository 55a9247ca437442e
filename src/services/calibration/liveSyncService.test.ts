import { createTestSession, launchTestApp } from '../../../tests/support/testApp';
import { parseTimecode } from '../../domain/timecode';

/** Locks camera A at 14:00:00:00. The LTC service is stopped, so every report comes from the test. */
async function launchLockedCamera() {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  const cameraId = session.cameraIds.A;
  const { calibration, liveSync, clock, ltc } = app.services;
  ltc.stop();
  await calibration.setCameraInput(cameraId, { kind: 'ltc' });

  async function reportLock(timecodeText, ageMs = 0) {
    const refTimecodeFrames = parseTimecode(timecodeText, '25');
    liveSync.reportLock(cameraId, { refTimecodeFrames, refMonotonicMs: clock.getNowMs() - ageMs });
    await jest.advanceTimersByTimeAsync(0);
  }
  const getSource = async () => (await app.services.sessions.getSession(session.sessionId)).cameras[0].source;

  await reportLock('14:00:00:00');
  return { app, session, cameraId, reportLock, getSource };
}

it('refines the clock by less than a frame without a new source', async () => {
  const { session, reportLock, getSource } = await launchLockedCamera();
  const { id } = await getSource();
  await reportLock('13:59:59:24', 20);
  expect([(await getSource()).id, await session.readClock()]).toEqual([id, '13:59:59:24']);
});

it('stores a reference that has moved a frame, in the same calibration', async () => {
  const { reportLock, getSource } = await launchLockedCamera();
  const { calibrationId, refTimecodeFrames } = await getSource();
  await reportLock('14:00:00:01');
  expect(await getSource()).toMatchObject({ calibrationId, refTimecodeFrames: refTimecodeFrames + 1 });
});

it('starts a new calibration at a timecode jump', async () => {
  const { reportLock, getSource } = await launchLockedCamera();
  const { calibrationId } = await getSource();
  await reportLock('15:00:00:00');
  expect((await getSource()).calibrationId).not.toBe(calibrationId);
});

it('flags a timecode jump in the correction offer, and not the first lock', async () => {
  const { app, cameraId, reportLock } = await launchLockedCamera();
  const firstOffer = await app.services.correction.findOffer(cameraId);
  await reportLock('15:00:00:00');
  const jumpOffer = await app.services.correction.findOffer(cameraId);
  expect([firstOffer.isTimecodeJump, jumpOffer.isTimecodeJump]).toEqual([false, true]);
});

it('measures a jump from the clock before it, although the markers are on an earlier one', async () => {
  const { app, session, cameraId, reportLock } = await launchLockedCamera();
  await session.tapButton('OK');
  await reportLock('15:00:00:00');
  await reportLock('15:00:10:00');
  expect((await app.services.correction.findOffer(cameraId)).jumpFrames).toBe(250);
});

it('keeps the offset through a loss and a relock', async () => {
  const { app, session, cameraId, reportLock } = await launchLockedCamera();
  await app.services.calibration.applyOffset(cameraId, 2);
  app.services.liveSync.reportLoss(cameraId, 'free-running');
  await reportLock('14:00:00:00');
  expect(await session.readClock()).toBe('14:00:00:02');
});

it('does not let a late report overrule a newer calibration', async () => {
  const { session, reportLock } = await launchLockedCamera();
  await Promise.all([session.setClock('01:00:00:00'), reportLock('15:00:00:00')]);
  expect(await session.readClock()).toBe('01:00:00:00');
});

it('times a tap made on a full disk by the jump that could not be stored before it', async () => {
  const { app, session, reportLock } = await launchLockedCamera();
  app.adapters.database.setFault('diskFull');
  await reportLock('15:00:00:00');
  await jest.advanceTimersByTimeAsync(400);
  await session.tapButton('OK');
  app.adapters.database.setFault(null);

  await app.services.marking.retryFailedTaps();

  expect(await session.describeMarkers()).toEqual(['OK A 15:00:00:10']);
});

describe('after a jump and a tap on a full disk', () => {
  async function launchWithUnstoredJump() {
    const camera = await launchLockedCamera();
    camera.app.adapters.database.setFault('diskFull');
    await camera.reportLock('15:00:00:00');
    await jest.advanceTimersByTimeAsync(400);
    await camera.session.tapButton('OK');
    await jest.advanceTimersByTimeAsync(400);
    return camera;
  }

  async function freeDisk(app) {
    app.adapters.database.setFault(null);
    await app.services.marking.retryFailedTaps();
    await jest.advanceTimersByTimeAsync(1000);
  }

  it('keeps the jump when the user leaves the app to free space', async () => {
    const { app, session } = await launchWithUnstoredJump();
    app.adapters.lifecycle.setForeground(false);

    await freeDisk(app);

    expect(await session.describeMarkers()).toEqual(['OK A 15:00:00:10']);
  });

  it('does not time the tap by a second jump', async () => {
    const { app, session, reportLock } = await launchWithUnstoredJump();
    await reportLock('16:00:00:00');

    await freeDisk(app);

    expect(await session.describeMarkers()).toEqual(['OK A 15:00:00:10']);
  });

  it("stores each jump once, although the tap's transaction and the retry both write it", async () => {
    const { app, reportLock } = await launchWithUnstoredJump();
    await reportLock('16:00:00:00');

    await freeDisk(app);

    expect(app.database.queryRows("SELECT id FROM sync_sources WHERE kind = 'ltc'")).toHaveLength(3);
  });
});

it.each([
  ['a kill', (app) => app.relaunch()],
  ['going to the background', (app) => app.adapters.lifecycle.setForeground(false)],
  ['opening another session', (app) => createTestSession(app)],
])('ends the lock after %s', async (_description, interrupt) => {
  const { app, getSource } = await launchLockedCamera();
  await interrupt(app);
  await jest.advanceTimersByTimeAsync(0);
  expect((await getSource()).status).not.toBe('locked');
});
