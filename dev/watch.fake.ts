import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchLink, WatchListener, WatchStatus } from '../src/adapters/watch/types';
import type { MarkerType } from '../src/domain/markers/types';
import {
  encodeMessage,
  type PhoneMessage,
  type WatchEvent,
  type WatchTime,
} from '../src/domain/watch/protocol';
import type { FakeClock } from './clock.fake';
import { IDEAL_CONDITIONS, transmitOnce, transmitUnreliably, type RadioConditions } from './watch/radio';
import { createRandomUuid, createWatchClock } from './watch/watchClock';
import { getOpenRanges, type WatchStorage } from './watch/watchDisplay';

export interface FakeWatchState extends WatchStorage {
  status: WatchStatus;
  conditions: RadioConditions;
}

export interface FakeWatch extends WatchLink {
  store: StoreApi<FakeWatchState>;
  readTime(): WatchTime;
  tapButton(type: MarkerType): void;
  /** 'unreachable' takes the watch out of range. */
  setStatus(status: WatchStatus): void;
  /** Conditions that are left out are ideal. */
  setConditions(conditions: Partial<RadioConditions>): void;
  /** Restarts the watch's counter under a new boot id. The outbox survives. */
  rebootWatch(): void;
  /** Hands `text` to the phone as it is, bypassing the outbox and the radio. */
  deliverText(text: string): void;
}

/** The values in targets/watch/WatchModel.swift. */
export const RESEND_INTERVAL_MS = 3000;
const MAX_BATCH_SIZE = 50;

export function createFakeWatch(clock: FakeClock): FakeWatch {
  const watchClock = createWatchClock(clock);
  const listeners = new Set<WatchListener>();
  const store = createStore<FakeWatchState>(() => ({
    status: 'connected',
    conditions: IDEAL_CONDITIONS,
    state: null,
    outbox: [],
  }));
  let pendingContext: string | null = null;
  let resendTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const isConnected = (): boolean => store.getState().status === 'connected';

  function deliverText(text: string): void {
    listeners.forEach((listener) => listener.onMessage(text));
  }

  function sendOutbox(): void {
    clearTimeout(resendTimeoutId);
    const { outbox, conditions } = store.getState();
    if (outbox.length === 0 || !isConnected() || listeners.size === 0) return;
    const text = encodeMessage({ type: 'events', events: outbox.slice(0, MAX_BATCH_SIZE) });
    transmitUnreliably(conditions, () => deliverText(text));
    resendTimeoutId = setTimeout(sendOutbox, RESEND_INTERVAL_MS);
  }

  function receiveState(message: PhoneMessage): void {
    if (message.type !== 'state') return;
    const { state, outbox } = store.getState();
    const isStale = state?.launchId === message.state.launchId && state.revision > message.state.revision;
    const remainingEvents = outbox.filter((event) => !message.acknowledgedEventIds.includes(event.eventId));
    store.setState({ state: isStale ? state : message.state, outbox: remainingEvents });
    if (remainingEvents.length < outbox.length) sendOutbox();
  }

  function deliverContext(): void {
    if (pendingContext === null || !isConnected()) return;
    const message: PhoneMessage = JSON.parse(pendingContext);
    pendingContext = null;
    receiveState(message);
  }

  function createEvents(type: MarkerType): WatchEvent[] {
    const time = watchClock.readTime();
    if (type !== 'RANGE') return [{ eventId: createRandomUuid(), time, type }];
    const rangeIds = getOpenRanges(store.getState(), time)?.rangeIds;
    return rangeIds
      ? rangeIds.map((rangeId) => ({ eventId: createRandomUuid(), time, type: 'rangeEnd', rangeId }))
      : [{ eventId: createRandomUuid(), time, type: 'rangeStart', rangeId: createRandomUuid() }];
  }

  return {
    store,
    deliverText,
    readTime: watchClock.readTime,
    rebootWatch: watchClock.rebootClock,

    addListener(listener) {
      listeners.add(listener);
      listener.onStatus(store.getState().status);
      sendOutbox();
      return () => void listeners.delete(listener);
    },

    async sendMessage(text) {
      if (!isConnected()) return null;
      const { conditions } = store.getState();
      const message: PhoneMessage = JSON.parse(text);
      if (message.type === 'state') {
        transmitUnreliably(conditions, () => receiveState(message));
      }
      if (!(await transmitOnce(conditions)) || !isConnected()) return null;
      const reply = encodeMessage({ type: 'time', time: watchClock.readTime() });
      return (await transmitOnce(conditions)) ? reply : null;
    },

    updateContext(text) {
      pendingContext = text;
      deliverContext();
    },

    tapButton(type) {
      store.setState(({ outbox }) => ({ outbox: [...outbox, ...createEvents(type)] }));
      sendOutbox();
    },

    setStatus(status) {
      store.setState({ status });
      listeners.forEach((listener) => listener.onStatus(status));
      deliverContext();
      sendOutbox();
    },

    setConditions(conditions) {
      store.setState({ conditions: { ...IDEAL_CONDITIONS, ...conditions } });
    },
  };
}
