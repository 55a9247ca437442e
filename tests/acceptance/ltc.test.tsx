import { act, screen } from 'expo-router/testing-library';

import { parseTimecode } from '../../src/domain/timecode';
import { createLtcSession, LOCK_DURATION_MS } from '../support/ltcSession';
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
