import type { Services } from '../src/services';
import { getEntitlement, saveEntitlement } from '../src/storage/entitlementRepository';

/** Sets the export counter without sharing anything. */
export async function setFreeExportsUsed(services: Services, freeExportsUsed: number): Promise<void> {
  await services.commit(async (sql) =>
    saveEntitlement(sql, { ...(await getEntitlement(sql)), freeExportsUsed }),
  );
  services.stores.entitlement.setState({ freeExportsUsed });
}
