import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LiveSession } from '../domain/sessions/types';
import { getRecordingSession } from '../stores';
import { useServices } from './useServices';

export function useActiveSession(): LiveSession | null {
  return useStore(useServices().stores.session, (state) => state.activeSession);
}

export function useRecordingSession(): LiveSession | null {
  return useStore(useServices().stores.session, getRecordingSession);
}

/** Returns the session if it is the opened or the active one. */
export function useLiveSession(sessionId: string): LiveSession | null {
  return useStore(
    useServices().stores.session,
    (state) =>
      [state.openedSession, state.activeSession].find((session) => session?.id === sessionId) ?? null,
  );
}

export interface OpenedSession {
  /** Null while it opens, and when it cannot. */
  session: LiveSession | null;
  failure: { error: unknown } | null;
  retry(): void;
}

/** Opens the session when the screen mounts, and again when it regains focus from another session. */
export function useOpenedSession(sessionId: string): OpenedSession {
  const { sessions, stores } = useServices();
  const isFocused = useIsFocused();
  const session = useLiveSession(sessionId);
  const isOpened = useStore(stores.session, (state) => state.openedSession?.id === sessionId);
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasOpened, setHasOpened] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const shouldOpen = isFocused && !(hasOpened && isOpened);

  useEffect(() => {
    if (!shouldOpen) return;
    sessions.openSession(sessionId).then(
      () => {
        setHasOpened(true);
        setFailure(null);
      },
      (error: unknown) => setFailure({ error }),
    );
  }, [sessions, sessionId, shouldOpen, attemptCount]);

  return { session, failure, retry: () => setAttemptCount((count) => count + 1) };
}
