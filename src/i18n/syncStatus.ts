import type { TFunction } from 'i18next';

import type { Camera } from '../domain/sessions/types';
import { isSourceOfInput, type SyncSource } from '../domain/sync';
import { formatOffset, formatTimecode, type FrameRate } from '../domain/timecode';

/** A larger difference is easier to read as a timecode. */
const MAX_DIFFERENCE_IN_FRAMES = 99;

export type SyncState = 'timeOfDay' | 'locked' | 'estimated' | 'synced' | 'freeRunning' | 'retrying' | 'lost';

export function getSyncState(
  { source, input }: Camera,
  hasRestartedSince: (monotonicMs: number) => boolean,
): SyncState {
  if (source.lastLockMs === null) return 'timeOfDay';
  if (source.status === 'locked') return 'locked';
  if (hasRestartedSince(source.lastLockMs)) return 'estimated';
  if (source.kind === 'photo' || source.kind === 'offset') return 'synced';
  if (source.status === 'lost') return 'lost';
  return source.kind === 'ble' && isSourceOfInput(source, input) ? 'retrying' : 'freeRunning';
}

function formatAge(t: TFunction, ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes === 0) return t('session.age.seconds', { seconds: Math.floor(ageMs / 1000) });
  if (minutes < 60) return t('session.age.minutes', { minutes });
  const hours = Math.floor(minutes / 60);
  if (hours < 48) return t('session.age.hours', { hours, minutes: minutes % 60 });
  return t('session.age.days', { days: Math.floor(hours / 24) });
}

export function hasAge(state: SyncState): boolean {
  return state !== 'timeOfDay' && state !== 'locked' && state !== 'estimated';
}

/** `ageMs` is the time since the last lock. A state without an age ignores it. */
export function formatSyncState(t: TFunction, state: SyncState, ageMs: number): string {
  if (state === 'synced') return t('session.status.syncedAgo', { age: formatAge(t, ageMs) });
  const stateText = t(`session.status.${state}`);
  return hasAge(state) ? `${stateText} · ${formatAge(t, ageMs)}` : stateText;
}

/** Drops leading zero fields: +00:00:01:00 reads +01:00. Returns null when there is no offset to show. */
export function formatShortOffset(source: SyncSource, frameRate: FrameRate): string | null {
  if (source.offsetFrames === 0 || source.isTimeOfDay) return null;
  return formatOffset(source.offsetFrames, frameRate).replace(/^([+-])(00:){1,2}/, '$1');
}

/** Returns the size of a difference between two clocks, without its sign. */
export function formatClockDifference(t: TFunction, differenceFrames: number, frameRate: FrameRate): string {
  const count = Math.abs(differenceFrames);
  return count > MAX_DIFFERENCE_IN_FRAMES
    ? formatTimecode(count, frameRate)
    : t('calibrate.correction.frameCount', { count });
}
