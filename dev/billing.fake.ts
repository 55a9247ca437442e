import type { Billing, ProStatus } from '../src/adapters/billing/types';
import type { Clock } from '../src/adapters/clock/types';
import { waitForDelay } from './waitForDelay';

export type StoreConnection = 'online' | 'slow' | 'unreachable';
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'refused';

export const SLOW_RESPONSE_MS = 20_000;
export const SUBSCRIPTION_PERIOD_MS = 365 * 24 * 3_600_000;

const EXPIRY_STORAGE_KEY = 'fakeSubscriptionExpiresAt';
const INACTIVE_STATUS: ProStatus = { isActive: false, expiresAt: null };

export interface FakeBilling extends Billing {
  /** A slow store answers each query after `SLOW_RESPONSE_MS`. */
  setConnection(connection: StoreConnection): void;
  /** How the payment sheet ends, and how long the user stays in it. */
  setPurchaseOutcome(outcome: PurchaseOutcome, sheetDurationMs?: number): void;
  /** Whether the user cancels the password prompt of `restore`. */
  setRestoreCancelled(isCancelled: boolean): void;
  /** Gives the store account a subscription that this device learns of only from `restore`. */
  addRestorableSubscription(): void;
  /** Approves a pending purchase or renews the subscription, and reports the transaction. */
  deliverTransaction(): void;
  /** Ends the subscription, and reports the transaction. */
  lapseSubscription(): void;
  getSubscriptionSettingsOpenCount(): number;
}

/** A store whose account starts without a subscription, so there is nothing to restore. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const listeners = new Set<() => void>();
  // A store account outlives the app, so a reload of the browser preview must not end the subscription.
  const storage = typeof document === 'undefined' ? null : localStorage;
  let connection: StoreConnection = 'online';
  let purchaseOutcome: PurchaseOutcome = 'purchased';
  let paymentSheetMs = 0;
  let isRestoreCancelled = false;
  let hasRestorableSubscription = false;
  let expiresAt = Number(storage?.getItem(EXPIRY_STORAGE_KEY) ?? 0);
  let settingsOpenCount = 0;

  async function reachStore(): Promise<void> {
    if (connection === 'unreachable') throw new Error('The fake store is unreachable');
    if (connection === 'slow') await waitForDelay(SLOW_RESPONSE_MS);
  }

  function getStatus(): ProStatus {
    return clock.getWallClockMs() < expiresAt ? { isActive: true, expiresAt } : INACTIVE_STATUS;
  }

  function setExpiry(wallClockMs: number): void {
    expiresAt = wallClockMs;
    storage?.setItem(EXPIRY_STORAGE_KEY, String(wallClockMs));
  }

  function startSubscription(): void {
    setExpiry(clock.getWallClockMs() + SUBSCRIPTION_PERIOD_MS);
  }

  function reportTransaction(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    async getOffer() {
      await reachStore();
      return { displayPrice: '$19.99', offerToken: null };
    },
    async purchase() {
      await reachStore();
      await waitForDelay(paymentSheetMs);
      if (purchaseOutcome === 'refused') throw new Error('The fake store refused the purchase');
      if (purchaseOutcome !== 'purchased') return { outcome: purchaseOutcome };
      startSubscription();
      return { outcome: 'purchased', status: getStatus() };
    },
    async restore() {
      await reachStore();
      if (isRestoreCancelled) return { outcome: 'cancelled' };
      if (hasRestorableSubscription) startSubscription();
      hasRestorableSubscription = false;
      return { outcome: 'answered', status: getStatus() };
    },
    async isProActive() {
      await reachStore();
      return getStatus();
    },
    async openSubscriptionSettings() {
      await reachStore();
      settingsOpenCount += 1;
    },
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnection(nextConnection) {
      connection = nextConnection;
    },
    setPurchaseOutcome(outcome, sheetDurationMs = 0) {
      purchaseOutcome = outcome;
      paymentSheetMs = sheetDurationMs;
    },
    setRestoreCancelled(isCancelled) {
      isRestoreCancelled = isCancelled;
    },
    addRestorableSubscription() {
      hasRestorableSubscription = true;
    },
    deliverTransaction() {
      startSubscription();
      reportTransaction();
    },
    lapseSubscription() {
      setExpiry(0);
      reportTransaction();
    },
    getSubscriptionSettingsOpenCount: () => settingsOpenCount,
  };
}
