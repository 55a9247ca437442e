import { RESEND_INTERVAL_MS } from '../../../dev/watch.fake';
import { createTestSession, launchTestApp } from '../../../tests/support/testApp';
import {
  advanceSeconds,
  deliverEvents,
  launchWatchApp,
  reconnectWatch,
} from '../../../tests/support/watchApp';

describe('acknowledgement', () => {
  it('empties the outbox once the marker is committed', async () => {
    const { session, watch } = await launchWatchApp();

    watch.tapButton('OK');
    await advanceSeconds(0);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00']);
    expect(watch.store.getState().outbox).toEqual([]);
  });

  it('leaves the tap in the outbox and reports it when the commit fails', async () => {
    const { app, watch } = await launchWatchApp();
    app.adapters.database.setFault('diskFull');

    watch.tapButton('OK');
    await advanceSeconds(0);

    expect(watch.store.getState().outbox).toHaveLength(1);
    expect(app.services.watch.store.getState().deliveryProblem).toBe('writeFailed');
  });

  it('saves the tap with its own time once writes succeed again', async () => {
    const { app, session, watch } = await launchWatchApp();
    app.adapters.database.setFault('diskFull');
    watch.tapButton('OK');
    await advanceSeconds(10);

    app.adapters.database.setFault(null);
    await advanceSeconds(RESEND_INTERVAL_MS / 1000);

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00']);
    expect(app.services.watch.store.getState().deliveryProblem).toBeNull();
  });

  it('saves the tap once when the phone is killed just before the commit', async () => {
    const { app, session, watch } = await launchWatchApp();
    app.adapters.database.setStatementListener((statement) => statement === 'COMMIT' && app.kill());
    watch.tapButton('OK');
    await advanceSeconds(10);

    app.adapters.database.setStatementListener(null);
    await app.relaunch();

    expect(await session.describeMarkers()).toEqual(['OK A 10:00:01:00']);
  });

  it('drains an outbox that is longer than one batch', async () => {
    const { session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    for (let tapCount = 0; tapCount < 120; tapCount += 1) watch.tapButton('OK');

    await reconnectWatch(watch);

    expect(await session.describeMarkers()).toHaveLength(120);
  });
});

describe('repeats', () => {
  it('writes one marker for a repeated message', async () => {
    const { session, watch } = await launchWatchApp();
    watch.setConditions({ repeatProbability: 1 });

    watch.tapButton('KEEP');
    await advanceSeconds(0);

    expect(await session.describeMarkers()).toEqual(['KEEP A 10:00:01:00']);
  });

  it('does not bring back a marker that was undone', async () => {
    const { app, session, watch } = await launchWatchApp();
    const event = { eventId: 'tap', type: 'OK', time: watch.readTime() };
    await deliverEvents(watch, [event]);
    await app.services.marking.undoAction(app.services.marking.store.getState().lastAction);
    await app.relaunch();

    await deliverEvents(watch, [event]);

    expect(await session.describeMarkers()).toEqual([]);
  });
});

it('offers no undo for a tap from a backlog', async () => {
  const { app, watch } = await launchWatchApp();
  watch.setStatus('unreachable');
  watch.tapButton('OK');
  await advanceSeconds(60);

  await reconnectWatch(watch);

  expect(app.services.marking.store.getState().lastAction).toBeNull();
});

describe('taps without a marker', () => {
  async function tapInDeletedSession() {
    const { app, session, watch } = await launchWatchApp();
    watch.setStatus('unreachable');
    watch.tapButton('OK');
    await advanceSeconds(5);
    await app.services.sessions.deleteSession(session.sessionId);
    const nextSession = await createTestSession(app);
    await reconnectWatch(watch);
    return { app, nextSession };
  }

  it('reports a tap of a deleted session, and adds it to no other', async () => {
    const { app, nextSession } = await tapInDeletedSession();

    expect(app.services.watch.store.getState().discardCounts).toEqual([
      { reason: 'sessionDeleted', count: 1 },
    ]);
    expect(await nextSession.describeMarkers()).toEqual([]);
  });

  it('keeps the report across a relaunch', async () => {
    const { app } = await tapInDeletedSession();

    await app.relaunch();

    expect(app.services.watch.store.getState().discardCounts).toHaveLength(1);
  });

  it('does not repeat a dismissed report after a relaunch', async () => {
    const { app } = await tapInDeletedSession();

    await app.services.watch.dismissDiscards('sessionDeleted');
    await app.relaunch();

    expect(app.services.watch.store.getState().discardCounts).toEqual([]);
  });

  it('reports a tap from before any session was opened', async () => {
    const app = await launchTestApp();

    app.adapters.watch.tapButton('OK');
    await advanceSeconds(0);

    expect(app.services.watch.store.getState().discardCounts).toEqual([{ reason: 'noSession', count: 1 }]);
  });
});

describe('invalid messages', () => {
  it('reports a malformed event, and lets the rest of the outbox through', async () => {
    const { app, session, watch } = await launchWatchApp();
    watch.store.setState({ outbox: [{ eventId: 'damaged', type: 'OK' }] });

    watch.tapButton('NG');
    await advanceSeconds(0);

    expect(await session.describeMarkers()).toEqual(['NG A 10:00:01:00']);
    expect(app.services.watch.store.getState().discardCounts).toEqual([{ reason: 'malformed', count: 1 }]);
    expect(watch.store.getState().outbox).toEqual([]);
  });

  it('ignores text that is not a message', async () => {
    const { app, watch } = await launchWatchApp();

    watch.deliverText('{"version":1,"ty');
    await advanceSeconds(0);

    expect(app.services.watch.store.getState()).toMatchObject({ discardCounts: [], deliveryProblem: null });
  });

  it('asks for an update, and acknowledges nothing, on a newer version', async () => {
    const { app, watch } = await launchWatchApp();
    const sendMessage = jest.spyOn(watch, 'sendMessage');
    const events = [{ eventId: 'tap', type: 'OK', time: watch.readTime() }];

    watch.deliverText(JSON.stringify({ version: 2, type: 'events', events }));
    await advanceSeconds(0);

    expect(app.services.watch.store.getState().deliveryProblem).toBe('newerVersion');
    expect(sendMessage).not.toHaveBeenCalled();
  });
});
