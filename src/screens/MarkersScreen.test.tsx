import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { addSampleMarkers } from '../../dev/sampleProject';
import { advanceTime, pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

/** One second apart: OK "Café scene" and NG on both cameras, then KEEP on camera A. */
async function createScenario() {
  const app = await launchTestApp();
  const session = await createTestSession(app, { cameraMode: 'dual' });
  const okMarker = (await session.tapButton('OK'))!.markers[0];
  await app.services.markers.saveNote(okMarker.id, 'Café scene');
  await jest.advanceTimersByTimeAsync(1000);
  await session.tapButton('NG');
  await jest.advanceTimersByTimeAsync(1000);
  await app.services.sessions.setCameraTarget(session.sessionId, 'A');
  await session.tapButton('KEEP');
  return {
    app,
    session,
    okMarker,
    openScreen: () => renderApp(app, `/sessions/${session.sessionId}/markers`),
  };
}

function readRowTypes() {
  const rows = screen.queryAllByRole('button', { name: /^\w+, \d\d:/ });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function searchNotes(query: string) {
  await pressControl('Search notes');
  fireEvent.changeText(screen.getByPlaceholderText('Search notes'), query);
  await advanceTime();
}

it('lists the newest marker first', async () => {
  await (await createScenario()).openScreen();

  expect(readRowTypes()).toEqual(['KEEP', 'NG', 'OK']);
});

it.each([
  ['NG', ['NG']],
  ['Camera B', ['NG', 'OK']],
])('filters by %s', async (optionName, expectedTypes) => {
  await (await createScenario()).openScreen();

  await pressControl(optionName, 'radio');

  expect(readRowTypes()).toEqual(expectedTypes);
});

it('searches the notes', async () => {
  await (await createScenario()).openScreen();

  await searchNotes('CAFE');

  expect(readRowTypes()).toEqual(['OK']);
});

it.each(['Clear filters', 'Close search'])('lists every marker again after "%s"', async (buttonName) => {
  await (await createScenario()).openScreen();
  await searchNotes('aircraft');
  expect(screen.getByText('No matching markers')).toBeVisible();

  await pressControl(buttonName);

  expect(readRowTypes()).toHaveLength(3);
});

it('scrolls to the marker under the finger on the strip', async () => {
  await (await createScenario()).openScreen();
  const scrollToIndex = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToIndex');
  const strip = screen.getByLabelText('Timeline of the markers');
  fireEvent(strip, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(strip, 'responderGrant', { nativeEvent: { locationX: 20 } });

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 2 }));
});

it('shows an edit after returning from the marker', async () => {
  await (await createScenario()).openScreen();
  await pressControl(/^NG, /);
  await pressControl('OK', 'radio');

  await pressControl('Close');

  expect(readRowTypes()).toEqual(['KEEP', 'OK', 'OK']);
});

it('restores a deleted marker', async () => {
  const { app, okMarker, openScreen } = await createScenario();
  await app.services.markers.deleteMarker(okMarker.id);
  await openScreen();
  expect(readRowTypes()).toEqual(['KEEP', 'NG']);

  await pressControl('Deleted markers (1)');
  await pressControl('Restore OK 09:00:00:00');
  await pressControl('Back to markers');

  expect(readRowTypes()).toEqual(['KEEP', 'NG', 'OK']);
});

it('renders only a window of a long list', async () => {
  const { app, session, openScreen } = await createScenario();
  await addSampleMarkers(app.services, session.sessionId, 300);

  await openScreen();

  expect(readRowTypes()).toHaveLength(16);
});

it('leads to the session when there are no markers', async () => {
  const app = await launchTestApp();
  const { sessionId } = await createTestSession(app);
  await renderApp(app, `/sessions/${sessionId}/markers`);

  await pressControl('Open session');

  expect(screen.getPathname()).toBe(`/sessions/${sessionId}`);
});
