import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '../domain/entitlement';
import { isRecording } from '../domain/sessions';
import type { LiveSession } from '../domain/sessions/types';
import type { Settings } from '../domain/settings';

export interface LiveSessions {
  /** The session that is recording, else the one opened last. LTC, Bluetooth and the watch serve it. */
  activeSession: LiveSession | null;
  /** The session opened last. */
  openedSession: LiveSession | null;
}

export function getRecordingSession({ activeSession }: LiveSessions): LiveSession | null {
  return activeSession !== null && isRecording(activeSession) ? activeSession : null;
}

/** Copies of committed data. Services write them after a commit, and hooks read them. */
export interface Stores {
  /** Notifies after every commit, so that screens know when to read again. */
  session: StoreApi<LiveSessions>;
  settings: StoreApi<Settings>;
  entitlement: StoreApi<Entitlement>;
}

export function createStores(
  liveSessions: LiveSessions,
  settings: Settings,
  entitlement: Entitlement,
): Stores {
  return {
    session: createStore(() => liveSessions),
    settings: createStore(() => settings),
    entitlement: createStore(() => entitlement),
  };
}
