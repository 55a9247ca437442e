import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

/** A RANGE ends after 2 s, unless `isOpen`. */
async function launchWithMarker(type, { startTimecode = '10:00:00:00', isOpen = false } = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await session.setClock(startTimecode);
  const markerId = (await session.tapButton(type)).markers[0].id;
  await jest.advanceTimersByTimeAsync(2000);
  if (type === 'RANGE' && !isOpen) await session.tapButton(type);
  return { app, session, markerId, markers: app.services.markers };
}

it('keeps the start of a range that becomes a point', async () => {
  const { session, markerId, markers } = await launchWithMarker('RANGE');
  await markers.changeType(markerId, 'OK');
  expect(await session.describeMarkers()).toEqual(['OK A 10:00:00:00']);
});

it('gives a point that becomes a range no length', async () => {
  const { session, markerId, markers } = await launchWithMarker('OK');
  await markers.changeType(markerId, 'RANGE');
  expect(await session.describeMarkers()).toEqual(['RANGE A 10:00:00:00 10:00:00:00']);
});

it('moves the start of a range back over midnight and keeps its end', async () => {
  const { session, markerId, markers } = await launchWithMarker('RANGE', { startTimecode: '00:00:00:00' });
  await markers.shiftEdge(markerId, 'start', -1);
  expect(await session.describeMarkers()).toEqual(['RANGE A 23:59:59:24 00:00:02:00']);
});

it.each([
  ['start', 75, 'RANGE A 10:00:02:00 10:00:02:00'],
  ['end', -75, 'RANGE A 10:00:00:00 10:00:00:00'],
])('stops the %s of a range at its other edge', async (edge, deltaFrames, expected) => {
  const { session, markerId, markers } = await launchWithMarker('RANGE');
  await markers.shiftEdge(markerId, edge, deltaFrames);
  expect(await session.describeMarkers()).toEqual([expected]);
});

it('ends an open range at the tap after its start was moved', async () => {
  const { session, markerId, markers } = await launchWithMarker('RANGE', { isOpen: true });
  await markers.shiftEdge(markerId, 'start', -25);
  await session.tapButton('RANGE');
  expect(await session.describeMarkers()).toEqual(['RANGE A 09:59:59:00 10:00:02:00']);
});

it('restores a deleted open range as ended at the delete', async () => {
  const { session, markerId, markers } = await launchWithMarker('RANGE', { isOpen: true });
  await markers.deleteMarker(markerId);
  await jest.advanceTimersByTimeAsync(2000);
  await markers.restoreMarker(markerId);
  expect(await session.describeMarkers()).toEqual(['RANGE A 10:00:00:00 10:00:02:00']);
});

it("leaves a deleted marker out of the session's count", async () => {
  const { app, session, markerId, markers } = await launchWithMarker('OK');
  await markers.deleteMarker(markerId);
  expect((await app.services.sessions.getSession(session.sessionId)).markerCount).toBe(0);
});

it('stores a note that looks like SQL as text', async () => {
  const { markerId, markers } = await launchWithMarker('OK');
  const note = `'); DROP TABLE markers; -- "良い" 🎬\n`;
  await markers.saveNote(markerId, note);
  expect((await markers.getMarker(markerId)).marker.note).toBe(note);
});

it('keeps the text after a NUL character in a note', async () => {
  const { markerId, markers } = await launchWithMarker('OK');
  await markers.saveNote(markerId, 'Boom\0 in shot');
  expect((await markers.getMarker(markerId)).marker.note).toBe('Boom in shot');
});

it('rejects a note of 2,001 characters', async () => {
  const { markerId, markers } = await launchWithMarker('OK');
  await expect(markers.saveNote(markerId, 'a'.repeat(2001))).rejects.toMatchObject({ code: 'noteTooLong' });
});
