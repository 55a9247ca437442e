import { screen, within } from 'expo-router/testing-library';

import { launchBleSession, LOCK_DURATION_MS } from '../support/bleSession';
import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../support/renderApp';

async function selectFirstOfTwoTentacles() {
  const context = await launchBleSession();
  await renderApp(context.app, `/sessions/${context.session.sessionId}/calibrate/A/ble`);
  await advanceTime(1000);
  expect(screen.getAllByRole('button', { name: /Tentacle Sync/ })).toHaveLength(2);
  await pressControl(/^A cam/);
  await advanceTime(LOCK_DURATION_MS);
  return context;
}

// "A cam" starts at 14:32:00:00, and "Sound bag" at 09:15:00:00.

it('acceptance 8: timecode comes only from the selected device', async () => {
  const { measureErrorFrames } = await selectFirstOfTwoTentacles();

  expect(readDisplayedClock()).toMatch(/^14:32:0[34]/);
  expect(await measureErrorFrames('tentacle-1')).toBeLessThanOrEqual(1);
});

it('acceptance 8: turning the device off shows "Lost · retrying" and does not switch to the other', async () => {
  const { ble } = await selectFirstOfTwoTentacles();

  ble.updateDevice('tentacle-1', { isPoweredOn: false });
  await advanceTime(20_500);

  expect(within(screen.getByTestId('selected-device')).getByText('Lost · retrying')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sound bag, Tentacle Sync, −61/ })).toBeOnTheScreen();
  expect(readDisplayedClock()).toMatch(/^14:32:24/);
});
