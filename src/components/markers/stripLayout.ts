import type { MarkerType } from '../../domain/markers/types';
import type { StripMarker } from '../../domain/sessions/types';

/** About one bucket per tick width on a phone. It bounds the number of views for any marker count. */
export const STRIP_BUCKET_COUNT = 80;

type PointType = Exclude<MarkerType, 'RANGE'>;

/** Of the point markers in one bucket, the type with the highest priority is drawn. */
const POINT_PRIORITY: Record<PointType, number> = { NG: 0, OK: 1, KEEP: 2 };

/** Positions are fractions of the strip's width, from 0 to 1. */
export interface StripLayout {
  startMs: number;
  endMs: number;
  ticks: { type: PointType; position: number }[];
  spans: { start: number; end: number }[];
}

/** `markers` is in tap order. An open range extends to the end of the strip. */
export function getStripLayout(markers: readonly StripMarker[]): StripLayout {
  const startMs = markers[0]?.monotonicMs ?? 0;
  const endMs = markers.reduce(
    (maxMs, marker) => Math.max(maxMs, marker.endMonotonicMs ?? marker.monotonicMs),
    startMs,
  );

  function getBucketIndex(monotonicMs: number): number {
    return endMs === startMs
      ? 0
      : Math.round(((monotonicMs - startMs) / (endMs - startMs)) * STRIP_BUCKET_COUNT);
  }

  const typesByBucket = new Map<number, PointType>();
  const spans: StripLayout['spans'] = [];
  for (const { type, monotonicMs, endMonotonicMs } of markers) {
    const bucketIndex = getBucketIndex(monotonicMs);
    if (type === 'RANGE') {
      const start = bucketIndex / STRIP_BUCKET_COUNT;
      const end = endMonotonicMs === null ? 1 : getBucketIndex(endMonotonicMs) / STRIP_BUCKET_COUNT;
      const previousSpan = spans.at(-1);
      if (previousSpan && start <= previousSpan.end) {
        previousSpan.end = Math.max(previousSpan.end, end);
      } else {
        spans.push({ start, end });
      }
    } else if (POINT_PRIORITY[type] >= POINT_PRIORITY[typesByBucket.get(bucketIndex) ?? type]) {
      typesByBucket.set(bucketIndex, type);
    }
  }

  const ticks = [...typesByBucket].map(([bucketIndex, type]) => ({
    type,
    position: bucketIndex / STRIP_BUCKET_COUNT,
  }));
  return { startMs, endMs, ticks, spans };
}
