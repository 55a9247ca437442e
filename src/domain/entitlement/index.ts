export const FREE_EXPORT_LIMIT = 5;

export interface Entitlement {
  freeExportsUsed: number;
  proActive: boolean;
  /** Null when the store reports no expiry, as Google Play does. */
  proExpiresAt: number | null;
}

export function hasProAccess(entitlement: Entitlement, wallClockMs: number): boolean {
  return (
    entitlement.proActive && (entitlement.proExpiresAt === null || wallClockMs < entitlement.proExpiresAt)
  );
}

export function getRemainingExportCount(entitlement: Entitlement): number {
  return FREE_EXPORT_LIMIT - entitlement.freeExportsUsed;
}
