import { createStoreBilling } from './storeBilling';
import { PRO_PRODUCT_ID } from './storeProduct';

const EXPIRES_AT = Date.UTC(2028, 0, 1);
const APPLE_OFFER = { displayPrice: '¥3,000', offerToken: null };
const APPLE_PURCHASE = {
  productId: PRO_PRODUCT_ID,
  purchaseState: 'purchased',
  expirationDateIOS: EXPIRES_AT,
};
const GOOGLE_PURCHASE = {
  productId: PRO_PRODUCT_ID,
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
};

function createBilling() {
  const iap = {
    deepLinkToSubscriptions: jest.fn().mockResolvedValue(undefined),
    fetchProducts: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    getActiveSubscriptions: jest.fn().mockResolvedValue([]),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    initConnection: jest.fn().mockResolvedValue(true),
    purchaseErrorListener: jest.fn(),
    purchaseUpdatedListener: jest.fn(),
    requestPurchase: jest.fn().mockResolvedValue([]),
    restorePurchases: jest.fn().mockResolvedValue(undefined),
  };
  const billing = createStoreBilling(iap, 'com.example.app');
  const emitPurchase = iap.purchaseUpdatedListener.mock.calls[0][0];
  const emitError = iap.purchaseErrorListener.mock.calls[0][0];
  /** Makes the payment sheet end with an event, and with no result from the call. */
  const setSheetEvent = (emitEvent) =>
    iap.requestPurchase.mockImplementation(async () => {
      setImmediate(emitEvent);
      return [];
    });
  return { iap, billing, emitPurchase, emitError, setSheetEvent };
}

function createGoogleOffer(offerToken, displayPrice, billingPeriods) {
  const pricingPhaseList = billingPeriods.map((billingPeriod) => ({ billingPeriod }));
  return { offerTokenAndroid: offerToken, displayPrice, pricingPhasesAndroid: { pricingPhaseList } };
}

describe('connection', () => {
  it('connects once for several calls', async () => {
    const { iap, billing } = createBilling();

    await billing.isProActive();
    await billing.isProActive();

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  it('connects again after a failed call', async () => {
    const { iap, billing } = createBilling();
    iap.getActiveSubscriptions.mockRejectedValueOnce({ code: 'service-disconnected' });

    await expect(billing.isProActive()).rejects.toEqual({ code: 'service-disconnected' });
    await billing.isProActive();

    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });

  it('rejects, and does not report an inactive subscription, when the store refuses to connect', async () => {
    const { iap, billing } = createBilling();
    iap.initConnection.mockResolvedValue(false);

    await expect(billing.isProActive()).rejects.toThrow('initConnection returned false');
  });
});

describe('getOffer', () => {
  it('returns the localized App Store price', async () => {
    const { iap, billing } = createBilling();
    iap.fetchProducts.mockResolvedValue([{ type: 'subs', platform: 'ios', displayPrice: '¥3,000' }]);

    expect(await billing.getOffer()).toEqual(APPLE_OFFER);
  });

  it('returns the yearly base plan among the Google Play offers', async () => {
    const { iap, billing } = createBilling();
    const subscriptionOffers = [
      createGoogleOffer('trial', 'Free', ['P1W', 'P1Y']),
      createGoogleOffer('monthly', '2,99 €', ['P1M']),
      createGoogleOffer('yearly', '19,99 €', ['P1Y']),
    ];
    iap.fetchProducts.mockResolvedValue([{ type: 'subs', platform: 'android', subscriptionOffers }]);

    expect(await billing.getOffer()).toEqual({ displayPrice: '19,99 €', offerToken: 'yearly' });
  });

  it('rejects a Google Play product without a base plan', async () => {
    const { iap, billing } = createBilling();
    iap.fetchProducts.mockResolvedValue([{ type: 'subs', platform: 'android', subscriptionOffers: [] }]);

    await expect(billing.getOffer()).rejects.toThrow('no yearly base plan');
  });

  it('rejects when the store does not list the product', async () => {
    await expect(createBilling().billing.getOffer()).rejects.toThrow(PRO_PRODUCT_ID);
  });
});

describe('purchase', () => {
  it('passes the offer token to Google Play', async () => {
    const { iap, billing } = createBilling();
    iap.requestPurchase.mockResolvedValue([GOOGLE_PURCHASE]);

    await billing.purchase({ displayPrice: '19,99 €', offerToken: 'yearly' });

    expect(iap.requestPurchase.mock.calls[0][0].request.google).toEqual({
      skus: [PRO_PRODUCT_ID],
      subscriptionOffers: [{ sku: PRO_PRODUCT_ID, offerToken: 'yearly' }],
    });
  });

  it('returns the expiry of a purchase that arrives as an event, and finishes it', async () => {
    const { iap, billing, emitPurchase, setSheetEvent } = createBilling();
    setSheetEvent(() => emitPurchase(APPLE_PURCHASE));

    const result = await billing.purchase(APPLE_OFFER);

    expect(result).toEqual({ outcome: 'purchased', status: { isActive: true, expiresAt: EXPIRES_AT } });
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: APPLE_PURCHASE, isConsumable: false });
  });

  it('accepts a purchase that arrives only as the result of the call', async () => {
    const { iap, billing } = createBilling();
    iap.requestPurchase.mockResolvedValue(GOOGLE_PURCHASE);

    const result = await billing.purchase(APPLE_OFFER);

    expect(result).toEqual({ outcome: 'purchased', status: { isActive: true, expiresAt: null } });
  });

  it('grants a paid purchase when finishing it fails', async () => {
    const { iap, billing } = createBilling();
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    iap.requestPurchase.mockResolvedValue([GOOGLE_PURCHASE]);
    iap.finishTransaction.mockRejectedValue({ code: 'network-error' });

    expect(await billing.purchase(APPLE_OFFER)).toMatchObject({ status: { isActive: true } });
    warnSpy.mockRestore();
  });

  it('grants nothing for a revoked transaction', async () => {
    const { iap, billing } = createBilling();
    iap.requestPurchase.mockResolvedValue({ ...APPLE_PURCHASE, revocationDateIOS: 1 });

    expect(await billing.purchase(APPLE_OFFER)).toMatchObject({ status: { isActive: false } });
  });

  it('leaves a pending purchase unfinished', async () => {
    const { iap, billing } = createBilling();
    iap.requestPurchase.mockResolvedValue([{ ...GOOGLE_PURCHASE, purchaseState: 'pending' }]);

    expect(await billing.purchase(APPLE_OFFER)).toEqual({ outcome: 'pending' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
  ])('maps the error event %s to %s', async (code, outcome) => {
    const { billing, emitError, setSheetEvent } = createBilling();
    setSheetEvent(() => emitError({ code }));

    expect(await billing.purchase(APPLE_OFFER)).toEqual({ outcome });
  });

  it('settles once when an error is both emitted and thrown', async () => {
    const { iap, billing, emitError } = createBilling();
    iap.requestPurchase.mockImplementation(async () => {
      emitError({ code: 'user-cancelled' });
      throw new Error('Failed to request purchase');
    });

    expect(await billing.purchase(APPLE_OFFER)).toEqual({ outcome: 'cancelled' });
  });

  it('reads the subscription when the account already owns it', async () => {
    const { iap, billing } = createBilling();
    iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    iap.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);

    expect(await billing.purchase(APPLE_OFFER)).toMatchObject({ status: { isActive: true } });
  });

  it('rejects on any other error', async () => {
    const { iap, billing } = createBilling();
    iap.requestPurchase.mockRejectedValue({ code: 'network-error' });

    await expect(billing.purchase(APPLE_OFFER)).rejects.toEqual({ code: 'network-error' });
  });
});

describe('transactions outside a purchase', () => {
  it('finishes and reports a pending purchase that is approved later', async () => {
    const { iap, billing, emitPurchase } = createBilling();
    const listener = jest.fn();
    billing.addTransactionListener(listener);
    iap.requestPurchase.mockRejectedValue({ code: 'deferred-payment' });
    await billing.purchase(APPLE_OFFER);

    emitPurchase(APPLE_PURCHASE);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('ignores another product', () => {
    const { billing, emitPurchase } = createBilling();
    const listener = jest.fn();
    billing.addTransactionListener(listener);

    emitPurchase({ ...APPLE_PURCHASE, productId: 'other' });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('isProActive', () => {
  it.each([
    ['no subscription', [], { isActive: false, expiresAt: null }],
    ['an unpaid subscription', [{ isActive: false }], { isActive: false, expiresAt: null }],
    ['a Google Play subscription', [{ isActive: true }], { isActive: true, expiresAt: null }],
    [
      'an App Store subscription',
      [{ isActive: true, expirationDateIOS: 5 }],
      { isActive: true, expiresAt: 5 },
    ],
    [
      'a grace period',
      [{ isActive: false, expirationDateIOS: 5, renewalInfoIOS: { gracePeriodExpirationDate: 9 } }],
      { isActive: true, expiresAt: 9 },
    ],
  ])('maps %s', async (_name, subscriptions, expectedStatus) => {
    const { iap, billing } = createBilling();
    iap.getActiveSubscriptions.mockResolvedValue(subscriptions);

    expect(await billing.isProActive()).toEqual(expectedStatus);
  });

  it('acknowledges only the paid purchases that are unacknowledged', async () => {
    const { iap, billing } = createBilling();
    iap.getAvailablePurchases.mockResolvedValue([
      GOOGLE_PURCHASE,
      { ...GOOGLE_PURCHASE, purchaseState: 'pending' },
      { ...GOOGLE_PURCHASE, isAcknowledgedAndroid: true },
    ]);

    await billing.isProActive();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: GOOGLE_PURCHASE, isConsumable: false }]]);
  });

  it('never starts a restore, which can ask for a password', async () => {
    const { iap, billing } = createBilling();

    await billing.isProActive();

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('reads the subscription after synchronizing', async () => {
    const { iap, billing } = createBilling();
    iap.restorePurchases.mockImplementation(async () => {
      iap.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
    });

    expect(await billing.restore()).toEqual({
      outcome: 'answered',
      status: { isActive: true, expiresAt: null },
    });
  });

  it('reports a cancelled password prompt', async () => {
    const { iap, billing } = createBilling();
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.restore()).toEqual({ outcome: 'cancelled' });
  });

  it('rejects when synchronizing fails', async () => {
    const { iap, billing } = createBilling();
    iap.restorePurchases.mockRejectedValue({ code: 'sync-error' });

    await expect(billing.restore()).rejects.toEqual({ code: 'sync-error' });
  });
});

it('opens the subscription settings of this product and package', async () => {
  const { iap, billing } = createBilling();

  await billing.openSubscriptionSettings();

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: PRO_PRODUCT_ID,
    packageNameAndroid: 'com.example.app',
  });
});
