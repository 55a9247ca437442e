import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestSession, launchTestApp } from '../support/testApp';

/** Shares five exports, and then taps Export once more. */
async function exceedExportLimit() {
  const app = await launchTestApp();
  const { sessionId, tapButton } = await createTestSession(app);
  const exportPathname = `/sessions/${sessionId}/export`;
  await tapButton('OK');
  await renderApp(app, exportPathname);
  for (let tapCount = 0; tapCount < 6; tapCount += 1) {
    await pressControl('Export');
    await advanceTime(100);
  }
  return { exportPathname, ...app.adapters };
}

async function pressAndSettle(name) {
  await pressControl(name);
  await advanceTime(100);
}

it('acceptance 10: the sixth export opens the paywall, and succeeds after a purchase with the counter hidden', async () => {
  const { exportPathname, shareSheet } = await exceedExportLimit();
  expect(screen).toHavePathname('/pro');
  expect(shareSheet.sharedFiles).toHaveLength(5);

  await pressAndSettle('Subscribe');

  expect(screen).toHavePathname(exportPathname);
  expect(shareSheet.sharedFiles).toHaveLength(6);
  expect(screen.queryByText(/free exports left/)).toBeNull();
});

it('shares nothing when the paywall closes after a cancelled purchase', async () => {
  const { billing, shareSheet } = await exceedExportLimit();
  billing.setPurchaseOutcome('cancelled');

  await pressAndSettle('Subscribe');
  await pressAndSettle('Close');

  expect(screen.getByText('0 of 5 free exports left')).toBeVisible();
  expect(shareSheet.sharedFiles).toHaveLength(5);
});

it('resumes the export after a restore', async () => {
  const { billing, shareSheet } = await exceedExportLimit();
  billing.addRestorableSubscription();

  await pressAndSettle('Restore purchases');

  expect(shareSheet.sharedFiles).toHaveLength(6);
});

it('resumes the export when a pending purchase is approved on the paywall', async () => {
  const { billing, shareSheet } = await exceedExportLimit();
  billing.setPurchaseOutcome('pending');
  await pressAndSettle('Subscribe');

  billing.deliverTransaction();
  await advanceTime();
  await advanceTime(100);

  expect(shareSheet.sharedFiles).toHaveLength(6);
});

it('applies the limit again, with the old count, when Pro lapses', async () => {
  const { billing } = await exceedExportLimit();
  await pressAndSettle('Subscribe');

  billing.lapseSubscription();
  await advanceTime();
  expect(screen.getByText('0 of 5 free exports left')).toBeVisible();

  await pressAndSettle('Export');
  expect(screen).toHavePathname('/pro');
});
