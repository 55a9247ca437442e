import { SLOW_RESPONSE_MS, SUBSCRIPTION_PERIOD_MS } from '../../../dev/billing.fake';
import { setFreeExportsUsed } from '../../../dev/exportCount';
import { launchTestApp, TEST_START_TIME } from '../../../tests/support/testApp';
import { hasProAccess } from '../../domain/entitlement';
import { STORE_TIMEOUT_MS } from './proService';

const FREE_ENTITLEMENT = { freeExportsUsed: 0, proActive: false, proExpiresAt: null };
const PRO_ENTITLEMENT = {
  freeExportsUsed: 0,
  proActive: true,
  proExpiresAt: TEST_START_TIME.getTime() + SUBSCRIPTION_PERIOD_MS,
};

const getEntitlement = (app) => app.services.stores.entitlement.getState();

async function launchWithPro() {
  const app = await launchTestApp();
  await app.services.pro.purchasePro();
  return app;
}

describe('timeout', () => {
  it.each([
    ['loadOffer', null],
    ['purchasePro', 'unreachable'],
    ['restorePro', 'unreachable'],
  ])('ends %s after 15 s, and not before', async (methodName, expectedResult) => {
    const app = await launchTestApp();
    const onResult = jest.fn();
    app.adapters.billing.setConnection('slow');

    app.services.pro[methodName]().then(onResult);

    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS - 1);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });

  it('buys nothing when the store answers after the timeout', async () => {
    const app = await launchTestApp();
    app.adapters.billing.setConnection('slow');

    app.services.pro.purchasePro();
    await jest.advanceTimersByTimeAsync(3 * SLOW_RESPONSE_MS);

    expect(getEntitlement(app)).toEqual(FREE_ENTITLEMENT);
  });

  it('does not apply to the payment sheet', async () => {
    const app = await launchTestApp();
    app.adapters.billing.setPurchaseOutcome('purchased', 120_000);

    const purchase = app.services.pro.purchasePro();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await purchase).toBe('activated');
  });
});

describe('purchase', () => {
  it('stores Pro with its expiry', async () => {
    const app = await launchWithPro();
    app.adapters.billing.setConnection('unreachable');

    await app.relaunch();

    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['refused', 'unreachable'],
  ])('changes nothing when it is %s', async (storeOutcome, expectedOutcome) => {
    const app = await launchTestApp();
    app.adapters.billing.setPurchaseOutcome(storeOutcome);

    expect(await app.services.pro.purchasePro()).toBe(expectedOutcome);
    expect(getEntitlement(app)).toEqual(FREE_ENTITLEMENT);
  });

  it('grants nothing for a transaction that has expired', async () => {
    const app = await launchTestApp();
    app.adapters.billing.purchase = async () => ({
      outcome: 'purchased',
      status: { isActive: true, expiresAt: 1 },
    });

    expect(await app.services.pro.purchasePro()).toBe('unreachable');
    expect(getEntitlement(app)).toEqual(FREE_ENTITLEMENT);
  });

  it('grants Pro when a pending purchase is approved', async () => {
    const app = await launchTestApp();
    app.adapters.billing.setPurchaseOutcome('pending');
    await app.services.pro.purchasePro();

    app.adapters.billing.deliverTransaction();
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });

  it('is not undone by a check that started before it', async () => {
    const app = await launchTestApp();
    let answerCheck;
    app.adapters.billing.isProActive = () => new Promise((resolve) => (answerCheck = resolve));
    await app.relaunch();
    await app.services.pro.purchasePro();

    answerCheck({ isActive: false, expiresAt: null });
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });

  it('is recovered at the next launch when storing it failed', async () => {
    const app = await launchTestApp();
    app.adapters.database.setFault('diskFull');
    await expect(app.services.pro.purchasePro()).rejects.toMatchObject({ code: 'diskFull' });

    app.adapters.database.setFault(null);
    await app.relaunch();

    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });
});

describe('restore', () => {
  it('grants the subscription of the store account', async () => {
    const app = await launchTestApp();
    app.adapters.billing.addRestorableSubscription();

    expect(await app.services.pro.restorePro()).toBe('activated');
    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });

  it('reports that there is nothing to restore', async () => {
    const app = await launchTestApp();

    expect(await app.services.pro.restorePro()).toBe('nothingToRestore');
  });

  it('reports a cancelled password prompt', async () => {
    const app = await launchTestApp();
    app.adapters.billing.setRestoreCancelled(true);

    expect(await app.services.pro.restorePro()).toBe('cancelled');
  });

  it('keeps Pro when the store is unreachable', async () => {
    const app = await launchWithPro();
    app.adapters.billing.setConnection('unreachable');

    expect(await app.services.pro.restorePro()).toBe('unreachable');
    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });
});

describe('status check', () => {
  it('runs after the launch, without delaying it', async () => {
    const app = await launchWithPro();
    app.kill();
    app.adapters.billing.lapseSubscription();
    app.adapters.billing.setConnection('slow');

    await app.relaunch();
    expect(getEntitlement(app).proActive).toBe(true);

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(getEntitlement(app).proActive).toBe(false);
  });

  it('applies a slow answer although a later check has failed', async () => {
    const app = await launchTestApp();
    const { billing, lifecycle } = app.adapters;
    billing.setConnection('slow');
    billing.deliverTransaction();
    await jest.advanceTimersByTimeAsync(0);

    billing.setConnection('unreachable');
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(getEntitlement(app)).toEqual(PRO_ENTITLEMENT);
  });

  it('keeps the export count when Pro lapses', async () => {
    const app = await launchWithPro();
    await setFreeExportsUsed(app.services, 3);

    app.adapters.billing.lapseSubscription();
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement(app)).toEqual({ ...FREE_ENTITLEMENT, freeExportsUsed: 3 });
  });

  it('runs on the return to the foreground', async () => {
    const app = await launchWithPro();
    app.adapters.lifecycle.setForeground(false);
    app.adapters.clock.sleepDevice(SUBSCRIPTION_PERIOD_MS);

    app.adapters.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntitlement(app)).toEqual(FREE_ENTITLEMENT);
  });

  it('is not needed for the stored expiry to end Pro', async () => {
    const app = await launchWithPro();
    app.adapters.billing.setConnection('unreachable');
    app.adapters.clock.sleepDevice(SUBSCRIPTION_PERIOD_MS);

    await app.relaunch();

    expect(hasProAccess(getEntitlement(app), app.adapters.clock.getWallClockMs())).toBe(false);
  });
});
