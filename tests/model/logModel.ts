import type { MarkerType } from '../../src/domain/markers/types';
import type { CameraTarget } from '../../src/domain/sessions/types';
import { getCurrentSource, getSourceAt, type ModelCamera } from './cameraModel';
import { getAlignedSource } from './clockModel';

export interface ModelSession {
  id: string;
  name: string;
  cameras: ModelCamera[];
  cameraTarget: CameraTarget;
  recordingStopsMs: number[];
  markers: ModelMarker[];
}

/** What holds at the moment of a tap, however late the app stores it. */
export interface ModelTap {
  session: ModelSession;
  cameras: ModelCamera[];
  timeMs: number;
  reactionTimeMs: number;
  /** How far the app's time for the tap may be from `timeMs`. */
  uncertaintyMs: number;
}

/** Holds times only. The invariants derive the frames from the cameras' clocks. */
export interface ModelMarker extends ModelTap {
  id: string;
  type: MarkerType;
  /** Infinity for an open range, and null for a point. */
  endMs: number | null;
  endUncertaintyMs: number;
  isDeleted: boolean;
}

function listRanges({ session, cameras }: ModelTap): ModelMarker[] {
  return session.markers.filter(
    (marker) =>
      marker.type === 'RANGE' &&
      !marker.isDeleted &&
      marker.cameras.some((camera) => cameras.includes(camera)),
  );
}

function listRunningRanges(tap: ModelTap): ModelMarker[] {
  return listRanges(tap).filter((range) => range.timeMs <= tap.timeMs && tap.timeMs < range.endMs);
}

/** The earliest end wins. */
export function endRange(range: ModelMarker, endMs: number, endUncertaintyMs = 0): void {
  if (range.type === 'RANGE' && endMs < range.endMs) Object.assign(range, { endMs, endUncertaintyMs });
}

export function addMarker(tap: ModelTap, id: string, type: MarkerType): void {
  const endMs = type === 'RANGE' ? Infinity : null;
  const marker = { ...tap, id, type, endMs, endUncertaintyMs: 0, isDeleted: false };
  if (type === 'RANGE') {
    for (const range of listRanges(tap)) {
      if (range.timeMs <= tap.timeMs) endRange(range, tap.timeMs, tap.uncertaintyMs);
      else endRange(marker, range.timeMs, range.uncertaintyMs);
    }
    for (const stopMs of tap.session.recordingStopsMs) if (stopMs > tap.timeMs) endRange(marker, stopMs);
  }
  tap.session.markers.push(marker);
}

/** On the phone, RANGE ends the ranges on the target cameras, and starts one when there is none. */
export function applyPhoneTap(tap: ModelTap, id: string, type: MarkerType): void {
  const runningRanges = type === 'RANGE' ? listRunningRanges(tap) : [];
  if (runningRanges.length === 0) addMarker(tap, id, type);
  for (const range of runningRanges) endRange(range, tap.timeMs);
}

export function stopRecording(session: ModelSession, stopMs: number): void {
  session.recordingStopsMs.push(stopMs);
  for (const marker of session.markers) endRange(marker, stopMs);
}

/** Moves the last earlier calibration that has markers onto the current clock. Returns the undo. */
export function correctMarkers(session: ModelSession, camera: ModelCamera): () => void {
  const targetSource = getCurrentSource(camera);
  const markedIndexes = session.markers
    .filter((marker) => !marker.isDeleted && marker.cameras.includes(camera))
    .map((marker) => getAlignedSource(getSourceAt(camera, marker.timeMs)).calibrationIndex);
  const correctedIndex = Math.max(...markedIndexes.filter((index) => index < targetSource.calibrationIndex));
  const sources = camera.sources.filter((source) => source.calibrationIndex === correctedIndex);
  for (const source of sources) source.correctedTo = targetSource;
  return () => {
    for (const source of sources) source.correctedTo = null;
  };
}
