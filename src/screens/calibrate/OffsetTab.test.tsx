import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

async function renderOffsetTab({ hasMarker = false } = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app);
  if (hasMarker) await session.tapButton('OK');
  await renderApp(app, `/sessions/${session.sessionId}/calibrate/A/offset`);
  return { app, session };
}

async function pressKeys(keys) {
  for (const key of keys) await pressControl(key);
}

function pasteText(text) {
  const input = screen.getByLabelText(/^(Offset|Camera timecode), /);
  fireEvent.changeText(input, input.props.value + text);
}

describe('an offset', () => {
  it('is previewed before it changes the clock', async () => {
    await renderOffsetTab();
    await pressKeys([...'100', '+1 frame']);

    expect(screen.getByTestId('offset-preview', { includeHiddenElements: true })).toHaveTextContent(
      '09:00:01:01',
    );
    expect(readDisplayedClock()).toBe('09:00:00:00');
  });

  it('can be negative', async () => {
    await renderOffsetTab();
    await pressKeys([...'100', 'Change sign', 'Apply offset']);

    expect(readDisplayedClock()).toBe('08:59:59:00');
  });

  it('offers the way back to the session once applied', async () => {
    const { session } = await renderOffsetTab();
    await pressKeys([...'100', 'Apply offset', 'Done']);

    expect(screen).toHavePathname(`/sessions/${session.sessionId}`);
  });

  it('can be pasted with full-width digits', async () => {
    await renderOffsetTab();
    pasteText('－１：００：００：００');
    await pressControl('Apply offset');

    expect(readDisplayedClock()).toBe('08:00:00:00');
  });

  it('is refused with its field and limit when out of range', async () => {
    await renderOffsetTab();
    await pressKeys([...'30', 'Apply offset']);

    expect(screen.getByText('Frames go up to 24 at this frame rate, not 30.')).toBeOnTheScreen();
  });

  it('says when the disk is full', async () => {
    const { app } = await renderOffsetTab();
    app.adapters.database.setFault('diskFull');
    await pressKeys(['5', 'Apply offset']);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('a typed timecode', () => {
  it('runs from the tap, not from the typing', async () => {
    await renderOffsetTab();
    await pressControl('Type timecode', 'radio');
    await pressKeys(['1', '4', '00', '00', '00']);
    await advanceTime(3000);

    await pressControl('Tap at 14:00:00:00');
    await advanceTime(1000);

    expect(readDisplayedClock()).toBe('14:00:01:00');
  });

  it('ends on Done, which the release of the same touch does not press', async () => {
    await renderOffsetTab();
    await pressControl('Type timecode', 'radio');
    await pressKeys(['1', '4', '00', '00', '00']);
    const tapButton = screen.getByRole('button', { name: 'Tap at 14:00:00:00' });

    fireEvent(tapButton, 'pressIn');
    await advanceTime(200);

    // A release goes to the element that took the touch, so Done must be another one.
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(tapButton).not.toBeOnTheScreen();
  });

  it('explains a paste that is no timecode', async () => {
    await renderOffsetTab();
    await pressControl('Type timecode', 'radio');
    pasteText('scene 4');

    expect(screen.getByText('Enter the timecode as hh:mm:ss:ff.')).toBeOnTheScreen();
  });
});

describe('the correction offer', () => {
  async function recalibrateAfterMarker() {
    const { session } = await renderOffsetTab({ hasMarker: true });
    await pressKeys([...'14', 'Apply offset']);
    return session;
  }

  it('shows the difference', async () => {
    await recalibrateAfterMarker();
    expect(screen.getByText('The camera is 14 frames ahead.')).toBeOnTheScreen();
  });

  it('leaves the markers unless the user confirms', async () => {
    const session = await recalibrateAfterMarker();
    await pressKeys([/Correct 1 marker/, 'Leave as they are']);

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
  });

  it('is withdrawn once the user leaves the markers', async () => {
    await recalibrateAfterMarker();
    await pressKeys([/Correct 1 marker/, 'Leave as they are']);

    expect(screen.queryByRole('button', { name: /Correct 1 marker/ })).toBeNull();
  });

  it('corrects the markers on confirmation', async () => {
    const session = await recalibrateAfterMarker();
    await pressKeys([/Correct 1 marker/, 'Correct']);

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:14']);
  });

  it('can be undone', async () => {
    const session = await recalibrateAfterMarker();
    await pressKeys([/Correct 1 marker/, 'Correct', 'Undo']);

    expect(await session.describeMarkers()).toEqual(['OK A 09:00:00:00']);
  });
});
