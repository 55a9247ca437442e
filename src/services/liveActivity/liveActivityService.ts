import type { LiveActivityContent } from '../../adapters/liveActivity/types';
import type { LiveSession } from '../../domain/sessions/types';
import { createI18n, resolveLanguage } from '../../i18n';
import { getRecordingSession } from '../../stores';
import type { BackgroundService, ServiceContext } from '../core/serviceContext';
import { createActivityContent, isSameContent } from './activityContent';

/**
 * iOS ends an activity after 8 h, and starts one only in the foreground. Renewing it each hour there
 * leaves about 7 h or more whenever the phone is locked.
 */
export const RENEWAL_INTERVAL_MS = 3_600_000;
/** While recording, this also follows timecode midnight and a change of the wall clock. */
const REFRESH_INTERVAL_MS = 60_000;

/** Makes the live activity follow the recording session. A failure never reaches marking. */
export function createLiveActivityService(context: ServiceContext): BackgroundService {
  const { adapters, clock, stores } = context;
  const { liveActivity, lifecycle } = adapters;
  const i18n = createI18n('en');
  let removeListeners: (() => void)[] = [];
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let refreshQueue = Promise.resolve();
  /** Also set when the start was refused, so that a marker does not repeat the attempt. */
  let lastStart: { sessionId: string; monotonicMs: number } | null = null;
  let sentContent: LiveActivityContent | null = null;
  /** False at launch, because an earlier launch can have left an activity. */
  let hasEnded = false;

  function isStartDue(session: LiveSession): boolean {
    return (
      lastStart?.sessionId !== session.id || clock.getNowMs() - lastStart.monotonicMs >= RENEWAL_INTERVAL_MS
    );
  }

  async function showSession(session: LiveSession): Promise<void> {
    hasEnded = false;
    const language = resolveLanguage(stores.settings.getState().language, adapters.device.getLanguageTags());
    const content = createActivityContent(context, session, i18n.getFixedT(language));
    if (lifecycle.isForeground() && isStartDue(session)) {
      lastStart = { sessionId: session.id, monotonicMs: clock.getNowMs() };
      await liveActivity.start(content);
    } else if (sentContent === null || !isSameContent(sentContent, content)) {
      await liveActivity.update(content);
    } else {
      return;
    }
    sentContent = content;
  }

  async function endActivity(): Promise<void> {
    lastStart = null;
    if (!hasEnded) await liveActivity.end();
    hasEnded = true;
  }

  function refreshActivity(): Promise<void> {
    const session = getRecordingSession(stores.session.getState());
    return session === null ? endActivity() : showSession(session);
  }

  function enqueueRefresh(): void {
    // A refusal is the user's choice, and the next refresh repeats a failed update or end.
    refreshQueue = refreshQueue.then(refreshActivity).catch(() => undefined);
    clearTimeout(refreshTimer);
    if (getRecordingSession(stores.session.getState()) !== null)
      refreshTimer = setTimeout(enqueueRefresh, REFRESH_INTERVAL_MS);
  }

  /** Runs in a later task, after the feedback of the marker that changed the store. */
  function scheduleRefresh(): void {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(enqueueRefresh, 0);
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground && !liveActivity.isVisible()) lastStart = null;
    sentContent = null;
    // Without a timer, because Android stops timers in the background.
    enqueueRefresh();
  }

  return {
    start() {
      removeListeners = [
        stores.session.subscribe(scheduleRefresh),
        stores.settings.subscribe(scheduleRefresh),
        lifecycle.addForegroundListener(handleForegroundChange),
      ];
      scheduleRefresh();
    },
    stop() {
      clearTimeout(refreshTimer);
      for (const removeListener of removeListeners) removeListener();
    },
  };
}
