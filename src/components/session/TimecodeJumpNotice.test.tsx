import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

async function renderLockedSession() {
  const app = await launchTestApp();
  const { sessionId, tapButton } = await createTestSession(app);
  await tapButton('OK');
  await renderApp(app, `/sessions/${sessionId}/calibrate/A/ltc`);
  await pressControl('Start listening');
  await advanceTime(1000);
  await pressControl('Done');
  await advanceTime();
  return app;
}

async function renderAfterJump() {
  const app = await renderLockedSession();
  app.adapters.ltcInput.jumpBySeconds(3600);
  await advanceTime(1000);
  await advanceTime();
}

it('says nothing about a lock that the user asked for', async () => {
  await renderLockedSession();

  expect(screen.getByRole('button', { name: 'Camera A, LTC, Locked' })).toBeOnTheScreen();
  expect(screen.queryByText(/jumped/)).toBeNull();
});

it('says how far the timecode jumped', async () => {
  await renderAfterJump();

  expect(screen.getByText('Camera A jumped 01:00:00:00 ahead.')).toBeOnTheScreen();
});

it('leads to the correction offer', async () => {
  await renderAfterJump();

  await pressControl('Review');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Correct 1 marker' })).toBeOnTheScreen();
});

it('can be dismissed', async () => {
  await renderAfterJump();

  await pressControl('Dismiss');
  await advanceTime();

  expect(screen.queryByText(/jumped/)).toBeNull();
});
