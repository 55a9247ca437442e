import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { launchTestApp } from '../../tests/support/testApp';

it('shows a topic once it is expanded', async () => {
  await renderApp(await launchTestApp(), '/settings/help');
  expect(screen.queryByText('Set the camera to Free Run')).toBeNull();

  await pressControl('Free Run and drift');

  expect(screen.getByText('Set the camera to Free Run')).toBeOnTheScreen();
});
