import { useStore } from 'zustand';

import { getRemainingExportCount, hasProAccess, type Entitlement } from '../domain/entitlement';
import { useServices } from './useServices';

export interface EntitlementStatus extends Entitlement {
  isPro: boolean;
  remainingExportCount: number;
}

export function useEntitlement(): EntitlementStatus {
  const { adapters, stores } = useServices();
  const entitlement = useStore(stores.entitlement);
  return {
    ...entitlement,
    isPro: hasProAccess(entitlement, adapters.clock.getWallClockMs()),
    remainingExportCount: getRemainingExportCount(entitlement),
  };
}
