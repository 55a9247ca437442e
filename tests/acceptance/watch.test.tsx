import { act, screen } from 'expo-router/testing-library';

import { advanceTime, readDisplayedClock, renderApp } from '../support/renderApp';
import { launchWatchApp } from '../support/watchApp';

it('acceptance 11: an OK tapped out of range appears with its original timecode after reconnecting', async () => {
  const { app, session, watch } = await launchWatchApp();
  await renderApp(app, `/sessions/${session.sessionId}`);
  act(() => watch.setStatus('unreachable'));
  const timecodeAtTap = readDisplayedClock();

  watch.tapButton('OK');
  app.adapters.clock.sleepDevice(30 * 60_000);
  await advanceTime(1000);
  expect(screen.queryByRole('button', { name: /^OK, / })).toBeNull();
  act(() => watch.setStatus('connected'));
  await advanceTime();

  expect(screen.getByRole('button', { name: `OK, ${timecodeAtTap}` })).toBeTruthy();
});
