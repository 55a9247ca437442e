import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

/** A session with one marker, made without a calibration. */
async function createScenario(cameraMode: 'single' | 'dual' = 'single') {
  const app = await launchTestApp();
  const session = await createTestSession(app, { cameraMode });
  await session.tapButton('OK');
  return { app, session, openScreen: () => renderApp(app, `/sessions/${session.sessionId}/export`) };
}

it('summarizes the session', async () => {
  await (await createScenario('dual')).openScreen();

  expect(screen.getByText('1 marker · Cameras A and B · 25 fps')).toBeVisible();
});

it('shares the take file by default, and lowers the counter', async () => {
  const { app, openScreen } = await createScenario();
  await openScreen();

  await pressControl('Export');

  expect(app.adapters.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Pilot - Day 1.take.json' }]);
  expect(screen.getByText('4 of 5 free exports left')).toBeVisible();
});

it('offers the way back after a share', async () => {
  const { session, openScreen } = await createScenario();
  await openScreen();
  await pressControl('Export');

  await pressControl('Done');

  expect(screen).toHavePathname(`/sessions/${session.sessionId}`);
});

it('remembers formats that were ticked in quick succession', async () => {
  const { openScreen } = await createScenario();
  await openScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: /DaVinci Resolve/ }));
  await pressControl(/Spreadsheet/, 'checkbox');

  screen.unmount();
  await openScreen();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('asks for a format when none is ticked', async () => {
  await (await createScenario()).openScreen();

  await pressControl(/Take file/, 'checkbox');

  expect(screen.getByText('Choose at least one format.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('shows the import steps of a format', async () => {
  await (await createScenario()).openScreen();

  await pressControl('How to use: DaVinci Resolve');

  expect(screen.getByText(/Timeline Markers from EDL/)).toBeVisible();
});

it('leads from uncalibrated markers to Calibrate', async () => {
  const { session, openScreen } = await createScenario('dual');
  await openScreen();

  await pressControl('Calibrate camera B');

  expect(screen.getPathname()).toContain(`/sessions/${session.sessionId}/calibrate/B`);
});

it('points out uncalibrated markers only on a camera where they were not corrected', async () => {
  const { app, session, openScreen } = await createScenario('dual');
  await session.setClock('10:00:00:00', 'A');
  await session.setClock('10:00:00:00', 'B');
  await app.services.correction.applyCorrection(session.cameraIds.A);

  await openScreen();

  expect(screen.getByText(/without a calibration/)).toHaveTextContent(/^1 marker on camera B/);
});

it('says that an open range ends at the export', async () => {
  const { session, openScreen } = await createScenario();
  await session.tapButton('RANGE');

  await openScreen();

  expect(screen.getByText(/A range is still open/)).toBeVisible();
});

it('says that deleted markers cannot be restored afterwards', async () => {
  const { app, session, openScreen } = await createScenario();
  await app.services.markers.deleteMarker((await session.tapButton('NG'))!.markers[0].id);

  await openScreen();

  expect(screen.getByText(/1 deleted marker is left out/)).toBeVisible();
});

it('shows the progress of a slow export', async () => {
  const { app, openScreen } = await createScenario();
  await openScreen();
  app.adapters.database.setStatementListener(() => app.adapters.clock.sleepDevice(100));

  await pressControl('Export');
  expect(screen.getByRole('progressbar', { name: 'Preparing files' })).toBeVisible();

  await advanceTime(10);
  expect(screen.getByText('Export shared.')).toBeVisible();
});

it('reports a failed share', async () => {
  const { app, openScreen } = await createScenario();
  await openScreen();
  app.adapters.shareSheet.setOutcome('failed');

  await pressControl('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Sharing failed/);
});

it('reports a full disk', async () => {
  const { app, openScreen } = await createScenario();
  await openScreen();
  app.adapters.database.setFault('diskFull');

  await pressControl('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it('stays without an export when the paywall is closed', async () => {
  const { app, session, openScreen } = await createScenario();
  await app.services.commit((sql) => sql.run('UPDATE entitlement SET free_exports_used = 5'));
  await openScreen();
  await pressControl('Export');
  expect(screen.getPathname()).toBe('/pro');

  await pressControl('Close');

  expect(screen.getPathname()).toBe(`/sessions/${session.sessionId}/export`);
  expect(app.adapters.shareSheet.sharedFiles).toEqual([]);
});

it('offers the session instead of an export when there are no markers', async () => {
  const app = await launchTestApp();
  const { sessionId } = await createTestSession(app);
  await renderApp(app, `/sessions/${sessionId}/export`);

  await pressControl('Open session');

  expect(screen.getPathname()).toBe(`/sessions/${sessionId}`);
});

it('says so when the session has been deleted', async () => {
  await renderApp(await launchTestApp(), '/sessions/missing/export');

  expect(screen.getByText('This session has been deleted.')).toBeVisible();
});
