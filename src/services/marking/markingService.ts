import type { StoreApi } from 'zustand/vanilla';

import type { HapticPattern } from '../../adapters/haptics/types';
import { AppError, hasErrorCode } from '../../domain/errors';
import { involvesAnyCamera, removeRangeEnd } from '../../domain/markers';
import type { MarkerType, Tap } from '../../domain/markers/types';
import type { Session } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import { getMarker, listOpenRanges, removeMarker, saveMarker } from '../../storage/markerRepository';
import { getSession } from '../../storage/sessionRepository';
import { createMarkingStore, type MarkingAction, type MarkingState } from '../../stores/markingStore';
import type { BackgroundService, ServiceContext } from '../core/serviceContext';
import type { MarkerWriter } from './markerWriter';

const RETRY_INTERVAL_MS = 5000;

export interface MarkingService extends BackgroundService {
  store: StoreApi<MarkingState>;
  /**
   * Writes a tap of a marker button. RANGE ends the open ranges on the target cameras, or else starts one.
   * It never rejects: a failed write returns null and joins `failedTaps`.
   */
  markTap(
    session: Pick<Session, 'id' | 'cameraTarget'>,
    type: MarkerType,
    tapMs: number,
  ): Promise<MarkingAction | null>;
  /** Also runs by itself while a failed tap remains. */
  retryFailedTaps(): Promise<void>;
  undoAction(action: MarkingAction): Promise<void>;
  /** Clears `lastAction`, unless a later tap has replaced `action`. */
  dismissAction(action: MarkingAction): void;
}

function getHapticPattern({ kind, markers: [marker] }: MarkingAction): HapticPattern {
  if (kind === 'rangeEnded') return 'rangeEnd';
  return marker.type === 'RANGE' ? 'rangeStart' : marker.type;
}

async function reopenRange(sql: Sql, markerId: string): Promise<void> {
  const range = await getMarker(sql, markerId);
  if (range.deletedAt !== null) throw new AppError('markerNotFound', `Marker "${markerId}" is deleted`);
  const cameraIds = range.positions.map((position) => position.cameraId);
  const openRanges = await listOpenRanges(sql, range.sessionId);
  if (openRanges.some((other) => other.id !== markerId && involvesAnyCamera(other, cameraIds))) {
    throw new AppError('rangeAlreadyOpen', `Another range is open on a camera of marker "${markerId}"`);
  }
  await saveMarker(sql, removeRangeEnd(range));
}

export function createMarkingService(context: ServiceContext, markerWriter: MarkerWriter): MarkingService {
  const { adapters, clock, stores, commit } = context;
  const store = createMarkingStore();
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  let runningRetry: Promise<void> | null = null;
  let lastTapId: string | null = null;

  function playHaptic(pattern: HapticPattern): void {
    if (stores.settings.getState().isHapticsEnabled) adapters.haptics.playPattern(pattern);
  }

  async function writeTap(sql: Sql, tap: Tap): Promise<Pick<MarkingAction, 'kind' | 'markers'>> {
    const session = await getSession(sql, tap.sessionId);
    if (tap.type === 'RANGE') {
      const [endedRange, ...otherRanges] = await markerWriter.endRunningRanges(sql, session, tap);
      if (endedRange !== undefined) return { kind: 'rangeEnded', markers: [endedRange, ...otherRanges] };
    }
    return { kind: 'added', markers: [await markerWriter.addMarker(sql, session, tap)] };
  }

  async function commitTap(tap: Tap): Promise<MarkingAction> {
    const outcome = await commit((sql) => writeTap(sql, tap));
    const action = { ...outcome, tapId: tap.id, committedMs: clock.getNowMs() };
    // A retried tap must not take the undo from a later one.
    if (tap.id === lastTapId) store.setState({ lastAction: action });
    return action;
  }

  /** Stops at the first failure, because a later RANGE tap depends on the earlier ones. */
  async function commitFailedTaps(): Promise<void> {
    for (const { tap } of store.getState().failedTaps) {
      try {
        await commitTap(tap);
      } catch (error) {
        if (!hasErrorCode(error, 'sessionNotFound')) return;
      }
      store.setState((state) => ({ failedTaps: state.failedTaps.filter((failed) => failed.tap !== tap) }));
    }
  }

  function retryFailedTaps(): Promise<void> {
    runningRetry ??= commitFailedTaps().finally(() => {
      runningRetry = null;
    });
    return runningRetry;
  }

  function dismissAction(action: MarkingAction): void {
    if (store.getState().lastAction?.tapId === action.tapId) store.setState({ lastAction: null });
  }

  return {
    store,
    retryFailedTaps,
    dismissAction,

    async markTap(session, type, tapMs) {
      const tap: Tap = {
        id: adapters.device.createUuid(),
        sessionId: session.id,
        type,
        monotonicMs: tapMs,
        cameraTarget: session.cameraTarget,
        reactionTimeMs: stores.settings.getState().reactionTimeSeconds * 1000,
        origin: adapters.device.formFactor,
      };
      lastTapId = tap.id;
      const action = await commitTap(tap).catch((error: unknown) => {
        store.setState((state) => ({ lastAction: null, failedTaps: [...state.failedTaps, { tap, error }] }));
        return null;
      });
      playHaptic(action === null ? 'failure' : getHapticPattern(action));
      return action;
    },

    async undoAction(action) {
      await commit(async (sql) => {
        for (const marker of action.markers) {
          if (action.kind === 'added') await removeMarker(sql, marker.id);
          else await reopenRange(sql, marker.id);
        }
      });
      dismissAction(action);
    },

    start() {
      retryTimer = setInterval(retryFailedTaps, RETRY_INTERVAL_MS);
    },
    stop() {
      clearInterval(retryTimer);
    },
  };
}
