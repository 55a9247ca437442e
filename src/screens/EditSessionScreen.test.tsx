import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function renderForm(prepareSession = async (_session) => {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await prepareSession(session);
  await renderApp(app, `/sessions/${session.sessionId}/edit`);
  return { app, ...session };
}

it('changes the frame rate of a session without markers', async () => {
  const { app, sessionId } = await renderForm();

  await pressControl('50', 'radio');
  await pressControl('Save');

  expect((await app.services.sessions.getSession(sessionId)).frameRate).toBe('50');
});

it('returns to the project after a save', async () => {
  const { projectId } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Session name'), 'Rooftop');
  await pressControl('Save');

  expect(screen).toHavePathname(`/projects/${projectId}`);
});

it('fixes the frame rate and the cameras once the session has a marker', async () => {
  await renderForm((session) => session.tapButton('OK'));

  expect(screen.getByRole('radio', { name: '50' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Dual' })).toBeDisabled();
});

it('warns that a new frame rate resets the calibration', async () => {
  await renderForm((session) => session.setClock('10:00:00:00'));

  await pressControl('50', 'radio');

  expect(screen.getByText(/resets the timecode sync/)).toBeOnTheScreen();
});
