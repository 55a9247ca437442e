import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { launchTestApp } from '../../tests/support/testApp';

it('leads home from an unknown link', async () => {
  await renderApp(await launchTestApp(), '/no/such/page');

  await pressControl('Go to Projects');

  expect(screen).toHavePathname('/');
});
