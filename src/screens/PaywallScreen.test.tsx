import { screen } from 'expo-router/testing-library';

import { setFreeExportsUsed } from '../../dev/exportCount';
import { advanceTime, pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';

const UNREACHABLE_MESSAGE = 'Store unreachable, try later';

async function openPaywall({ freeExportsUsed = 5, connection = 'online', hasPro = false } = {}) {
  const app = await launchTestApp();
  await setFreeExportsUsed(app.services, freeExportsUsed);
  if (hasPro) await app.services.pro.purchasePro();
  app.adapters.billing.setConnection(connection);
  await renderApp(app, '/pro');
  return app.adapters;
}

describe('offer', () => {
  it('shows the price from the store and the renewal terms', async () => {
    await openPaywall();

    expect(screen.getByLabelText('$19.99 per year')).toBeVisible();
    expect(screen.getByText('Renews yearly until cancelled.')).toBeVisible();
  });

  it.each([
    [5, /You have used your 5 free exports/],
    [4, /You have 1 free export left/],
    [0, /You have 5 free exports left/],
  ])('states what is true after %i exports', async (freeExportsUsed, expectedMessage) => {
    await openPaywall({ freeExportsUsed });

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('cannot be bought until its price is known', async () => {
    await openPaywall({ connection: 'slow' });

    expect(screen.getByLabelText('Loading the price')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('stops loading after 15 s', async () => {
    await openPaywall({ connection: 'slow' });

    await advanceTime(15_000);

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
  });

  it('loads again on request', async () => {
    const { billing } = await openPaywall({ connection: 'unreachable' });
    billing.setConnection('online');

    await pressControl('Try again');

    expect(screen.getByLabelText('$19.99 per year')).toBeVisible();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  it.each([
    ['Terms', '/settings/terms'],
    ['Privacy', '/settings/privacy'],
  ])('links to %s', async (linkName, expectedPathname) => {
    await openPaywall();

    await pressControl(linkName, 'link');

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('purchase', () => {
  it('shows the active plan afterwards', async () => {
    await openPaywall();

    await pressControl('Subscribe');

    expect(screen.getByText('Pro is active on this device.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('blocks other requests while the payment sheet is open', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('purchased', 60_000);

    await pressControl('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  it('shows no message when it is cancelled', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('cancelled');

    await pressControl('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  it('says so when the store refuses', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('refused');

    await pressControl('Subscribe');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
  });

  it('shows the pending state until the approval', async () => {
    const { billing } = await openPaywall();
    billing.setPurchaseOutcome('pending');

    await pressControl('Subscribe');
    expect(screen.getByText(/waiting for approval/)).toBeVisible();

    billing.deliverTransaction();
    await advanceTime();
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
  });

  it('names a storage failure', async () => {
    const { database } = await openPaywall();
    database.setFault('diskFull');

    await pressControl('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/storage|space/i);
  });

  it('goes to the export of its session when a link opened it', async () => {
    const app = await launchTestApp();
    const { sessionId } = await createTestSession(app);
    await renderApp(app, `/pro?sessionId=${sessionId}`);

    await pressControl('Subscribe');

    expect(screen).toHavePathname(`/sessions/${sessionId}/export`);
  });
});

describe('restore', () => {
  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchases');

    expect(screen.getByText(/Nothing to restore/)).toBeVisible();
  });

  it('activates an earlier purchase', async () => {
    const { billing } = await openPaywall();
    billing.addRestorableSubscription();

    await pressControl('Restore purchases');

    expect(screen.getByText('Active')).toBeVisible();
  });
});

describe('with Pro', () => {
  it('shows the end of the period without the store', async () => {
    await openPaywall({ hasPro: true, connection: 'unreachable' });

    expect(screen.getByText(/11 Jan 2028/)).toBeVisible();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  it('opens the subscription settings of the store', async () => {
    const { billing } = await openPaywall({ hasPro: true });

    await pressControl('Manage subscription');

    expect(billing.getSubscriptionSettingsOpenCount()).toBe(1);
  });

  it('shows the offer and the old count after a lapse', async () => {
    const { billing } = await openPaywall({ hasPro: true, freeExportsUsed: 3 });

    billing.lapseSubscription();
    await advanceTime();

    expect(screen.getByText(/You have 2 free exports left/)).toBeVisible();
    expect(screen.getByLabelText('$19.99 per year')).toBeVisible();
  });
});
