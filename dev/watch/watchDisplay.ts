import { convertMsToFrames, formatTimecode } from '../../src/domain/timecode';
import type { WatchEvent, WatchTime } from '../../src/domain/watch/protocol';
import type { DisplayOffset, WatchSession, WatchState } from '../../src/domain/watch/state';

/** What the watch stores on disk. These functions mirror targets/watch/WatchModel.swift. */
export interface WatchStorage {
  state: WatchState | null;
  outbox: WatchEvent[];
}

export interface OpenRanges {
  rangeIds: string[];
  elapsedMs: number;
}

export function getPhoneMs(offset: DisplayOffset, time: WatchTime): number {
  return time.bootId === offset.bootId
    ? time.continuousMs + offset.continuousOffsetMs
    : time.wallClockMs + offset.wallClockOffsetMs;
}

/** Returns the phone's open ranges with the queued range events applied, or null when none is open. */
export function getOpenRanges({ state, outbox }: WatchStorage, now: WatchTime): OpenRanges | null {
  if (!state?.session) return null;
  let ranges = state.session.openRanges;
  for (const event of outbox) {
    if (event.type === 'rangeStart') {
      ranges = [{ rangeId: event.rangeId, startMonotonicMs: getPhoneMs(state.offset, event.time) }];
    } else if (event.type === 'rangeEnd') {
      ranges = ranges.filter((range) => range.rangeId !== event.rangeId);
    }
  }
  const [oldestRange] = ranges;
  if (!oldestRange) return null;
  return {
    rangeIds: ranges.map((range) => range.rangeId),
    elapsedMs: getPhoneMs(state.offset, now) - oldestRange.startMonotonicMs,
  };
}

export function formatWatchTimecode(session: WatchSession, phoneMs: number): string {
  const elapsedFrames = convertMsToFrames(phoneMs - session.refMonotonicMs, session.frameRate);
  return formatTimecode(session.refFrames + elapsedFrames, session.frameRate);
}
