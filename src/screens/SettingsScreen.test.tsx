import { act, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { launchTestApp } from '../../tests/support/testApp';
import { COLORS } from '../theme';

async function renderSettings(deviceFacts = {}) {
  const app = await launchTestApp({ deviceFacts });
  await renderApp(app, '/settings');
  return app;
}

it.each([
  [/Default frame rate/, '29.97 DF', { defaultFrameRate: '29.97DF' }],
  [/Reaction time/, '2 seconds', { reactionTimeSeconds: 2 }],
])('saves the choice for %s', async (rowName, optionName, expected) => {
  const app = await renderSettings();

  await pressControl(rowName);
  await pressControl(optionName, 'radio');

  expect(app.services.stores.settings.getState()).toMatchObject(expected);
});

it('keeps haptics off after a restart', async () => {
  const app = await renderSettings();

  await pressControl('Haptics', 'switch');
  screen.unmount();
  await renderApp(app, '/settings');

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

it('applies the light theme at once', async () => {
  await renderSettings();

  await pressControl('Light', 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({ color: COLORS.light.text });
});

it('applies a language at once', async () => {
  await renderSettings();

  await pressControl(/Language/);
  await pressControl('日本語', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('starts in the language of the device', async () => {
  await renderSettings({ getLanguageTags: () => ['ja-JP'] });

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('keeps the previous value and says so when a save fails', async () => {
  const app = await renderSettings();
  app.adapters.database.setFault('diskFull');

  await pressControl('Haptics', 'switch');

  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it.each([
  ['unsupported', 'Not supported'],
  ['notPaired', 'Not paired'],
  ['appNotInstalled', 'App not installed'],
  ['unreachable', 'Not connected'],
  ['connected', 'Connected'],
])('shows the watch status %s', async (status, expectedText) => {
  const app = await renderSettings();

  await act(async () => app.adapters.watch.setStatus(status));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [/5 free exports left/, '/pro'],
  ['Help', '/settings/help'],
  ['Privacy', '/settings/privacy'],
  [/About/, '/settings/about'],
])('opens the page of the row %s', async (rowName, expectedPathname) => {
  await renderSettings();

  await pressControl(rowName);

  expect(screen).toHavePathname(expectedPathname);
});
