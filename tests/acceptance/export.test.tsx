import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestSession, launchTestApp } from '../support/testApp';

async function applyOffset(cameraLabel: string, digits: string) {
  await pressControl(new RegExp(`^Camera ${cameraLabel}`));
  await pressControl(/Offset/, 'tab');
  for (const digit of digits) await pressControl(digit);
  await pressControl('Apply offset');
  await pressControl('Close');
}

it('acceptance 6: a KEEP on both cameras is 1 s later on the camera with a 1 s offset', async () => {
  const app = await launchTestApp();
  const { sessionId } = await createTestSession(app, { cameraMode: 'dual' });
  await renderApp(app, `/sessions/${sessionId}`);
  await applyOffset('A', '0');
  await applyOffset('B', '00000100');
  await advanceTime(4480);

  await pressControl('KEEP');
  await pressControl('Export');
  await pressControl('Export');

  expect(JSON.parse(app.adapters.shareSheet.sharedFiles[0].content as string).markers).toEqual([
    { type: 'KEEP', camera: 'A', start: '09:00:04:12', end: null, note: '' },
    { type: 'KEEP', camera: 'B', start: '09:00:05:12', end: null, note: '' },
  ]);
});

it('acceptance 9: a cancelled share leaves 5 free exports', async () => {
  const app = await launchTestApp();
  const { sessionId } = await createTestSession(app);
  await renderApp(app, `/sessions/${sessionId}`);
  await pressControl('OK');
  await pressControl('Export');
  app.adapters.shareSheet.setOutcome('cancelled');

  await pressControl('Export');

  expect(screen.getByText('Sharing was cancelled. Nothing was counted.')).toBeVisible();
  expect(screen.getByText('5 of 5 free exports left')).toBeVisible();
});
