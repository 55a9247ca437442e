import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { launchTestApp } from '../../tests/support/testApp';

it('shows the version of the installed app', async () => {
  await renderApp(await launchTestApp({ deviceFacts: { appVersion: '2.3.4' } }), '/settings/about');

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

it('leads to the terms, which state the export limit', async () => {
  await renderApp(await launchTestApp(), '/settings/about');

  await pressControl('Terms of use');

  expect(screen.getByText(/your first 5 exports/)).toBeOnTheScreen();
});

it('leads to the licence text of a package', async () => {
  await renderApp(await launchTestApp(), '/settings/about');

  await pressControl('Third-party licences');
  await pressControl('base64-js');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
