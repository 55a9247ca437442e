import { act, screen } from 'expo-router/testing-library';

import { parseTimecode } from '../../src/domain/timecode';
import { createLockedSession, createLtcSession, LOCK_DURATION_MS } from '../support/ltcSession';
import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../support/renderApp';

const readDisplayedFrames = () => parseTimecode(readDisplayedClock(), '25');

it.each([
  ['the cable is unplugged', (ltcInput) => ltcInput.setPluggedIn(false)],
  ['the signal goes silent', (ltcInput) => ltcInput.setSignal('silence')],
])('acceptance 7: the clock runs free within 1 s when %s', async (_name, removeSignal) => {
  const { app, sessionId, ltcInput } = await createLtcSession();
  await renderApp(app, `/sessions/${sessionId}/calibrate/A/ltc`);
  await pressControl('Start listening');
  await advanceTime(LOCK_DURATION_MS);
  expect(screen.getByTestId('ltc-status')).toHaveTextContent(/Locked/);
  const lockedFrames = readDisplayedFrames();

  act(() => removeSignal(ltcInput));
  await advanceTime(1000);

  expect(screen.getByTestId('ltc-status')).toHaveTextContent(/Free-running/);
  expect(readDisplayedFrames() - lockedFrames).toBe(25);
});

describe('on the Session screen', () => {
  async function openSession(draft) {
    const session = await createLockedSession(draft);
    await renderApp(session.app, `/sessions/${session.sessionId}`);
    await advanceTime(LOCK_DURATION_MS);
    return session;
  }

  it('gives a moved cable to the camera that the user names', async () => {
    const { ltcInput } = await openSession({ cameraMode: 'dual' });
    ltcInput.setTimecode('02:00:00:00');
    await advanceTime(LOCK_DURATION_MS);

    await pressControl('From camera B');
    await advanceTime(LOCK_DURATION_MS);

    expect(readDisplayedClock('A')).toMatch(/^14:32:08/);
    expect(readDisplayedClock('B')).toMatch(/^02:00:00/);
  });

  it('warns when the rate of the signal changes', async () => {
    const { ltcInput } = await openSession();

    ltcInput.setRate('24');
    await advanceTime(1300);

    expect(screen.getByText(/The signal is 24 fps and this session is 25 fps/)).toBeOnTheScreen();
  });

  it('does not repeat a dismissed rate warning after the next marker', async () => {
    await openSession({ frameRate: '24' });
    await advanceTime(1300);

    await pressControl('Dismiss');
    await pressControl('OK');
    await advanceTime(6000);

    expect(screen.queryByText(/The signal is/)).toBeNull();
  });
});
