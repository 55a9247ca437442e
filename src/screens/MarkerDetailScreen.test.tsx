import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';
import type { MarkerType } from '../domain/markers/types';

/** A marker at 10:00:00:00 on camera A and 11:00:00:00 on B, opened from the list. A range lasts 2 s. */
async function openMarker(type: MarkerType = 'OK') {
  const app = await launchTestApp();
  const session = await createTestSession(app, { cameraMode: 'dual' });
  await session.setClock('10:00:00:00', 'A');
  await session.setClock('11:00:00:00', 'B');
  const { id: markerId } = (await session.tapButton(type))!.markers[0];
  await jest.advanceTimersByTimeAsync(2000);
  if (type === 'RANGE') await session.tapButton('RANGE');
  await renderApp(app, `/sessions/${session.sessionId}/markers`);
  await pressControl(new RegExp(`^${type}, `));
  const readNote = async () => (await app.services.markers.getMarker(markerId)).marker.note;
  return { app, session, markerId, readNote };
}

function getNoteField() {
  return screen.getByLabelText('Note');
}

async function typeNote(text: string) {
  fireEvent.changeText(getNoteField(), text);
  await advanceTime();
}

describe('time', () => {
  it.each([
    ['1 second earlier', '09:59:59:00', '10:59:59:00'],
    ['1 frame earlier', '09:59:59:24', '10:59:59:24'],
    ['1 frame later', '10:00:00:01', '11:00:00:01'],
    ['1 second later', '10:00:01:00', '11:00:01:00'],
  ])('moves both cameras %s', async (buttonName, expectedA, expectedB) => {
    await openMarker();

    await pressControl(buttonName);

    expect(screen.getByText(expectedA)).toBeVisible();
    expect(screen.getByText(expectedB)).toBeVisible();
  });

  it('moves only the chosen edge of a range', async () => {
    const { session } = await openMarker('RANGE');

    await pressControl('End', 'radio');
    await pressControl('1 frame later');

    expect(await session.describeMarkers()).toContain('RANGE A 10:00:00:00 10:00:02:01');
  });

  it('stops the start of a range at its end', async () => {
    await openMarker('RANGE');

    await pressControl('1 second later');
    await pressControl('1 second later');

    expect(screen.getByRole('button', { name: '1 frame later' })).toBeDisabled();
  });

  it('reports an adjustment that was not saved', async () => {
    const { app } = await openMarker();
    app.adapters.database.setFault('diskFull');

    await pressControl('1 frame later');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});

describe('type', () => {
  it('changes a point to a range that ends at its start', async () => {
    const { session } = await openMarker();

    await pressControl('RANGE', 'radio');

    expect(await session.describeMarkers()).toContain('RANGE A 10:00:00:00 10:00:00:00');
  });

  it.each([
    ['Change', 'KEEP A 10:00:00:00'],
    ['Cancel', 'RANGE A 10:00:00:00 10:00:02:00'],
  ])('asks before a range becomes a point, and obeys %s', async (buttonName, expectedMarker) => {
    const { session } = await openMarker('RANGE');

    await pressControl('KEEP', 'radio');
    await pressControl(buttonName);

    expect(await session.describeMarkers()).toContain(expectedMarker);
  });
});

describe('note', () => {
  it('saves as it is typed', async () => {
    const { readNote } = await openMarker();

    await typeNote('Her pause');

    expect(await readNote()).toBe('Her pause');
    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('appends a phrase with one tap', async () => {
    const { readNote } = await openMarker();
    await typeNote('Soft');

    await pressControl('Boom in shot');

    expect(await readNote()).toBe('Soft, Boom in shot');
  });

  it('keeps text over the limit in the field, and names the limit', async () => {
    await openMarker();

    await typeNote('a'.repeat(2001));

    expect(getNoteField().props.value).toHaveLength(2001);
    expect(screen.getByRole('alert')).toHaveTextContent(/Shorten the note to 2,?000/);
  });

  it('saves the typed text on a retry after a failure', async () => {
    const { app, readNote } = await openMarker();
    app.adapters.database.setFault('diskFull');
    await typeNote('Her pause');
    expect(screen.getByText('Not saved')).toBeVisible();
    app.adapters.database.setFault(null);

    await pressControl('Try again');

    expect(await readNote()).toBe('Her pause');
  });

  it('asks before leaving with unsaved text', async () => {
    const { app, session } = await openMarker();
    app.adapters.database.setFault('diskFull');
    await typeNote('Her pause');

    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();

    await pressControl('Discard');
    expect(screen.getPathname()).toBe(`/sessions/${session.sessionId}/markers`);
  });

  it('takes the place of the other controls while the keyboard is open', async () => {
    await openMarker();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }));

    expect(screen.queryByRole('radio', { name: 'KEEP' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
  });

  it('returns to the session on Done, when "Add note" led to it', async () => {
    const { app, markerId } = await openMarker();
    screen.unmount();
    await renderApp(app, `/markers/${markerId}?focus=note`);
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }));

    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });

  it('has the focus when the link asks for it', async () => {
    const { app, markerId } = await openMarker();
    screen.unmount();

    await renderApp(app, `/markers/${markerId}?focus=note`);

    expect(getNoteField().props.autoFocus).toBe(true);
  });
});

describe('deletion', () => {
  it('deletes after a confirmation, and goes back', async () => {
    await openMarker();

    await pressControl('Delete marker');
    await pressControl('Delete');

    expect(screen.getByText('No markers yet')).toBeVisible();
  });

  it('offers to restore a deleted marker', async () => {
    const { app, session, markerId } = await openMarker();
    await act(() => app.services.markers.deleteMarker(markerId));
    await advanceTime();

    await pressControl('Restore marker');

    expect(await session.describeMarkers()).toHaveLength(2);
  });

  it('says so when the marker no longer exists', async () => {
    await renderApp(await launchTestApp(), '/markers/missing');

    expect(screen.getByText('This marker has been deleted.')).toBeVisible();
  });
});
