import type { FakeAdapters } from '../../dev/fakeAdapters';
import { advanceTime, pressControl, renderApp } from './renderApp';
import { createTestSession, launchTestApp } from './testApp';

/** Opens the Photo tab of a 25 fps session. The slate reads 10:00:00:00. */
export async function openPhotoTab(configureFakes?: (fakes: FakeAdapters) => void) {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  configureFakes?.(app.adapters);
  await renderApp(app, `/sessions/${session.sessionId}/calibrate/A/photo`);
  app.adapters.camera.setSlateTimecode('10:00:00:00', '25');
  return { ...session, ...app.adapters, app };
}

/** Presses the shutter and lets one second pass, in which recognition finishes. */
export async function takePhoto(): Promise<void> {
  await pressControl('Take photo');
  await advanceTime(1000);
}
