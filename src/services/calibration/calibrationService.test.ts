import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

async function launchSession() {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  const getCamera = () => app.services.stores.session.getState().activeSession.cameras[0];
  return { session, getCamera, calibration: app.services.calibration, cameraId: session.cameraIds.A };
}

it('replaces an offset instead of adding to it', async () => {
  const { session, calibration, cameraId } = await launchSession();
  await calibration.applyOffset(cameraId, 25);
  await calibration.applyOffset(cameraId, 50);
  expect(await session.readClock()).toBe('09:00:02:00');
});

it('counts each of several quick nudges', async () => {
  const { session, calibration, cameraId } = await launchSession();
  await Promise.all([1, 1, 1].map((deltaFrames) => calibration.nudgeOffset(cameraId, deltaFrames)));
  expect(await session.readClock()).toBe('09:00:00:03');
});

it('turns an uncalibrated camera into an Offset source, also for +0', async () => {
  const { getCamera, calibration, cameraId } = await launchSession();
  await calibration.applyOffset(cameraId, 0);
  expect(getCamera().source.kind).toBe('offset');
});

it('keeps the kind of a photo source under an offset', async () => {
  const { getCamera, calibration, cameraId } = await launchSession();
  await calibration.calibrateCamera(cameraId, 'photo', { refTimecodeFrames: 0, refMonotonicMs: 0 });
  await calibration.applyOffset(cameraId, 3);
  expect(getCamera().source).toMatchObject({ kind: 'photo', offsetFrames: 3 });
});

it('starts a new calibration at offset 0', async () => {
  const { session, calibration, cameraId } = await launchSession();
  await calibration.applyOffset(cameraId, 25);
  await session.setClock('14:00:00:00');
  expect(await session.readClock()).toBe('14:00:00:00');
});

it("stops the camera's live input on a new calibration", async () => {
  const { session, getCamera, calibration, cameraId } = await launchSession();
  await calibration.setCameraInput(cameraId, { kind: 'ltc' });
  await session.setClock('14:00:00:00');
  expect(getCamera().input).toBeNull();
});
