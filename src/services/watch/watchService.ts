import type { StoreApi } from 'zustand/vanilla';

import type { WatchStatus } from '../../adapters/watch/types';
import { decodeEventBatch, type DiscardReason, type EventBatch } from '../../domain/watch/protocol';
import { clearPendingDiscards, countPendingDiscards } from '../../storage/watchRepository';
import { createWatchStore, type WatchStoreState } from '../../stores/watchStore';
import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';
import { createClockSync } from './clockSync';
import { createEventWriter } from './eventWriter';
import { createStatePublisher } from './statePublisher';

const MEASUREMENT_INTERVAL_MS = 60_000;

export interface WatchService extends BackgroundService {
  store: StoreApi<WatchStoreState>;
  /** Removes `reason` from `discardCounts`, also for later launches. */
  dismissDiscards(reason: DiscardReason): Promise<void>;
}

export function createWatchService(core: CoreServices): WatchService {
  const store = createWatchStore();
  const publisher = createStatePublisher(core, () => store.getState().status);
  const clockSync = createClockSync(core, publisher.updateOffset);
  const eventWriter = createEventWriter(core);
  let measurementTimer: ReturnType<typeof setInterval> | undefined;
  let removeListeners: (() => void)[] = [];

  async function loadDiscardCounts(): Promise<void> {
    store.setState({ discardCounts: await core.read(countPendingDiscards) });
  }

  /** A batch that is not acknowledged stays in the watch's outbox, and arrives again. */
  async function commitBatch(batch: EventBatch): Promise<void> {
    // A backlog needs a sample after it, or the drift of the whole outage would go into its times.
    const canConvertTimes =
      batch.events.every((event) => clockSync.hasMeasuredNear(event.time)) ||
      (await clockSync.measureOffset());
    if (!canConvertTimes) return;

    const lastAction = await core.commit((sql) => eventWriter.writeBatch(sql, batch));
    publisher.acknowledgeEvents([...batch.events.map((event) => event.eventId), ...batch.malformedEventIds]);
    if (lastAction) core.marking.store.setState({ lastAction });
    store.setState({ deliveryProblem: null });
    await loadDiscardCounts();
  }

  function handleMessage(text: string): void {
    const batch = decodeEventBatch(text);
    if (batch === 'malformed') return;
    if (batch === 'newerVersion') store.setState({ deliveryProblem: 'newerVersion' });
    else commitBatch(batch).catch(() => store.setState({ deliveryProblem: 'writeFailed' }));
  }

  function refreshOffset(): void {
    // A failed write loses no tap: `commitBatch` measures again if it has to, and reports the failure.
    clockSync.measureOffset().catch(() => undefined);
  }

  function handleStatus(status: WatchStatus): void {
    const previousStatus = store.getState().status;
    if (status === previousStatus) return;
    store.setState({ status });
    clearInterval(measurementTimer);
    if (previousStatus !== 'connected') publisher.publishState();
    if (status !== 'connected') return;
    refreshOffset();
    measurementTimer = setInterval(refreshOffset, MEASUREMENT_INTERVAL_MS);
  }

  return {
    store,

    async dismissDiscards(reason) {
      await core.commit((sql) => clearPendingDiscards(sql, reason));
      await loadDiscardCounts();
    },

    start() {
      // After a failed read, the counts load with the next batch or at the next launch.
      loadDiscardCounts().catch(() => undefined);
      removeListeners = [
        core.stores.session.subscribe(publisher.publishIfChanged),
        core.stores.settings.subscribe(publisher.publishIfChanged),
        core.adapters.watch.addListener({ onStatus: handleStatus, onMessage: handleMessage }),
      ];
    },

    stop() {
      clearInterval(measurementTimer);
      for (const removeListener of removeListeners) removeListener();
    },
  };
}
