import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function renderProject(markerTypes = []) {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  for (const type of markerTypes) await session.tapButton(type);
  await renderApp(app, `/projects/${session.projectId}`);
  return session;
}

it('shows the marker counts of a session', async () => {
  await renderProject(['OK', 'OK', 'NG']);

  expect(screen.getByRole('button', { name: /^Day 1, Today .* · Single · 3 markers$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('OK 2, NG 1, KEEP 0, RANGE 0')).toBeOnTheScreen();
});

it('opens the export of a session', async () => {
  const { sessionId } = await renderProject(['OK']);

  await pressControl('Export Day 1');

  expect(screen).toHavePathname(`/sessions/${sessionId}/export`);
});

it('offers no export for a session without markers', async () => {
  await renderProject();

  expect(screen.queryByRole('button', { name: 'Export Day 1' })).toBeNull();
});

it('renames a session that has markers', async () => {
  await renderProject(['OK']);

  await pressControl('More options for Day 1');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Session name'), 'Rooftop');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Rooftop, .* 1 marker$/ })).toBeOnTheScreen();
});

it('shows the empty state after the last session is deleted', async () => {
  await renderProject(['OK']);

  await pressControl('More options for Day 1');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('goes home after the project is deleted', async () => {
  await renderProject();

  await pressControl('More options for Pilot');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen).toHavePathname('/');
});

it('explains a link to a deleted project', async () => {
  await renderApp(await launchTestApp(), '/projects/deleted');

  expect(screen.getByText('This project has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go to Projects' })).toBeOnTheScreen();
});
