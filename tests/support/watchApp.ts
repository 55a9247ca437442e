import { jest } from '@jest/globals';

import type { FakeWatch } from '../../dev/watch.fake';
import type { SessionDraft } from '../../src/domain/sessions/types';
import { encodeMessage, type WatchEvent } from '../../src/domain/watch/protocol';
import { createTestSession, launchTestApp, type TestApp, type TestSession } from './testApp';

export interface WatchApp {
  app: TestApp;
  session: TestSession;
  watch: FakeWatch;
}

export async function advanceSeconds(seconds: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

/**
 * Launches an app with an open session and a connected watch. Camera A reads 10:00:01:00, and is
 * half a frame into it, so that a clock error of a few milliseconds changes no label.
 */
export async function launchWatchApp(draft: Partial<SessionDraft> = {}): Promise<WatchApp> {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  await session.setClock('10:00:00:00');
  await advanceSeconds(1.02);
  return { app, session, watch: app.adapters.watch };
}

/** Hands `events` to the phone as one message, and waits for the commit. */
export async function deliverEvents(watch: FakeWatch, events: WatchEvent[]): Promise<void> {
  watch.deliverText(encodeMessage({ type: 'events', events }));
  await advanceSeconds(0);
}

export async function reconnectWatch(watch: FakeWatch): Promise<void> {
  watch.setStatus('connected');
  await advanceSeconds(0);
}
