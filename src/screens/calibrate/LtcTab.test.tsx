import { screen } from 'expo-router/testing-library';

import { createLtcSession, LOCK_DURATION_MS } from '../../../tests/support/ltcSession';
import { advanceTime, pressControl, renderApp } from '../../../tests/support/renderApp';
import { createTestSession } from '../../../tests/support/testApp';

function openTab({ app, sessionId }, label = 'A') {
  return renderApp(app, `/sessions/${sessionId}/calibrate/${label}/ltc`);
}

async function startListening({ draft = {}, prepareInput = (_ltcInput) => {} } = {}) {
  const session = await createLtcSession(draft);
  prepareInput(session.ltcInput);
  await openTab(session);
  await pressControl('Start listening');
  await advanceTime();
  return session;
}

const getStatusRow = () => screen.getByTestId('ltc-status');

describe('a good signal', () => {
  it('is locking until three frames have arrived', async () => {
    await startListening();

    expect(getStatusRow()).toHaveTextContent(/Locking…/);
  });

  it('shows the lock, the level, the decoded timecode and the input', async () => {
    const { ltcInput } = await startListening();

    ltcInput.setTimecode('10:00:00:00');
    await advanceTime(LOCK_DURATION_MS);

    expect(getStatusRow()).toHaveTextContent(/Locked/);
    expect(screen.getByRole('meter')).toHaveAccessibilityValue({ now: -14 });
    expect(screen.getByTestId('ltc-decoded')).toHaveTextContent(/10:00:00:04/);
    expect(screen.getByText('Headset microphone')).toBeOnTheScreen();
  });

  it('offers to start again after Stop listening', async () => {
    const { ltcInput } = await startListening();

    await pressControl('Stop listening');

    expect(screen.getByRole('button', { name: 'Start listening' })).toBeOnTheScreen();
    expect(ltcInput.isListening()).toBe(false);
  });
});

describe('the rate', () => {
  const prepareInput = (ltcInput) => ltcInput.setRate('23.976');

  it('gives no warning before it is measured', async () => {
    await startListening({ prepareInput });

    await advanceTime(900);

    expect(screen.getByTestId('ltc-rate')).toHaveTextContent(/Measuring…/);
    expect(screen.queryByText(/The signal is/)).toBeNull();
  });

  it('warns of 23.976 in a 24 fps session', async () => {
    await startListening({ draft: { frameRate: '24' }, prepareInput });

    await advanceTime(1300);

    expect(screen.getByText(/The signal is 23.976 fps and this session is 24 fps/)).toBeOnTheScreen();
  });

  it('accepts 25 fps in a 50 fps session', async () => {
    await startListening({ draft: { frameRate: '50' } });

    await advanceTime(1300);

    expect(screen.getByTestId('ltc-rate')).toHaveTextContent(/25 fps \(for 50 fps\)/);
    expect(screen.queryByText(/The signal is/)).toBeNull();
  });
});

it.each([
  ['no cable', (ltcInput) => ltcInput.setPluggedIn(false), /No cable.*adapter/],
  ['a quiet signal', (ltcInput) => ltcInput.setSignal('tooQuiet'), /too quiet/],
  ['clipping', (ltcInput) => ltcInput.setSignal('clipping'), /is clipping/],
  ['speech', (ltcInput) => ltcInput.setSignal('otherAudio'), /not timecode/],
  ['a call', (ltcInput) => ltcInput.setInterrupted(true), /A call or another app/],
  ['a failing input', (ltcInput) => ltcInput.setFailing(true), /could not be opened/],
])('explains %s', async (_name, prepareInput, expectedMessage) => {
  await startListening({ prepareInput });

  await advanceTime(2000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('says so when the choice of input cannot be saved', async () => {
  const session = await createLtcSession();
  await openTab(session);
  session.app.adapters.database.setFault('diskFull');

  await pressControl('Start listening');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage|space/i);
});

describe('a denied microphone', () => {
  const prepareInput = (ltcInput) => ltcInput.setPromptAnswer('denied');

  it('replaces the controls with a link to the system settings', async () => {
    const { app } = await startListening({ prepareInput });

    await pressControl(/Open Settings/i);

    expect(screen.queryByRole('button', { name: 'Start listening' })).toBeNull();
    expect(app.adapters.device.getSettingsOpenCount()).toBe(1);
  });
});

describe('two cameras', () => {
  it('says that starting B takes the input from A', async () => {
    const session = await createLtcSession({ cameraMode: 'dual' });
    await session.lockCameras(['A']);

    await openTab(session, 'B');

    expect(screen.getByText(/Camera A is using the input/)).toBeOnTheScreen();
  });

  it('shares the input when the switch is turned on', async () => {
    const { getSource } = await startListening({ draft: { cameraMode: 'dual' } });

    await pressControl(/Also sync camera B/, 'switch');
    await advanceTime(LOCK_DURATION_MS);

    expect(await getSource('B')).toMatchObject({ kind: 'ltc', status: 'locked' });
  });
});

it('names the recording session that holds the input', async () => {
  const session = await createLtcSession();
  await session.app.services.recording.startRecording(session.sessionId);
  const { sessionId } = await createTestSession(session.app, { name: 'Day 2' });

  await openTab({ app: session.app, sessionId });

  expect(screen.getByText(/serves “Day 1”/)).toBeOnTheScreen();
});
