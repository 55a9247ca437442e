import { screen } from 'expo-router/testing-library';

import { createLockedSession, LOCK_DURATION_MS } from '../../../tests/support/ltcSession';
import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../../../tests/support/renderApp';

async function openSession(draft) {
  const session = await createLockedSession(draft);
  await renderApp(session.app, `/sessions/${session.sessionId}`);
  await advanceTime(LOCK_DURATION_MS);
  return session;
}

it('gives a moved cable to the camera that the user names', async () => {
  const { ltcInput } = await openSession({ cameraMode: 'dual' });
  ltcInput.setTimecode('02:00:00:00');
  await advanceTime(LOCK_DURATION_MS);

  await pressControl('From camera B');
  await advanceTime(LOCK_DURATION_MS);

  expect(readDisplayedClock('A')).toMatch(/^14:32:08/);
  expect(readDisplayedClock('B')).toMatch(/^02:00:00/);
});

it('warns when the rate of the signal changes', async () => {
  const { ltcInput } = await openSession();

  ltcInput.setRate('24');
  await advanceTime(1300);

  expect(screen.getByText(/The signal is 24 fps and this session is 25 fps/)).toBeOnTheScreen();
});

it('does not repeat a dismissed rate warning after the next marker', async () => {
  await openSession({ frameRate: '24' });
  await advanceTime(1300);

  await pressControl('Dismiss');
  await pressControl('OK');
  await advanceTime(6000);

  expect(screen.queryByText(/The signal is/)).toBeNull();
});
