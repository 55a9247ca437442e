import {
  advanceSeconds,
  deliverEvents,
  launchWatchApp,
  reconnectWatch,
} from '../../../tests/support/watchApp';

const TEN_SECOND_RANGE = 'RANGE A 10:00:01:00 10:00:11:00';

function createRangeEvent(watch, type, rangeId) {
  return { eventId: `${type} ${rangeId}`, type, rangeId, time: watch.readTime() };
}

it('writes a range that was started and ended out of range', async () => {
  const { session, watch } = await launchWatchApp();
  watch.setStatus('unreachable');
  watch.tapButton('RANGE');
  await advanceSeconds(10);
  watch.tapButton('RANGE');
  await advanceSeconds(10);

  await reconnectWatch(watch);

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE]);
});

it('applies an end that arrived before its start, across a relaunch', async () => {
  const { app, session, watch } = await launchWatchApp();
  const start = createRangeEvent(watch, 'rangeStart', 'range');
  await advanceSeconds(10);
  await deliverEvents(watch, [createRangeEvent(watch, 'rangeEnd', 'range')]);
  await app.relaunch();

  await deliverEvents(watch, [start]);

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE]);
});

it.each([
  ['in order', [0, 1]],
  ['in reverse', [1, 0]],
])('closes the earlier range at a second start that arrives %s', async (_, arrivalOrder) => {
  const { session, watch } = await launchWatchApp();
  const starts = [createRangeEvent(watch, 'rangeStart', 'first')];
  await advanceSeconds(10);
  starts.push(createRangeEvent(watch, 'rangeStart', 'second'));

  for (const index of arrivalOrder) await deliverEvents(watch, [starts[index]]);

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE, 'RANGE A 10:00:11:00']);
});

it('ends on the watch a range that the phone started', async () => {
  const { session, watch } = await launchWatchApp();
  await session.tapButton('RANGE');
  await advanceSeconds(10);

  watch.tapButton('RANGE');
  await advanceSeconds(0);

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE]);
});

it('ends on the phone a range that the watch started', async () => {
  const { session, watch } = await launchWatchApp();
  watch.tapButton('RANGE');
  await advanceSeconds(10);

  await session.tapButton('RANGE');

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE]);
});

it('ends the open range of each target camera with one tap', async () => {
  const { app, session, watch } = await launchWatchApp({ cameraMode: 'dual' });
  for (const cameraTarget of ['A', 'B']) {
    await app.services.sessions.setCameraTarget(session.sessionId, cameraTarget);
    await session.tapButton('RANGE');
  }
  await app.services.sessions.setCameraTarget(session.sessionId, 'both');
  await advanceSeconds(10);

  watch.tapButton('RANGE');
  await advanceSeconds(0);

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE, 'RANGE B 09:00:01:00 09:00:11:00']);
});

it.each(['watch', 'phone'])(
  'keeps the earlier end when both devices end a range, the %s first',
  async (firstDevice) => {
    const { session, watch } = await launchWatchApp();
    await session.tapButton('RANGE');
    watch.setStatus('unreachable');
    for (const device of firstDevice === 'watch' ? [watch, session] : [session, watch]) {
      await advanceSeconds(10);
      await device.tapButton('RANGE');
    }

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE]);
  },
);

it('closes a range that arrives after its session stopped at the stop', async () => {
  const { app, session, watch } = await launchWatchApp();
  await app.services.recording.startRecording(session.sessionId);
  watch.setStatus('unreachable');
  watch.tapButton('RANGE');
  await advanceSeconds(10);
  await app.services.recording.stopRecording(session.sessionId);
  await advanceSeconds(10);

  await reconnectWatch(watch);

  expect(await session.describeMarkers()).toEqual([TEN_SECOND_RANGE]);
});

it('writes nothing for the end of a range that the phone has undone', async () => {
  const { app, session, watch } = await launchWatchApp();
  const action = await session.tapButton('RANGE');
  watch.setStatus('unreachable');
  await app.services.marking.undoAction(action);
  watch.tapButton('RANGE');

  await reconnectWatch(watch);

  expect(await session.describeMarkers()).toEqual([]);
});

it('reopens the range when its end is undone on the phone', async () => {
  const { app, session, watch } = await launchWatchApp();
  watch.tapButton('RANGE');
  await advanceSeconds(10);
  watch.tapButton('RANGE');
  await advanceSeconds(0);

  await app.services.marking.undoAction(app.services.marking.store.getState().lastAction);

  expect(await session.describeMarkers()).toEqual(['RANGE A 10:00:01:00']);
});
