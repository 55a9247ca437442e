import { screen } from 'expo-router/testing-library';

import { parseTimecode } from '../../src/domain/timecode';
import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../support/renderApp';
import { createTestSession, launchTestApp } from '../support/testApp';

it('acceptance 2: OK and NG get ascending timecodes that match the displayed clock', async () => {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await renderApp(app, `/sessions/${session.sessionId}`);
  await pressControl(/Camera A/);
  for (const digit of '1000000') await pressControl(digit);
  await pressControl('Apply offset');
  await pressControl('Close');

  await advanceTime(1010);
  const okClock = readDisplayedClock();
  await pressControl('OK');
  await advanceTime(2130);
  const ngClock = readDisplayedClock();
  await pressControl('NG');

  expect([okClock, ngClock]).toEqual(['10:00:01:00', '10:00:03:03']);
  expect(await session.describeMarkers()).toEqual([`OK A ${okClock}`, `NG A ${ngClock}`]);
});

it('acceptance 3: RANGE, 10 s and RANGE give one range of 250 frames', async () => {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await renderApp(app, `/sessions/${session.sessionId}`);

  await pressControl('RANGE');
  await advanceTime(10_000);
  await pressControl('END RANGE');

  const startFrames = parseTimecode('09:00:00:00', '25');
  expect(await app.services.markers.listMarkers(session.sessionId)).toMatchObject([
    { type: 'RANGE', positions: [{ startFrames, endFrames: startFrames + 250 }] },
  ]);
  expect(screen.getByRole('button', { name: 'RANGE, 09:00:00:00 · 0:10' })).toBeOnTheScreen();
});
