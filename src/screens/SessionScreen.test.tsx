import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

async function renderSession(draft = {}, prepare = async (_app, _session) => {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  await prepare(app, session);
  await renderApp(app, `/sessions/${session.sessionId}`);
  return { app, session };
}

/** React gives an element new props each time its parent component renders it. */
function collectElementProps() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]));
}

describe('a tap', () => {
  it('gets the frame of its touch-down when it is handled 300 ms late', async () => {
    const { session } = await renderSession();
    await advanceTime(1000);
    const timestamp = performance.now();
    await advanceTime(300);

    fireEvent(screen.getByRole('button', { name: 'OK' }), 'pressIn', { nativeEvent: { timestamp } });
    await advanceTime();

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:01:00']);
  });

  it.each([130, 2000])('gives one marker when the finger rests for %i ms', async (duration) => {
    const { session } = await renderSession();

    await userEvent.longPress(screen.getByRole('button', { name: 'NG' }), { duration });
    await advanceTime();

    expect(await session.describeMarkers()).toHaveLength(1);
  });

  it('is announced once', async () => {
    await renderSession();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressControl('KEEP');
    await advanceTime(6000);

    expect(announce.mock.calls).toEqual([['KEEP marked at 09:00:00:00']]);
  });

  it('goes to the selected camera', async () => {
    const { session } = await renderSession({ cameraMode: 'dual' });

    await pressControl('Camera B', 'radio');
    await pressControl('OK');

    expect(await session.describeMarkers()).toEqual(['OK B 09:00:00:00']);
  });

  it('says that a full disk kept it from being saved', async () => {
    const { app } = await renderSession();
    app.adapters.database.setFault('diskFull');

    await pressControl('OK');

    expect(screen.getByRole('alert')).toHaveTextContent(/Storage is full\. 1 tap is not saved/);
  });

  it('is saved with its own time by Retry', async () => {
    const { app, session } = await renderSession();
    app.adapters.database.setFault('diskFull');
    await pressControl('OK');
    await advanceTime(2000);
    app.adapters.database.setFault(null);

    await pressControl('Retry');

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
  });
});

describe('the toast', () => {
  async function tapAndShowToast(name) {
    await pressControl(name);
    await advanceTime(200);
  }

  it('undoes only the last tap', async () => {
    const { session } = await renderSession();
    await tapAndShowToast('OK');
    await tapAndShowToast('NG');

    await pressControl('Undo');

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
  });

  it('stays for 5 s', async () => {
    await renderSession();
    await tapAndShowToast('OK');

    await advanceTime(4700);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTime(700);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it("opens the marker's note", async () => {
    const { app, session } = await renderSession();
    await tapAndShowToast('OK');

    await pressControl('Add note');

    const [marker] = await app.services.markers.listMarkers(session.sessionId);
    expect(screen).toHavePathnameWithParams(`/markers/${marker.id}?focus=note`);
  });
});

describe('the clock', () => {
  it('renders the digits and nothing else on a tick', async () => {
    await renderSession({}, (_app, session) => session.tapButton('OK'));
    const propsBefore = collectElementProps();
    const digits = screen.UNSAFE_root.find((element) => element.props.text === '09:00:00:00');

    await advanceTime(40);

    const digitElements = new Set(digits.findAll(() => true));
    const otherRenders = [...collectElementProps()].filter(
      ([element, props]) => propsBefore.get(element) !== props && !digitElements.has(element),
    );
    expect(readDisplayedClock()).toBe('09:00:00:01');
    expect(otherRenders.map(([element]) => element.type)).toEqual([]);
  });

  it('does not tick in the background', async () => {
    const { app } = await renderSession();

    act(() => app.adapters.lifecycle.setForeground(false));
    await advanceTime(2000);

    expect(readDisplayedClock()).toBe('09:00:00:00');
  });

  it('does not tick behind another screen', async () => {
    await renderSession();

    await pressControl('Export');
    await advanceTime(2000);

    expect(readDisplayedClock()).toBe('09:00:00:00');
  });

  it('shows the age of the calibration', async () => {
    await renderSession({}, async (app, session) => {
      await session.setClock('10:00:00:00');
      app.adapters.clock.sleepDevice(35 * 60_000);
    });

    expect(screen.getByText('Synced 35 min ago')).toBeOnTheScreen();
  });

  it('turns the age amber after 2 hours', async () => {
    await renderSession({}, async (app, session) => {
      await session.setClock('10:00:00:00');
      app.adapters.clock.sleepDevice(2 * 3_600_000);
    });

    expect(screen.getByText('Synced 2 h 0 min ago')).toHaveStyle({ color: '#fbbf24' });
  });

  it('says that it is estimated after a reboot', async () => {
    await renderSession({}, async (app, session) => {
      await session.setClock('10:00:00:00');
      app.adapters.clock.rebootDevice(60_000);
    });

    expect(screen.getByText('Estimated after restart')).toBeOnTheScreen();
  });
});

it('shows the elapsed time of an open range', async () => {
  await renderSession();
  await pressControl('RANGE');

  await advanceTime(14_000);

  expect(screen.getByTestId('range-time', { includeHiddenElements: true })).toHaveTextContent('0:14');
});

it('asks before it stops another recording session', async () => {
  await renderSession({}, async (app) => {
    const otherSession = await createTestSession(app, { name: 'Day 0' });
    await app.services.recording.startRecording(otherSession.sessionId);
  });

  await pressControl('Record');

  expect(screen.getByText('Stop recording “Day 0”?')).toBeOnTheScreen();
});

it('shows that a reaction time is on', async () => {
  await renderSession({}, (app) => app.services.settings.updateSettings({ reactionTimeSeconds: 2 }));
  expect(screen.getByLabelText('Reaction time is on: markers go 2 s back')).toBeOnTheScreen();
});

it('explains a link to a deleted session', async () => {
  await renderSession({}, (app, session) => app.services.sessions.deleteSession(session.sessionId));
  expect(screen.getByText('This session has been deleted.')).toBeOnTheScreen();
});
