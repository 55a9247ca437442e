import type { StripMarker } from '../sessions/types';

/** Returns the index of the marker whose start or end is nearest to `targetMs`, or -1 for no markers. */
export function findNearestMarkerIndex(markers: StripMarker[], targetMs: number): number {
  let nearestIndex = -1;
  let nearestDistanceMs = Infinity;
  markers.forEach(({ monotonicMs, endMonotonicMs }, index) => {
    const distanceMs = Math.min(
      Math.abs(monotonicMs - targetMs),
      Math.abs((endMonotonicMs ?? Infinity) - targetMs),
    );
    if (distanceMs < nearestDistanceMs) {
      nearestIndex = index;
      nearestDistanceMs = distanceMs;
    }
  });
  return nearestIndex;
}
