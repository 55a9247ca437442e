import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

it('opens on the method in use when the URL names no tab', async () => {
  const app = await launchTestApp();
  const { sessionId, cameraIds } = await createTestSession(app);
  const reference = { refTimecodeFrames: 0, refMonotonicMs: app.services.clock.getNowMs() };
  await app.services.calibration.calibrateCamera(cameraIds.A, 'photo', reference);

  await renderApp(app, `/sessions/${sessionId}/calibrate/A`);

  expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
});

it('returns to Export after Export led to it', async () => {
  const app = await launchTestApp();
  const { sessionId, tapButton } = await createTestSession(app);
  await tapButton('OK');
  await renderApp(app, `/sessions/${sessionId}/export`);
  await pressControl('Calibrate camera A');
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Offset' })).toBeSelected();

  await pressControl('Close');

  expect(screen).toHavePathname(`/sessions/${sessionId}/export`);
});
