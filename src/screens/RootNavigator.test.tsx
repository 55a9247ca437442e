import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function renderWithUnopenableDatabase() {
  const app = await launchTestApp();
  await createTestSession(app);
  app.adapters.database.setFault('cannotOpen');
  await renderApp(app);
  return app;
}

it('says that the database did not open', async () => {
  await renderWithUnopenableDatabase();
  expect(screen.getByText(/could not open your projects/)).toBeOnTheScreen();
});

it('shows the stored projects after a successful retry', async () => {
  const app = await renderWithUnopenableDatabase();
  app.adapters.database.setFault(null);

  await pressControl('Try again');
  await advanceTime();

  expect(screen.getByText('Pilot')).toBeOnTheScreen();
});

it('asks for an update when a newer version wrote the database', async () => {
  const app = await launchTestApp();
  app.database.queryRows('PRAGMA user_version = 99');

  await renderApp(app);

  expect(screen.getByText(/newer version of Circletake/)).toBeOnTheScreen();
});
