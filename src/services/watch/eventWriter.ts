import { isOpenRange } from '../../domain/markers';
import type { DiscardReason, EventBatch, WatchEvent } from '../../domain/watch/protocol';
import type { Sql } from '../../storage/database';
import { findMarker } from '../../storage/markerRepository';
import { findMarkingContextAt } from '../../storage/markingContextRepository';
import { getSession } from '../../storage/sessionRepository';
import {
  findEarlyRangeEnd,
  insertProcessedEvent,
  isEventProcessed,
  saveEarlyRangeEnd,
} from '../../storage/watchRepository';
import type { MarkingAction } from '../../stores/markingStore';
import type { CoreServices } from '../coreServices';
import { convertWatchTime } from './clockSync';

/** A tap that arrives later than this is no longer "the last action", and gets no undo toast. */
const MAX_UNDOABLE_AGE_MS = 5000;

type Change = Pick<MarkingAction, 'kind' | 'markers'>;

/** What one event did: a change, the reason why its marker was not written, or nothing. */
interface Outcome {
  change?: Change;
  discardReason?: DiscardReason;
}

export interface EventWriter {
  /** Writes the events that are not yet processed, and returns the last action that the user can undo. */
  writeBatch(sql: Sql, batch: EventBatch): Promise<MarkingAction | null>;
}

export function createEventWriter({ clock, markerWriter }: CoreServices): EventWriter {
  async function endRange(sql: Sql, rangeId: string, endMs: number): Promise<Outcome> {
    const range = await findMarker(sql, rangeId);
    if (range === null) {
      await saveEarlyRangeEnd(sql, rangeId, endMs);
      return {};
    }
    const endedRange = await markerWriter.endRange(sql, await getSession(sql, range.sessionId), range, endMs);
    // Undo reopens the range, which is right only if this event closed it.
    return isOpenRange(range) ? { change: { kind: 'rangeEnded', markers: [endedRange] } } : {};
  }

  async function writeEvent(sql: Sql, event: WatchEvent, tapMs: number): Promise<Outcome> {
    if (event.type === 'rangeEnd') return endRange(sql, event.rangeId, tapMs);

    const context = await findMarkingContextAt(sql, tapMs);
    if (context === null) return { discardReason: 'noSession' };
    if (context.sessionId === null) return { discardReason: 'sessionDeleted' };
    const markerId = event.type === 'rangeStart' ? event.rangeId : event.eventId;
    if ((await findMarker(sql, markerId)) !== null) return {};

    const session = await getSession(sql, context.sessionId);
    const marker = await markerWriter.addMarker(sql, session, {
      id: markerId,
      sessionId: session.id,
      type: event.type === 'rangeStart' ? 'RANGE' : event.type,
      monotonicMs: tapMs,
      cameraTarget: context.cameraTarget,
      reactionTimeMs: context.reactionTimeMs,
      origin: 'watch',
    });
    const earlyEndMs = marker.type === 'RANGE' ? await findEarlyRangeEnd(sql, markerId) : null;
    if (earlyEndMs !== null) await markerWriter.endRange(sql, session, marker, earlyEndMs);
    return { change: { kind: 'added', markers: [marker] } };
  }

  return {
    async writeBatch(sql, { events, malformedEventIds }) {
      let lastAction: MarkingAction | null = null;
      for (const event of events) {
        if (await isEventProcessed(sql, event.eventId)) continue;
        const nowMs = clock.getNowMs();
        // A tap cannot be later than its arrival, whatever the error of the offset.
        const tapMs = Math.min(await convertWatchTime(sql, event.time), nowMs);
        const { change, discardReason = null } = await writeEvent(sql, event, tapMs);
        await insertProcessedEvent(sql, event.eventId, discardReason);
        if (change && nowMs - tapMs <= MAX_UNDOABLE_AGE_MS) {
          lastAction = { ...change, tapId: event.eventId, committedMs: nowMs };
        }
      }
      for (const eventId of malformedEventIds) await insertProcessedEvent(sql, eventId, 'malformed');
      return lastAction;
    },
  };
}
