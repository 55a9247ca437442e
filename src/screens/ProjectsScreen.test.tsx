import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function submitNewProject(name) {
  await pressControl('Create your first project');
  fireEvent.changeText(screen.getByLabelText('Project name'), name);
  await pressControl('Create');
}

async function renderProjects() {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await renderApp(app);
  return { app, session };
}

it.each([
  ['an empty name', '   ', 'Enter a name.'],
  ['a name of 81 characters', 'x'.repeat(81), 'Shorten the name to 80 characters or fewer.'],
])('explains why it rejects %s', async (_description, name, expectedMessage) => {
  await renderApp(await launchTestApp());

  await submitNewProject(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the typed name when the disk is full', async () => {
  const app = await launchTestApp();
  await renderApp(app);
  app.adapters.database.setFault('diskFull');

  await submitNewProject('Pilot');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Pilot');
});

it('lists a renamed project under its new name', async () => {
  await renderProjects();

  await pressControl('More options for Pilot');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Episode 1');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Episode 1, 11 Jan 2027 · 1 session' })).toBeOnTheScreen();
});

it('keeps a project when its deletion is cancelled', async () => {
  const { app } = await renderProjects();

  await pressControl('More options for Pilot');
  await pressControl('Delete');
  await pressControl('Cancel');

  expect(await app.services.projects.listProjects()).toHaveLength(1);
});

it('says so when a deletion fails', async () => {
  const { app } = await renderProjects();
  app.adapters.database.setFault('ioError');

  await pressControl('More options for Pilot');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage did not respond/);
});

it('leads back to the session that is recording', async () => {
  const app = await launchTestApp();
  const { sessionId } = await createTestSession(app);
  await app.services.recording.startRecording(sessionId);
  await renderApp(app);

  await pressControl('Recording · Day 1');

  expect(screen).toHavePathname(`/sessions/${sessionId}`);
});

it('shows the Pro badge in place of the free export count', async () => {
  const app = await launchTestApp();
  await app.services.pro.purchasePro();

  await renderApp(app);

  expect(screen.getByRole('button', { name: 'Pro' })).toBeOnTheScreen();
  expect(screen.queryByText(/free export/)).toBeNull();
});

it('retries a list that failed to load', async () => {
  const app = await launchTestApp();
  app.adapters.database.setStatementListener((statement) => {
    if (statement.includes('sessionCount')) throw new Error('disk I/O error');
  });
  await renderApp(app);
  app.adapters.database.setStatementListener(null);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Create your first project' })).toBeOnTheScreen();
});
