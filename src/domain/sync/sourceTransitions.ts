import type { CameraInput } from '../sessions/types';
import { convertFramesToMs, type FrameRate } from '../timecode';
import { getReferenceDifference } from './cameraClock';
import type { ClockReference, SyncSource, SyncStatus } from './types';

/** The identity of the source to append. A source that starts a calibration gives it its own id. */
export type SourceIdentity = Pick<SyncSource, 'id' | 'cameraId' | 'validFromMs'>;

/** More than a free-running clock drifts in a day: beyond it, the camera's timecode was set anew. */
const TIMECODE_JUMP_MS = 2000;

export function isLiveSource(source: SyncSource): boolean {
  return source.kind === 'ltc' || source.kind === 'ble';
}

function getInputDeviceId(input: CameraInput): string | null {
  return input.kind === 'ble' ? input.deviceId : null;
}

export function isSourceOfInput(source: SyncSource, input: CameraInput | null): boolean {
  return input !== null && source.kind === input.kind && source.bleDeviceId === getInputDeviceId(input);
}

export function createCalibratedSource(
  identity: SourceIdentity,
  kind: 'photo' | 'offset',
  reference: ClockReference,
): SyncSource {
  return {
    ...identity,
    calibrationId: identity.id,
    kind,
    isTimeOfDay: false,
    refTimecodeFrames: reference.refTimecodeFrames,
    refMonotonicMs: reference.refMonotonicMs,
    offsetFrames: 0,
    lastLockMs: reference.refMonotonicMs,
    status: 'free-running',
    bleDeviceId: null,
  };
}

/** All of a camera's time-of-day sources share one calibration, which has the camera's id. */
export function createTimeOfDaySource(identity: SourceIdentity, reference: ClockReference): SyncSource {
  return {
    ...createCalibratedSource(identity, 'offset', reference),
    calibrationId: identity.cameraId,
    kind: 'none',
    isTimeOfDay: true,
    lastLockMs: null,
  };
}

/** Replaces the offset of `previous`. On an uncalibrated camera, this is its first calibration. */
export function createOffsetSource(
  identity: SourceIdentity,
  previous: SyncSource,
  offsetFrames: number,
): SyncSource {
  const source = { ...previous, ...identity, offsetFrames };
  if (previous.kind === 'none') {
    return { ...source, calibrationId: identity.id, kind: 'offset', lastLockMs: identity.validFromMs };
  }
  return previous.kind === 'offset' ? { ...source, lastLockMs: identity.validFromMs } : source;
}

/** Whether `reference` from `input` only refines `source`, so that no row is needed. */
export function isRefinement(
  source: SyncSource,
  input: CameraInput,
  reference: ClockReference,
  frameRate: FrameRate,
): boolean {
  return (
    source.status === 'locked' &&
    isSourceOfInput(source, input) &&
    Math.abs(getReferenceDifference(source, reference, frameRate)) < 1
  );
}

/** A relock of the same input keeps the offset, and continues the calibration unless the timecode jumped. */
export function createLockedSource(
  identity: SourceIdentity,
  previous: SyncSource,
  input: CameraInput,
  reference: ClockReference,
  frameRate: FrameRate,
): SyncSource {
  const isSameInput = isSourceOfInput(previous, input);
  const differenceMs = convertFramesToMs(getReferenceDifference(previous, reference, frameRate), frameRate);
  const isContinuation = isSameInput && Math.abs(differenceMs) < TIMECODE_JUMP_MS;
  return {
    ...createCalibratedSource(identity, 'offset', reference),
    calibrationId: isContinuation ? previous.calibrationId : identity.id,
    kind: input.kind,
    offsetFrames: isSameInput ? previous.offsetFrames : 0,
    status: 'locked',
    bleDeviceId: getInputDeviceId(input),
  };
}

export function createUnlockedSource(
  identity: SourceIdentity,
  previous: SyncSource,
  status: Exclude<SyncStatus, 'locked'>,
): SyncSource {
  return { ...previous, ...identity, status };
}
