import { MARKER_TYPES } from '../../../src/domain/markers/types';
import { checkError, trackOperation } from '../faults';
import { applyPhoneTap, endRange } from '../logModel';
import { createTap, findMarker, getNowMs, listMarkers, type Shoot, type Step } from '../shoot';

const BURST_INTERVAL_MS = 20;

/** `ageMs` is how long before the handler the finger touched the button. */
function tapButton(shoot: Shoot, ageMs: number): void {
  const { marking, clock } = shoot.app.services;
  const session = shoot.openedSession;
  const type = shoot.random.pickItem([...MARKER_TYPES, 'RANGE', 'RANGE'] as const);
  const tap = createTap(shoot, session, getNowMs(shoot) - ageMs);
  const monotonicMs = clock.getNowMs() - ageMs;
  const operation = marking.markTap(session, type, monotonicMs);
  trackOperation(shoot, `tap ${type} on ${session.name} ${session.cameraTarget}`, operation, (action) => {
    if (action !== null) return applyPhoneTap(tap, action.tapId, type);
    if (shoot.isKilled) return;
    const failed = marking.store.getState().failedTaps.find((entry) => entry.tap.monotonicMs === monotonicMs);
    checkError(shoot, failed.error);
    shoot.failedTaps.set(failed.tap.id, { tap, type });
  });
}

/** A tap that leaves the app's list of failed taps is confirmed. Call it after each launch. */
export function trackRetries(shoot: Shoot): void {
  shoot.app.services.marking.store.subscribe(({ failedTaps }) => {
    for (const [id, { tap, type }] of shoot.failedTaps) {
      if (failedTaps.some((failed) => failed.tap.id === id)) continue;
      shoot.history.push(`retried ${type}`);
      shoot.failedTaps.delete(id);
      applyPhoneTap(tap, id, type);
    }
  });
}

function tapInBurst(shoot: Shoot): void {
  for (let index = shoot.random.pickInteger(1, 3); index >= 0; index -= 1) {
    tapButton(shoot, index * BURST_INTERVAL_MS);
  }
}

function undoLastAction(shoot: Shoot): void {
  const { marking } = shoot.app.services;
  const action = marking.store.getState().lastAction;
  if (action === null) return;
  const markers = action.markers.map(({ id }) => findMarker(shoot, id));
  // The app refuses to reopen a range that is gone, or beside an open one.
  const isRefused = markers.some(
    (marker) =>
      marker === undefined ||
      marker.isDeleted ||
      marker.session.markers.some(
        (other) =>
          other.endMs === Infinity && other.cameras.some((camera) => marker.cameras.includes(camera)),
      ),
  );
  if (action.kind === 'rangeEnded' && isRefused) return;
  trackOperation(shoot, `undo ${action.kind}`, marking.undoAction(action), () => {
    for (const marker of markers.filter(Boolean)) {
      if (action.kind === 'rangeEnded') marker.endMs = Infinity;
      else marker.session.markers = marker.session.markers.filter((other) => other !== marker);
    }
  });
}

function deleteMarker(shoot: Shoot): void {
  const marker = shoot.random.pickItem(listMarkers(shoot).filter(({ isDeleted }) => !isDeleted));
  if (marker === undefined) return;
  trackOperation(shoot, `delete ${marker.type}`, shoot.app.services.markers.deleteMarker(marker.id), () => {
    endRange(marker, getNowMs(shoot));
    marker.isDeleted = true;
  });
}

function restoreMarker(shoot: Shoot): void {
  const marker = shoot.random.pickItem(listMarkers(shoot).filter(({ isDeleted }) => isDeleted));
  if (marker === undefined) return;
  trackOperation(shoot, `restore ${marker.type}`, shoot.app.services.markers.restoreMarker(marker.id), () => {
    marker.isDeleted = false;
  });
}

export const MARKING_STEPS: Step[] = [
  { weight: 20, allowsFault: true, run: (shoot) => tapButton(shoot, shoot.random.pickInteger(0, 80)) },
  { weight: 3, allowsFault: true, run: tapInBurst },
  { weight: 4, allowsFault: true, run: undoLastAction },
  { weight: 4, allowsFault: true, run: deleteMarker },
  { weight: 2, allowsFault: true, run: restoreMarker },
];
