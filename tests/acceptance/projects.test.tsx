import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestSession, launchTestApp } from '../support/testApp';

async function createFirstProject(name) {
  await pressControl('Create your first project');
  fireEvent.changeText(screen.getByLabelText('Project name'), name);
  await pressControl('Create');
}

it('acceptance 1: a fresh install lists its first project, with 5 free exports and no sign-in', async () => {
  await renderApp(await launchTestApp());

  await createFirstProject('Pilot');
  await pressControl('Close');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Pilot, 11 Jan 2027 · 0 sessions' })).toBeOnTheScreen();
  expect(screen.getByText('5 free exports')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|password/i)).toBeNull();
});

it('acceptance 12: a deleted project, its sessions and its markers are gone after a restart', async () => {
  const app = await launchTestApp();
  const session = await createTestSession(app, { cameraMode: 'dual' });
  await session.tapButton('OK');
  await renderApp(app);

  await pressControl('More options for Pilot');
  await pressControl('Delete');
  await pressControl('Delete');
  screen.unmount();
  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Create your first project' })).toBeOnTheScreen();
  const tables = ['projects', 'sessions', 'cameras', 'sync_sources', 'markers', 'marker_positions'];
  expect(tables.flatMap((table) => app.database.queryRows(`SELECT * FROM ${table}`))).toEqual([]);
});

it('reaches the first marker of a fresh install in four taps', async () => {
  const app = await launchTestApp();
  await renderApp(app);

  await createFirstProject('Pilot');
  await pressControl('Create session');
  await pressControl('OK');

  expect(app.database.queryRows('SELECT type FROM markers')).toEqual([{ type: 'OK' }]);
});
