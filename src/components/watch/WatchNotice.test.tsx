import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../../../tests/support/renderApp';
import { advanceSeconds, launchWatchApp, reconnectWatch } from '../../../tests/support/watchApp';

const DELETED_MESSAGE = '2 watch markers were not saved, because their session has been deleted.';

async function renderAfterDeletion() {
  const { app, session, watch } = await launchWatchApp();
  watch.setStatus('unreachable');
  watch.tapButton('OK');
  watch.tapButton('NG');
  await advanceSeconds(5);
  await app.services.sessions.deleteSession(session.sessionId);
  await reconnectWatch(watch);
  await renderApp(app, '/');
}

it('tells the user that taps of a deleted session were not saved', async () => {
  await renderAfterDeletion();

  expect(screen.getByText(DELETED_MESSAGE)).toBeTruthy();
});

it('disappears when it is dismissed', async () => {
  await renderAfterDeletion();

  await pressControl('Dismiss');

  expect(screen.queryByText(DELETED_MESSAGE)).toBeNull();
});

it('asks for an update when the watch app is newer', async () => {
  const { app, session, watch } = await launchWatchApp();
  await renderApp(app, `/sessions/${session.sessionId}`);

  act(() => watch.deliverText('{"version":2}'));
  await advanceTime();

  expect(screen.getByText(/^Update Circletake on this iPhone/)).toBeTruthy();
});
