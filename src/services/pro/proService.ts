import type { Offer, ProStatus } from '../../adapters/billing/types';
import { hasProAccess, type Entitlement } from '../../domain/entitlement';
import { getEntitlement, saveEntitlement } from '../../storage/entitlementRepository';
import { awaitOrNull } from '../core/awaitOrNull';
import type { BackgroundService, ServiceContext } from '../core/serviceContext';

export const STORE_TIMEOUT_MS = 15_000;

export type StoreOutcome = 'activated' | 'pending' | 'cancelled' | 'nothingToRestore' | 'unreachable';

/** A store failure is a result and changes nothing. The methods reject only when storage fails. */
export interface ProService extends BackgroundService {
  /** Returns null when the store is unreachable. */
  loadOffer(): Promise<Offer | null>;
  purchasePro(): Promise<StoreOutcome>;
  restorePro(): Promise<StoreOutcome>;
  /** Returns whether the store's page opened. */
  openSubscriptionSettings(): Promise<boolean>;
}

function applyStatus(entitlement: Entitlement, status: ProStatus): Entitlement {
  return { ...entitlement, proActive: status.isActive, proExpiresAt: status.expiresAt };
}

export function createProService({ adapters, stores, commit }: ServiceContext): ProService {
  const { billing } = adapters;
  let removeListeners: (() => void)[] = [];
  let startedCheckCount = 0;
  /** The answers of this many checks are outdated, so that a slow check cannot undo a later answer. */
  let outdatedCheckCount = 0;

  function grantsAccess(status: ProStatus): boolean {
    return hasProAccess(applyStatus(stores.entitlement.getState(), status), adapters.clock.getWallClockMs());
  }

  async function saveStatus(status: ProStatus): Promise<void> {
    const entitlement = await commit(async (sql) => {
      const updatedEntitlement = applyStatus(await getEntitlement(sql), status);
      await saveEntitlement(sql, updatedEntitlement);
      return updatedEntitlement;
    });
    stores.entitlement.setState(entitlement);
  }

  function discardRunningChecks(): void {
    outdatedCheckCount = startedCheckCount;
  }

  async function checkStatus(): Promise<void> {
    startedCheckCount += 1;
    const checkNumber = startedCheckCount;
    const status = await billing.isProActive();
    if (checkNumber <= outdatedCheckCount) return;
    outdatedCheckCount = checkNumber;
    const { proActive, proExpiresAt } = stores.entitlement.getState();
    const hasChanged = status.isActive !== proActive || status.expiresAt !== proExpiresAt;
    if (hasChanged) await saveStatus(status);
  }

  function startStatusCheck(): void {
    // Offline is normal on a set. The stored entitlement stays in force until the next check.
    checkStatus().catch(() => undefined);
  }

  return {
    loadOffer: () => awaitOrNull(billing.getOffer(), STORE_TIMEOUT_MS),

    async purchasePro() {
      // The payment sheet has no timeout, so a query first proves that the store answers.
      const offer = await awaitOrNull(billing.getOffer(), STORE_TIMEOUT_MS);
      if (offer === null) return 'unreachable';
      const result = await billing.purchase(offer).catch(() => null);
      if (result === null) return 'unreachable';
      if (result.outcome !== 'purchased') return result.outcome;
      // The App Store can answer with an earlier transaction that has expired.
      if (!grantsAccess(result.status)) return 'unreachable';
      discardRunningChecks();
      await saveStatus(result.status);
      return 'activated';
    },

    async restorePro() {
      // As for a purchase: the password prompt has no timeout.
      if ((await awaitOrNull(billing.isProActive(), STORE_TIMEOUT_MS)) === null) return 'unreachable';
      const result = await billing.restore().catch(() => null);
      if (result === null) return 'unreachable';
      if (result.outcome === 'cancelled') return 'cancelled';
      discardRunningChecks();
      await saveStatus(result.status);
      return grantsAccess(result.status) ? 'activated' : 'nothingToRestore';
    },

    openSubscriptionSettings: () =>
      billing.openSubscriptionSettings().then(
        () => true,
        () => false,
      ),

    start() {
      removeListeners = [
        billing.addTransactionListener(startStatusCheck),
        adapters.lifecycle.addForegroundListener((isForeground) => {
          if (isForeground) startStatusCheck();
        }),
      ];
      startStatusCheck();
    },

    stop() {
      discardRunningChecks();
      for (const removeListener of removeListeners) removeListener();
    },
  };
}
