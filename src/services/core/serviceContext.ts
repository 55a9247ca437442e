import type { ServiceAdapters } from '../../adapters/types';
import { findClockAnchor, saveClockAnchor } from '../../storage/clockAnchorRepository';
import type { RunQueued } from '../../storage/database';
import { getEntitlement } from '../../storage/entitlementRepository';
import { openDatabase } from '../../storage/openDatabase';
import { getSettings } from '../../storage/settingsRepository';
import { createStores, type Stores } from '../../stores';
import { createCameraClocks, type CameraClocks } from './cameraClocks';
import { readLiveSessions } from './liveSessions';
import { createMonotonicClock, type MonotonicClock } from './monotonicClock';

/** What every service is built on. */
export interface ServiceContext {
  adapters: ServiceAdapters;
  clock: MonotonicClock;
  cameraClocks: CameraClocks;
  stores: Stores;
  read: RunQueued;
  /**
   * Runs `work` as one transaction, and then publishes the session store. The transaction also stores
   * the clock anchor, so that monotonic time after a reboot is later than every stored value.
   */
  commit: RunQueued;
}

/** A service that listens to adapters, stores or timers between `start` and `stop`. */
export interface BackgroundService {
  start(): void;
  stop(): void;
}

export async function createServiceContext(adapters: ServiceAdapters): Promise<ServiceContext> {
  const database = await openDatabase(adapters.database);
  const clock = createMonotonicClock(adapters.clock, await database.read(findClockAnchor));
  const stores = await database.read(async (sql) =>
    createStores(await readLiveSessions(sql), await getSettings(sql), await getEntitlement(sql)),
  );

  const commit: RunQueued = async (work) => {
    const { result, liveSessions } = await database.transact(async (sql) => {
      const workResult = await work(sql);
      await saveClockAnchor(sql, clock.createAnchor());
      return { result: workResult, liveSessions: await readLiveSessions(sql) };
    });
    try {
      stores.session.setState(liveSessions);
    } catch (error) {
      // Listeners call native adapters. A rejection here would make the caller repeat a committed write.
      console.error('A session store listener threw after a commit', error);
    }
    return result;
  };

  return { adapters, clock, cameraClocks: createCameraClocks(), stores, read: database.read, commit };
}
