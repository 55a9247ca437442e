import type { CameraLabel } from '../../src/domain/sessions/types';
import type { FrameRate } from '../../src/domain/timecode';
import {
  getClockDistance,
  getExactFrames,
  type ModelClock,
  type ModelSource,
  type SignalKind,
} from './clockModel';

/** A signal that returns further than this from the camera's clock starts a new calibration. */
const TIMECODE_JUMP_MS = 2000;

export interface ModelCamera {
  id: string;
  label: CameraLabel;
  input: SignalKind | null;
  /** Oldest first. */
  sources: ModelSource[];
}

export function getCurrentSource(camera: ModelCamera): ModelSource {
  return camera.sources.at(-1);
}

export function getSourceAt(camera: ModelCamera, timeMs: number): ModelSource {
  return camera.sources.findLast((source) => source.validFromMs <= timeMs);
}

function appendSource(camera: ModelCamera, validFromMs: number, changes: Partial<ModelSource>): void {
  const defaults = { offsetFrames: 0, calibrationIndex: 0, ...getCurrentSource(camera) };
  camera.sources.push({ ...defaults, validFromMs, isStored: true, correctedTo: null, ...changes });
}

function getNextCalibrationIndex(camera: ModelCamera): number {
  return getCurrentSource(camera).calibrationIndex + 1;
}

export function createModelCamera(id: string, label: CameraLabel, clock: ModelClock): ModelCamera {
  const camera = { id, label, input: null, sources: [] };
  appendSource(camera, -Infinity, { kind: 'timeOfDay', clock });
  return camera;
}

export function retakeTimeOfDay(
  cameras: ModelCamera[],
  clock: ModelClock,
  nowMs: number,
  frameRate: FrameRate,
): void {
  if (cameras.some((camera) => getCurrentSource(camera).kind === 'timeOfDayOffset')) return;
  for (const camera of cameras) {
    const source = getCurrentSource(camera);
    const hasMoved = getClockDistance(source.clock, clock, frameRate) >= 0.5;
    if (source.kind === 'timeOfDay' && hasMoved) appendSource(camera, nowMs, { clock });
  }
}

export function typeTimecode(camera: ModelCamera, clock: ModelClock, nowMs: number): void {
  camera.input = null;
  const calibrationIndex = getNextCalibrationIndex(camera);
  appendSource(camera, nowMs, { kind: 'typed', clock, offsetFrames: 0, calibrationIndex });
}

export function setOffset(camera: ModelCamera, offsetFrames: number, nowMs: number): void {
  if (getCurrentSource(camera).kind !== 'timeOfDay') return appendSource(camera, nowMs, { offsetFrames });
  const calibrationIndex = getNextCalibrationIndex(camera);
  appendSource(camera, nowMs, { kind: 'timeOfDayOffset', offsetFrames, calibrationIndex });
}

/** Locks `camera` to the `clock` of its input. */
export function lockToSignal(
  camera: ModelCamera,
  lock: Pick<ModelSource, 'clock' | 'validFromMs' | 'isStored'>,
  frameRate: FrameRate,
): void {
  const source = getCurrentSource(camera);
  const isSameInput = source.kind === camera.input;
  if (isSameInput && source.clock === lock.clock) return;
  const hasJumped =
    getClockDistance(source.clock, lock.clock, frameRate) >= getExactFrames(TIMECODE_JUMP_MS, frameRate);
  appendSource(camera, lock.validFromMs, {
    ...lock,
    kind: camera.input,
    offsetFrames: isSameInput ? source.offsetFrames : 0,
    calibrationIndex: isSameInput && !hasJumped ? source.calibrationIndex : getNextCalibrationIndex(camera),
  });
}
