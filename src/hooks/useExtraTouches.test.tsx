import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { advanceTime, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

const RESTING_TOUCH = { identifier: 0, pageX: 5, pageY: 5, timestamp: 0 };

/** Jest lays nothing out, so the pad is given a frame: 300 x 200 at (20, 300). */
async function renderSession() {
  jest.spyOn(View.prototype, 'measure').mockImplementation((callback) => callback(0, 0, 300, 200, 20, 300));
  const app = await launchTestApp();
  const session = await createTestSession(app);
  await renderApp(app, `/sessions/${session.sessionId}`);
  return session;
}

function createSecondTouchEvent(pageX, pageY) {
  const touch = { identifier: 1, pageX, pageY, timestamp: performance.now() };
  return { nativeEvent: { ...touch, touches: [RESTING_TOUCH, touch], changedTouches: [touch] } };
}

/** Android sends a second finger to the view under the first. */
async function sendToHeading(event) {
  fireEvent(screen.getAllByRole('heading')[0], 'touchStart', event);
  await advanceTime();
}

it.each([
  ['OK', 30, 310],
  ['NG', 310, 310],
  ['KEEP', 30, 490],
  ['RANGE', 310, 490],
])('marks %s for a second finger at (%i, %i)', async (type, pageX, pageY) => {
  const session = await renderSession();

  await sendToHeading(createSecondTouchEvent(pageX, pageY));

  expect(await session.describeMarkers()).toEqual([expect.stringContaining(`${type} A 09:00:00:00`)]);
});

it.each([
  [30, 290],
  [330, 310],
])('ignores a second finger outside the buttons, at (%i, %i)', async (pageX, pageY) => {
  const session = await renderSession();

  await sendToHeading(createSecondTouchEvent(pageX, pageY));

  expect(await session.describeMarkers()).toEqual([]);
});

it('marks once when the button also reports the finger', async () => {
  const session = await renderSession();
  const event = createSecondTouchEvent(30, 310);

  fireEvent(screen.getByRole('button', { name: 'OK' }), 'pressIn', event);
  await sendToHeading(event);

  expect(await session.describeMarkers()).toHaveLength(1);
});

it('marks once when the event arrives through two views', async () => {
  const session = await renderSession();
  const event = createSecondTouchEvent(30, 310);

  await sendToHeading(event);
  await sendToHeading(event);

  expect(await session.describeMarkers()).toHaveLength(1);
});
