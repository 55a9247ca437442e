import { useEffect, useState } from 'react';

import type { Offer } from '../adapters/billing/types';
import type { StoreOutcome } from '../services/pro';
import { useAction } from './useAction';
import { useServices } from './useServices';

export type OfferState = Offer | 'loading' | 'unreachable';
export type PaywallNotice = Exclude<StoreOutcome, 'cancelled'>;
type StoreRequest = 'purchase' | 'restore' | 'manage';

export interface Paywall {
  /** Not requested while Pro is active, so that state works offline. */
  offer: OfferState;
  notice: PaywallNotice | null;
  /** The cause of a storage failure. */
  errorMessage: string | null;
  runningRequest: StoreRequest | null;
  reloadOffer(): void;
  purchasePro(): void;
  restorePro(): void;
  manageSubscription(): void;
}

/** Drops an outcome that a later change of the entitlement has made untrue. */
function selectNotice(outcome: StoreOutcome | null, offer: OfferState, isPro: boolean): PaywallNotice | null {
  if (outcome === 'unreachable') return outcome;
  if (isPro) return outcome === 'activated' ? outcome : null;
  if (outcome === 'pending' || outcome === 'nothingToRestore') return outcome;
  return offer === 'unreachable' ? offer : null;
}

export function usePaywall(isPro: boolean): Paywall {
  const { pro } = useServices();
  const action = useAction();
  const [offer, setOffer] = useState<OfferState>('loading');
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);
  const shouldLoadOffer = !isPro && offer === 'loading';

  useEffect(() => {
    if (!shouldLoadOffer) return;
    let isCurrent = true;
    void pro.loadOffer().then((loadedOffer) => isCurrent && setOffer(loadedOffer ?? 'unreachable'));
    return () => {
      isCurrent = false;
    };
  }, [pro, shouldLoadOffer]);

  function runRequest(request: StoreRequest, work: () => Promise<StoreOutcome | null>): void {
    setLastRequest(request);
    setOutcome(null);
    void action.run(async () => setOutcome(await work()));
  }

  return {
    offer,
    notice: selectNotice(outcome, offer, isPro),
    errorMessage: action.errorMessage,
    runningRequest: action.isBusy ? lastRequest : null,
    reloadOffer() {
      setOutcome(null);
      setOffer('loading');
    },
    purchasePro: () => runRequest('purchase', pro.purchasePro),
    restorePro: () => runRequest('restore', pro.restorePro),
    manageSubscription: () =>
      runRequest('manage', async () => ((await pro.openSubscriptionSettings()) ? null : 'unreachable')),
  };
}
