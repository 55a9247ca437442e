import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function renderCalibratedSession() {
  const app = await launchTestApp();
  const { sessionId, cameraIds } = await createTestSession(app);
  const reference = { refTimecodeFrames: 0, refMonotonicMs: app.services.clock.getNowMs() };
  await app.services.calibration.calibrateCamera(cameraIds.A, 'photo', reference);
  await app.services.calibration.applyOffset(cameraIds.A, 25);
  await renderApp(app, `/sessions/${sessionId}`);
  await advanceTime(2000);
}

it('names the method, the offset and the state, and nothing that ticks', async () => {
  await renderCalibratedSession();

  expect(screen.getByRole('button', { name: 'Camera A, Photo, +01:00, Synced' })).toBeOnTheScreen();
});

it('speaks the current timecode and its age on request', async () => {
  await renderCalibratedSession();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  fireEvent(screen.getByRole('button', { name: /Camera A/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'readTimecode' },
  });

  expect(announce.mock.calls).toEqual([['00:00:03:00, Synced 2 s ago']]);
});
