import type { MarkerType } from '../markers/types';
import {
  convertFieldsToFrames,
  convertFramesToFields,
  getFrameRateSpec,
  parseTimecode,
  type FrameRate,
} from '../timecode';
import type { TakeFileMarker } from './takeFile';

export type MarkerColor = 'Green' | 'Red' | 'Yellow' | 'Blue';

/** A marker within one timecode day. After a merge it stands for every tap on its frame. */
export interface TimelineMarker {
  startFrames: number;
  /** At least 1. */
  durationFrames: number;
  isRange: boolean;
  name: string;
  note: string;
  color: MarkerColor;
}

/** The content of one file. */
export interface Timeline {
  projectName: string;
  name: string;
  frameRate: FrameRate;
  /** Not empty, sorted by `startFrames`, at most one per frame. */
  markers: TimelineMarker[];
}

const MARKER_COLORS: Record<MarkerType, MarkerColor> = {
  OK: 'Green',
  NG: 'Red',
  KEEP: 'Yellow',
  RANGE: 'Blue',
};

export function getEndFrames(marker: TimelineMarker): number {
  return marker.startFrames + marker.durationFrames;
}

function appendToGroup(groups: Map<number, TimelineMarker[]>, key: number, marker: TimelineMarker): void {
  const group = groups.get(key);
  if (group === undefined) groups.set(key, [marker]);
  else group.push(marker);
}

/**
 * Groups one camera's `entries` by timecode day, keeping tap order.
 * A step back of more than 12 h starts a day, and a range that crosses midnight is split there.
 */
export function splitAtMidnight(entries: TakeFileMarker[], frameRate: FrameRate): TimelineMarker[][] {
  const { framesPerDay } = getFrameRateSpec(frameRate);
  const markersByDayIndex = new Map<number, TimelineMarker[]>();
  let dayIndex = 0;
  let previousStartFrames = 0;

  for (const { type, start, end, note } of entries) {
    const startFrames = parseTimecode(start, frameRate);
    const endFrames = end === null ? startFrames : parseTimecode(end, frameRate);
    if (previousStartFrames - startFrames > framesPerDay / 2) dayIndex += 1;
    previousStartFrames = startFrames;

    const crossesMidnight = endFrames < startFrames;
    const durationFrames = Math.max(1, (crossesMidnight ? framesPerDay : endFrames) - startFrames);
    const marker = {
      startFrames,
      durationFrames,
      isRange: end !== null,
      name: type,
      note,
      color: MARKER_COLORS[type],
    };
    appendToGroup(markersByDayIndex, dayIndex, marker);
    if (crossesMidnight && endFrames > 0) {
      appendToGroup(markersByDayIndex, dayIndex + 1, {
        ...marker,
        startFrames: 0,
        durationFrames: endFrames,
      });
    }
  }
  return [...markersByDayIndex.values()];
}

function joinDistinct(values: string[], separator: string): string {
  return [...new Set(values)].filter((value) => value.trim() !== '').join(separator);
}

/** Keeps every name and note of `group`, the longest duration and the last marker's color. */
function mergeGroup(group: TimelineMarker[]): TimelineMarker {
  const merged = group.reduce((earlier, later) => ({
    ...later,
    durationFrames: Math.max(earlier.durationFrames, later.durationFrames),
    isRange: earlier.isRange || later.isRange,
  }));
  const names = group.map(({ name }) => name);
  const notes = group.map(({ note }) => note);
  return { ...merged, name: joinDistinct(names, ' + '), note: joinDistinct(notes, ' / ') };
}

/** Returns one marker per frame, sorted by timecode. Editing applications keep only one marker on a frame. */
export function mergeByFrame(markers: TimelineMarker[]): TimelineMarker[] {
  const markersByFrame = new Map<number, TimelineMarker[]>();
  for (const marker of markers) appendToGroup(markersByFrame, marker.startFrames, marker);
  return [...markersByFrame.values()]
    .map(mergeGroup)
    .sort((left, right) => left.startFrames - right.startFrames);
}

/** Returns the sequence that holds sorted `markers`: from the first one's whole hour to the latest end. */
export function getSequenceSpan(
  markers: TimelineMarker[],
  frameRate: FrameRate,
): { startFrames: number; durationFrames: number } {
  const { hours } = convertFramesToFields(markers[0]?.startFrames ?? 0, frameRate);
  const startFrames = convertFieldsToFrames({ hours, minutes: 0, seconds: 0, frames: 0 }, frameRate);
  const endFrames = markers.reduce((latest, marker) => Math.max(latest, getEndFrames(marker)), startFrames);
  return { startFrames, durationFrames: endFrames - startFrames };
}
