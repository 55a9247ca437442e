import { AppError } from '../errors';
import { convertMsToFrames, getShortestDifference, wrapFrames, type FrameRate } from '../timecode';
import type { Marker, MarkerPosition, MarkerType } from './types';

export const MAX_NOTE_LENGTH = 2000;

export type RangeEdge = 'start' | 'end';

export function isOpenRange(marker: Pick<Marker, 'type' | 'endMonotonicMs'>): boolean {
  return marker.type === 'RANGE' && marker.endMonotonicMs === null;
}

export function involvesAnyCamera(marker: Marker, cameraIds: string[]): boolean {
  return marker.positions.some((position) => cameraIds.includes(position.cameraId));
}

export function countMarkersByType(markers: Pick<Marker, 'type'>[]): Record<MarkerType, number> {
  const counts = { OK: 0, NG: 0, KEEP: 0, RANGE: 0 };
  for (const { type } of markers) counts[type] += 1;
  return counts;
}

function updatePositions(
  marker: Marker,
  getChanges: (position: MarkerPosition) => Partial<MarkerPosition>,
): Marker {
  const positions = marker.positions.map((position) => ({ ...position, ...getChanges(position) }));
  return { ...marker, positions: positions as Marker['positions'] };
}

/** Ends `range` at `endMs`. `getClockFrames` reads the clock of a position's own source at `endMs`. */
export function closeRange(
  range: Marker,
  endMs: number,
  frameRate: FrameRate,
  getClockFrames: (position: MarkerPosition) => number,
): Marker {
  const elapsedFrames = convertMsToFrames(endMs - range.monotonicMs, frameRate);
  const closedRange = { ...range, endMonotonicMs: Math.max(endMs, range.monotonicMs) };
  return updatePositions(closedRange, (position) => {
    // The elapsed time decides the day, and the clock decides the frame.
    const approximateEnd = position.startFrames + elapsedFrames;
    const endFrames =
      approximateEnd + getShortestDifference(approximateEnd, getClockFrames(position), frameRate);
    return { endFrames: Math.max(position.startFrames, endFrames) };
  });
}

export function removeRangeEnd(marker: Marker): Marker {
  return updatePositions({ ...marker, endMonotonicMs: null }, () => ({ endFrames: null }));
}

/** A range that becomes a point keeps its start. A point that becomes a range ends where it starts. */
export function changeMarkerType(marker: Marker, type: MarkerType): Marker {
  if (type === marker.type) return marker;
  if (type !== 'RANGE') return removeRangeEnd({ ...marker, type });
  return updatePositions({ ...marker, type, endMonotonicMs: marker.monotonicMs }, (position) => ({
    endFrames: position.startFrames,
  }));
}

/** Moves one edge on every camera. An edge stops at the other one, so end stays at or after start. */
export function shiftMarkerEdge(
  marker: Marker,
  edge: RangeEdge,
  deltaFrames: number,
  frameRate: FrameRate,
): Marker {
  return updatePositions(marker, ({ startFrames, endFrames }) => {
    if (edge === 'end') {
      return endFrames === null ? {} : { endFrames: Math.max(startFrames, endFrames + deltaFrames) };
    }
    const unwrappedStart = Math.min(startFrames + deltaFrames, endFrames ?? Infinity);
    const wrappedStart = wrapFrames(unwrappedStart, frameRate);
    return {
      startFrames: wrappedStart,
      endFrames: endFrames === null ? null : wrappedStart + (endFrames - unwrappedStart),
    };
  });
}

/** Returns `noteText` without NUL characters, at which SQLite would cut it. Throws when it is too long. */
export function validateNote(noteText: string): string {
  const note = noteText.replaceAll('\0', '');
  const value = [...note].length;
  if (value > MAX_NOTE_LENGTH) {
    throw new AppError('noteTooLong', `noteText has ${value} characters; the limit is ${MAX_NOTE_LENGTH}`, {
      value,
      limit: MAX_NOTE_LENGTH,
    });
  }
  return note;
}
