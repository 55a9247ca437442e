import { MARKER_TYPES } from '../../../src/domain/markers/types';
import { encodeMessage, type WatchEvent } from '../../../src/domain/watch/protocol';
import { addMarker, endRange } from '../logModel';
import { createTap, findMarker, getActiveSession, getNowMs, type Shoot, type Step } from '../shoot';

/** The fake watch drifts 2.4 ms in the two minutes for which the phone trusts a measurement. */
const WATCH_UNCERTAINTY_MS = 3;

function applyEvent(shoot: Shoot, event: WatchEvent): void {
  const tap = shoot.watchTaps.get(event.eventId);
  shoot.history.push(`acknowledged ${event.type}`);
  shoot.watchTaps.delete(event.eventId);
  shoot.acknowledgedEvents.push(event);
  if (event.type === 'rangeStart') return addMarker(tap, event.rangeId, 'RANGE');
  if (event.type !== 'rangeEnd') return addMarker(tap, event.eventId, event.type);
  const range = findMarker(shoot, event.rangeId);
  if (range !== undefined) endRange(range, tap.timeMs, tap.uncertaintyMs);
}

/** An event is a tap when it enters the watch's outbox, and is confirmed when it leaves. */
export function trackWatchOutbox(shoot: Shoot): void {
  const { watch } = shoot.app.adapters;
  watch.setConditions({ repeatProbability: 0.3, getRandom: shoot.random.getFraction });
  watch.store.subscribe(({ outbox }, previous) => {
    for (const { eventId } of outbox.filter((event) => !previous.outbox.includes(event))) {
      const tap = createTap(shoot, getActiveSession(shoot), getNowMs(shoot), WATCH_UNCERTAINTY_MS);
      shoot.watchTaps.set(eventId, tap);
    }
    for (const event of previous.outbox) if (!outbox.includes(event)) applyEvent(shoot, event);
  });
}

function tapWatchButton(shoot: Shoot): void {
  const type = shoot.random.pickItem([...MARKER_TYPES, 'RANGE', 'RANGE'] as const);
  shoot.history.push(`watch tap ${type}`);
  shoot.app.adapters.watch.tapButton(type);
}

function toggleReachability(shoot: Shoot): void {
  const { watch } = shoot.app.adapters;
  const status = watch.store.getState().status === 'connected' ? 'unreachable' : 'connected';
  shoot.history.push(`watch ${status}`);
  watch.setStatus(status);
}

/** The watch does this when an acknowledgement is lost. It must change nothing, even after an undo. */
function repeatAcknowledgedEvents(shoot: Shoot): void {
  shoot.history.push('watch repeats its events');
  shoot.app.adapters.watch.deliverText(encodeMessage({ type: 'events', events: shoot.acknowledgedEvents }));
}

export const WATCH_STEPS: Step[] = [
  { weight: 12, allowsFault: true, run: tapWatchButton },
  { weight: 4, allowsFault: true, run: toggleReachability },
  { weight: 2, allowsFault: true, run: repeatAcknowledgedEvents },
];
