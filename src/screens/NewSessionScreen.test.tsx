import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function renderForm(settings = {}) {
  const app = await launchTestApp();
  const { projectId } = await createTestSession(app);
  await app.services.settings.updateSettings(settings);
  await renderApp(app, `/projects/${projectId}`);
  await pressControl('New session');
  const getNewestSession = async () => (await app.services.sessions.listSessionSummaries(projectId))[0];
  return { app, projectId, getNewestSession };
}

function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Session name'), name);
}

it('suggests the next day as the name', async () => {
  await renderForm();

  expect(screen.getByLabelText('Session name')).toHaveDisplayValue('Day 2');
});

it('starts with the default frame rate', async () => {
  await renderForm({ defaultFrameRate: '23.976' });

  expect(screen.getByRole('radio', { name: '23.976' })).toBeChecked();
});

it('creates and opens the session that the form describes', async () => {
  const { getNewestSession } = await renderForm();

  typeName('Rooftop');
  await pressControl('Dual', 'radio');
  await pressControl('29.97 DF', 'radio');
  await pressControl('Create session');

  const session = await getNewestSession();
  expect(session).toMatchObject({ name: 'Rooftop', cameraMode: 'dual', frameRate: '29.97DF' });
  expect(screen).toHavePathname(`/sessions/${session.id}`);
});

it('gives a single camera the chosen label', async () => {
  const { getNewestSession } = await renderForm();

  await pressControl('B', 'radio');
  await pressControl('Create session');

  expect((await getNewestSession()).cameras).toMatchObject([{ label: 'B' }]);
});

it('asks for a name', async () => {
  await renderForm();

  typeName('');
  await pressControl('Create session');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('says so when the disk is full', async () => {
  const { app } = await renderForm();
  app.adapters.database.setFault('diskFull');

  await pressControl('Create session');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it('keeps a typed name when the user cancels closing', async () => {
  await renderForm();
  typeName('Rooftop');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Session name')).toHaveDisplayValue('Rooftop');
});

it('closes when the user discards a typed name', async () => {
  const { projectId } = await renderForm();
  typeName('Rooftop');

  await pressControl('Close');
  await pressControl('Discard');

  expect(screen).toHavePathname(`/projects/${projectId}`);
});
