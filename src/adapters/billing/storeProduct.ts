import type { ActiveSubscription, ProductSubscription, Purchase } from 'expo-iap';

import type { Offer, ProStatus } from './types';

/** The same identifier in App Store Connect and in the Play Console. See docs/store.md. */
export const PRO_PRODUCT_ID = 'circletake_pro_annual';

const INACTIVE_STATUS: ProStatus = { isActive: false, expiresAt: null };

export function convertProductToOffer(product: ProductSubscription): Offer {
  if (product.platform === 'ios') return { displayPrice: product.displayPrice, offerToken: null };
  // A trial or a discount adds a pricing phase. The paywall states one yearly price, so it sells the base plan.
  const basePlan = product.subscriptionOffers.find((offer) => {
    const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    return phases.length === 1 && phases[0]?.billingPeriod === 'P1Y';
  });
  if (!basePlan?.offerTokenAndroid) throw new Error(`Product ${product.id} has no yearly base plan`);
  return { displayPrice: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

export function convertSubscriptionsToStatus(subscriptions: ActiveSubscription[]): ProStatus {
  for (const { isActive, expirationDateIOS, renewalInfoIOS } of subscriptions) {
    // `isActive` only compares the expiry with the clock, so it is false during a billing grace period.
    const gracePeriodEndsAt = renewalInfoIOS?.gracePeriodExpirationDate;
    if (gracePeriodEndsAt) {
      return { isActive: true, expiresAt: Math.max(gracePeriodEndsAt, expirationDateIOS ?? 0) };
    }
    if (isActive) return { isActive: true, expiresAt: expirationDateIOS ?? null };
  }
  return INACTIVE_STATUS;
}

/** Returns the status that a paid `purchase` grants. A refund arrives as a purchase with a revocation date. */
export function convertPurchaseToStatus(purchase: Purchase): ProStatus {
  if ('revocationDateIOS' in purchase && purchase.revocationDateIOS) return INACTIVE_STATUS;
  const expiresAt = 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
  return { isActive: true, expiresAt: expiresAt ?? null };
}

export function isUnacknowledged(purchase: Purchase): boolean {
  return (
    purchase.purchaseState === 'purchased' &&
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === false
  );
}
