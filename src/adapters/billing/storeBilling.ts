import type * as ExpoIap from 'expo-iap';

import {
  convertProductToOffer,
  convertPurchaseToStatus,
  convertSubscriptionsToStatus,
  isUnacknowledged,
  PRO_PRODUCT_ID,
} from './storeProduct';
import type { Billing, Offer, ProStatus, PurchaseResult } from './types';

export type IapLibrary = Pick<
  typeof ExpoIap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getActiveSubscriptions'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

interface PurchaseRequest {
  resolve(purchase: ExpoIap.Purchase): void;
  reject(error: unknown): void;
}

function hasStoreCode(error: unknown, ...codes: `${ExpoIap.ErrorCode}`[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some((code) => code === error.code)
  );
}

export function createStoreBilling(iap: IapLibrary, androidPackageName: string | undefined): Billing {
  const transactionListeners = new Set<() => void>();
  let isConnected = false;
  let openRequest: PurchaseRequest | null = null;

  /** Connects on first use, and again after a failure, since the store's service can disconnect. */
  async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      isConnected ||= await iap.initConnection();
      if (!isConnected) throw new Error('initConnection returned false');
      return await operation();
    } catch (error) {
      isConnected = false;
      throw error;
    }
  }

  /** A failure must not withhold what the user paid for. The next status check or launch repeats it. */
  function finishPurchase(purchase: ExpoIap.Purchase): void {
    iap
      .finishTransaction({ purchase, isConsumable: false })
      .catch((error: unknown) => console.warn(`finishTransaction failed for ${purchase.productId}`, error));
  }

  function handlePurchase(purchase: ExpoIap.Purchase): void {
    if (purchase.productId !== PRO_PRODUCT_ID) return;
    if (purchase.purchaseState === 'purchased') finishPurchase(purchase);
    if (openRequest === null) transactionListeners.forEach((listener) => listener());
    else openRequest.resolve(purchase);
  }

  /** An outcome can arrive as an event, as the call's result or as both. The first one settles the promise. */
  async function presentPaymentSheet({ offerToken }: Offer): Promise<ExpoIap.Purchase> {
    const sku = PRO_PRODUCT_ID;
    const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
    try {
      return await new Promise((resolve, reject) => {
        openRequest = { resolve, reject };
        iap
          .requestPurchase({
            type: 'subs',
            request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
          })
          .then((result) => {
            if (openRequest !== null) [result ?? []].flat().forEach(handlePurchase);
          }, reject);
      });
    } finally {
      openRequest = null;
    }
  }

  async function readStatus(): Promise<ProStatus> {
    // Google refunds a purchase that is still unacknowledged after three days.
    (await iap.getAvailablePurchases()).filter(isUnacknowledged).forEach(finishPurchase);
    return convertSubscriptionsToStatus(await iap.getActiveSubscriptions([PRO_PRODUCT_ID]));
  }

  async function purchaseOffer(offer: Offer): Promise<PurchaseResult> {
    try {
      const purchase = await presentPaymentSheet(offer);
      if (purchase.purchaseState !== 'purchased') return { outcome: 'pending' };
      return { outcome: 'purchased', status: convertPurchaseToStatus(purchase) };
    } catch (error) {
      if (hasStoreCode(error, 'user-cancelled')) return { outcome: 'cancelled' };
      if (hasStoreCode(error, 'deferred-payment', 'pending')) return { outcome: 'pending' };
      if (hasStoreCode(error, 'already-owned')) return { outcome: 'purchased', status: await readStatus() };
      throw error;
    }
  }

  // These stay for the app's lifetime: the stores replay unfinished transactions on connecting.
  iap.purchaseUpdatedListener(handlePurchase);
  iap.purchaseErrorListener((error) => openRequest?.reject(error));

  return {
    getOffer: () =>
      callStore(async () => {
        const products = await iap.fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' });
        const product = products?.[0];
        if (product?.type !== 'subs') throw new Error(`The store has no subscription ${PRO_PRODUCT_ID}`);
        return convertProductToOffer(product);
      }),
    purchase: (offer) => callStore(() => purchaseOffer(offer)),
    restore: () =>
      callStore(async () => {
        try {
          await iap.restorePurchases();
        } catch (error) {
          if (hasStoreCode(error, 'user-cancelled')) return { outcome: 'cancelled' };
          throw error;
        }
        return { outcome: 'answered', status: await readStatus() };
      }),
    isProActive: () => callStore(readStatus),
    openSubscriptionSettings: () =>
      iap.deepLinkToSubscriptions({ skuAndroid: PRO_PRODUCT_ID, packageNameAndroid: androidPackageName }),
    addTransactionListener(listener) {
      transactionListeners.add(listener);
      return () => transactionListeners.delete(listener);
    },
  };
}
