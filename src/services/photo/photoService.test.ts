import { createTestSession, launchTestApp } from '../../../tests/support/testApp';
import { parseTimecode } from '../../domain/timecode';
import { CAPTURE_TIMEOUT_MS } from './capture';
import { RECOGNITION_TIMEOUT_MS } from './photoService';

/** The slate reads 10:00:00:00 at 25 fps, and no time has passed. */
async function createPhotoSession(draft = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  const { camera, textRecognition } = app.adapters;
  const { photo } = app.services;
  camera.setSlateTimecode('10:00:00:00', '25');
  return {
    ...session,
    app,
    camera,
    textRecognition,
    photo,
    getStep: () => photo.store.getState().step,
    async pressShutter(elapsedMs = 1000) {
      void photo.readDisplay(camera, '25');
      await jest.advanceTimersByTimeAsync(elapsedMs);
    },
    confirmBestCandidate: (label = 'A') =>
      photo.confirmTimecode(session.cameraIds[label], photo.store.getState().step.candidates.frameCounts[0]),
  };
}

describe('reference time', () => {
  it('is the shutter moment, however long recognition and confirmation take', async () => {
    const { textRecognition, pressShutter, confirmBestCandidate, readClock } = await createPhotoSession();
    textRecognition.setDurationMs(5000);

    await pressShutter(90_000);
    await confirmBestCandidate();

    expect(await readClock()).toBe('10:01:30:00');
  });

  it('follows the EXIF time when the exposure lags the call', async () => {
    const { camera, pressShutter, confirmBestCandidate, readClock } = await createPhotoSession();
    camera.setExposureDelayMs(400);

    await pressShutter(2000);
    await confirmBestCandidate();

    expect(await readClock()).toBe('10:00:02:00');
  });

  it('includes device sleep before the confirmation', async () => {
    const { app, pressShutter, confirmBestCandidate, readClock } = await createPhotoSession();
    await pressShutter();

    app.adapters.clock.sleepDevice(600_000);
    await confirmBestCandidate();

    expect(await readClock()).toBe('10:10:01:00');
  });

  it('applies to a typed value too', async () => {
    const { camera, photo, cameraIds, pressShutter, readClock } = await createPhotoSession();
    camera.setSubject('blankPaper');

    await pressShutter(20_000);
    await photo.confirmTimecode(cameraIds.A, parseTimecode('14:00:00:00', '25'));

    expect(await readClock()).toBe('14:00:20:00');
  });
});

it('calibrates only the chosen camera', async () => {
  const { pressShutter, confirmBestCandidate, readClock } = await createPhotoSession({ cameraMode: 'dual' });

  await pressShutter();
  await confirmBestCandidate('B');

  expect([await readClock('A'), await readClock('B')]).toEqual(['09:00:01:00', '10:00:01:00']);
});

it('takes one photo for a double tap', async () => {
  const { camera, pressShutter } = await createPhotoSession();

  await Promise.all([pressShutter(0), pressShutter(1000)]);

  expect(camera.getStoredPhotoCount()).toBe(1);
});

describe('failures', () => {
  it.each(['failing', 'hanging'])('reports a %s camera', async (condition) => {
    const { camera, pressShutter, getStep } = await createPhotoSession();
    camera.setCondition(condition);

    await pressShutter(CAPTURE_TIMEOUT_MS);

    expect(getStep().name).toBe('captureFailed');
  });

  it('keeps the photo for typing when recognition times out', async () => {
    const { textRecognition, pressShutter, getStep } = await createPhotoSession();
    textRecognition.setDurationMs(2 * RECOGNITION_TIMEOUT_MS);

    await pressShutter(RECOGNITION_TIMEOUT_MS + 1000);

    expect(getStep()).toMatchObject({ name: 'reviewing', candidates: null });
  });

  it('keeps the shutter time for a retry when the write fails', async () => {
    const { app, pressShutter, confirmBestCandidate, readClock } = await createPhotoSession();
    await pressShutter();
    app.adapters.database.setFault('diskFull');
    await expect(confirmBestCandidate()).rejects.toMatchObject({ code: 'diskFull' });

    app.adapters.database.setFault(null);
    await jest.advanceTimersByTimeAsync(4000);
    await confirmBestCandidate();

    expect(await readClock()).toBe('10:00:05:00');
  });
});

describe('deletion', () => {
  it('follows the confirmation', async () => {
    const { camera, pressShutter, confirmBestCandidate } = await createPhotoSession();

    await pressShutter();
    await confirmBestCandidate();

    expect(camera.getStoredPhotoCount()).toBe(0);
  });

  it.each([
    ['capturing', 50],
    ['recognizing', 300],
    ['reviewing', 1000],
  ])('follows a discard while %s', async (expectedStepName, elapsedMs) => {
    const { camera, photo, pressShutter, getStep } = await createPhotoSession();
    await pressShutter(elapsedMs);
    expect(getStep().name).toBe(expectedStepName);

    photo.discardPhoto();
    await jest.advanceTimersByTimeAsync(1000);

    expect([getStep().name, camera.getStoredPhotoCount()]).toEqual(['aiming', 0]);
  });

  it('covers a photo that arrives after the timeout', async () => {
    const { camera, pressShutter } = await createPhotoSession();
    camera.setExposureDelayMs(CAPTURE_TIMEOUT_MS);

    await pressShutter(CAPTURE_TIMEOUT_MS + 1000);

    expect(camera.getStoredPhotoCount()).toBe(0);
  });

  it('covers a photo that a kill left behind, at the next launch', async () => {
    const { app, camera, pressShutter } = await createPhotoSession();
    await pressShutter();

    await app.relaunch();

    expect(camera.getStoredPhotoCount()).toBe(0);
  });
});
