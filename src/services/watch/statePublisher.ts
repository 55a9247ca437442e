import type { WatchStatus } from '../../adapters/watch/types';
import { encodeMessage } from '../../domain/watch/protocol';
import {
  createWatchSession,
  hasOffsetMoved,
  type DisplayOffset,
  type WatchContent,
} from '../../domain/watch/state';
import type { ServiceContext } from '../core/serviceContext';

export interface StatePublisher {
  publishIfChanged(): void;
  /** Publishes even an unchanged state, for a watch that may have missed it. */
  publishState(): void;
  updateOffset(measuredOffset: DisplayOffset): void;
  acknowledgeEvents(eventIds: string[]): void;
}

export function createStatePublisher(
  { adapters, clock, stores }: ServiceContext,
  getStatus: () => WatchStatus,
): StatePublisher {
  const launchId = adapters.device.createUuid();
  let revision = 0;
  let publishedJson = '';
  // Until the first measurement, the two wall clocks are taken to agree.
  let offset: DisplayOffset = {
    bootId: null,
    continuousOffsetMs: 0,
    wallClockOffsetMs: clock.getNowMs() - adapters.clock.getWallClockMs(),
  };

  function readContent(): WatchContent {
    const { activeSession } = stores.session.getState();
    const { isHapticsEnabled } = stores.settings.getState();
    return { session: activeSession && createWatchSession(activeSession), offset, isHapticsEnabled };
  }

  function encodeState(acknowledgedEventIds: string[]): string {
    revision += 1;
    const state = { ...readContent(), launchId, revision };
    return encodeMessage({ type: 'state', state, acknowledgedEventIds });
  }

  function publishState(): void {
    const status = getStatus();
    if (status !== 'connected' && status !== 'unreachable') return;
    publishedJson = JSON.stringify(readContent());
    const text = encodeState([]);
    // The system delivers the context reliably but late, and a live message at once or never.
    adapters.watch.updateContext(text);
    if (status === 'connected') void adapters.watch.sendMessage(text);
  }

  function publishIfChanged(): void {
    if (JSON.stringify(readContent()) !== publishedJson) publishState();
  }

  return {
    publishIfChanged,
    publishState,
    updateOffset(measuredOffset) {
      if (!hasOffsetMoved(offset, measuredOffset)) return;
      offset = measuredOffset;
      publishState();
    },
    acknowledgeEvents(eventIds) {
      void adapters.watch.sendMessage(encodeState(eventIds));
    },
  };
}
