import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

/** Marks `type` at 09:00:00:00 on the uncalibrated clock, and lets 10 s pass. */
async function launchWithMarker(type = 'OK', draft = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  const [marker] = (await session.tapButton(type)).markers;
  await jest.advanceTimersByTimeAsync(10_000);
  return { app, session, marker, correction: app.services.correction, cameraId: session.cameraIds.A };
}

it('reports the difference and the markers of the previous calibration', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('09:00:10:14');
  expect(await correction.findOffer(cameraId)).toMatchObject({ differenceFrames: 14, markerCount: 1 });
});

it('offers nothing when the new calibration agrees with the clock', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('09:00:10:00');
  expect(await correction.findOffer(cameraId)).toBeNull();
});

it('offers nothing after the user has declined', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('14:00:10:00');
  await correction.declineOffer(await correction.findOffer(cameraId));
  expect(await correction.findOffer(cameraId)).toBeNull();
});

it('corrects one camera and leaves the other', async () => {
  const { session, correction, cameraId } = await launchWithMarker('OK', { cameraMode: 'dual' });
  await session.setClock('14:00:10:00');
  await correction.applyCorrection(cameraId);
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00', 'OK B 09:00:00:00']);
});

it('keeps a manual adjustment', async () => {
  const { app, session, marker, correction, cameraId } = await launchWithMarker();
  await app.services.markers.shiftEdge(marker.id, 'start', 3);
  await session.setClock('14:00:10:00');
  await correction.applyCorrection(cameraId);
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:03']);
});

it('includes the frames that the user nudged after calibrating', async () => {
  const { app, session, correction, cameraId } = await launchWithMarker();
  await session.setClock('14:00:10:00');
  await app.services.calibration.nudgeOffset(cameraId, 2);
  await correction.applyCorrection(cameraId);
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:02']);
});

it('moves a range across midnight whole', async () => {
  const { session, correction, cameraId } = await launchWithMarker('RANGE');
  await session.tapButton('RANGE');
  await session.setClock('00:00:05:00');
  await correction.applyCorrection(cameraId);
  expect(await session.describeMarkers()).toEqual(['RANGE A 23:59:55:00 00:00:05:00']);
});

it('ends a corrected open range on the corrected clock', async () => {
  const { session, correction, cameraId } = await launchWithMarker('RANGE');
  await session.setClock('14:00:10:00');
  await correction.applyCorrection(cameraId);
  await session.tapButton('RANGE');
  expect(await session.describeMarkers()).toEqual(['RANGE A 14:00:00:00 14:00:10:00']);
});

it('corrects a tap that is delivered after the correction', async () => {
  const { app, session, marker, correction, cameraId } = await launchWithMarker();
  await session.setClock('14:00:10:00');
  await correction.applyCorrection(cameraId);
  await app.services.marking.markTap(
    { id: session.sessionId, cameraTarget: 'both' },
    'NG',
    marker.monotonicMs + 1000,
  );
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00', 'NG A 14:00:01:00']);
});

it('aligns markers that were made under different offsets', async () => {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await session.setClock('10:00:00:00');
  await session.tapButton('OK');
  await jest.advanceTimersByTimeAsync(1000);
  await app.services.calibration.applyOffset(session.cameraIds.A, 100);
  await session.tapButton('NG');
  await session.setClock('14:00:01:00');
  await app.services.correction.applyCorrection(session.cameraIds.A);
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00', 'NG A 14:00:01:00']);
});

it('reaches past a calibration that was retaken before any marker', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('04:00:10:00');
  await session.setClock('14:00:10:00');
  await correction.applyCorrection(cameraId);
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00']);
});

it('reports the difference that the markers would move by, after a retaken calibration', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('09:01:10:00');
  await session.setClock('09:01:10:01');
  expect(await correction.findOffer(cameraId)).toMatchObject({ differenceFrames: 1501, markerCount: 1 });
});

it('corrects corrected markers again', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  for (const timecodeText of ['04:00:10:00', '14:00:10:00']) {
    await session.setClock(timecodeText);
    await correction.applyCorrection(cameraId);
  }
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00']);
});

it('applies once for two quick confirmations', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('14:00:10:00');
  await Promise.all([correction.applyCorrection(cameraId), correction.applyCorrection(cameraId)]);
  expect(await session.describeMarkers()).toEqual(['OK A 14:00:00:00']);
});

it('undoes once for two quick undos', async () => {
  const { session, correction, cameraId } = await launchWithMarker();
  await session.setClock('14:00:10:00');
  const plan = await correction.applyCorrection(cameraId);
  await Promise.all([correction.undoCorrection(plan), correction.undoCorrection(plan)]);
  expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
});

it('changes nothing when its transaction fails', async () => {
  const { app, session, correction, cameraId } = await launchWithMarker();
  await session.setClock('14:00:10:00');
  app.adapters.database.setFault('diskFull');
  await expect(correction.applyCorrection(cameraId)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
});
