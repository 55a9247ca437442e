import type { WatchTime } from './protocol';

export const ROUND_TRIP_COUNT = 5;
/** Two quartz clocks that are each within 25 ppm. */
const MAX_DRIFT_RATIO = 50e-6;
/** No quartz clock drifts this fast, so an offset that changes faster has stepped. */
const STEP_THRESHOLD_RATIO = 200e-6;

/** A ping, timed on the phone's monotonic clock, and the watch's reading in its reply. */
export interface RoundTrip {
  sentMs: number;
  watchTime: WatchTime;
  receivedMs: number;
}

export interface OffsetSample {
  watchTime: WatchTime;
  /** The phone's monotonic time minus `watchTime.continuousMs`. */
  offsetMs: number;
  /** The true offset is within this distance of `offsetMs`, however asymmetric the link is. */
  uncertaintyMs: number;
}

/**
 * Each round trip bounds the offset, because the watch read its clock between `sentMs` and `receivedMs`.
 * The fastest ping gives the best lower bound and the fastest reply the best upper bound. They may
 * belong to different round trips, so the result is at least as tight as the fastest round trip alone.
 *
 * Returns null when `roundTrips` is empty or spans a reboot of the watch.
 */
export function createOffsetSample(roundTrips: RoundTrip[]): OffsetSample | null {
  const watchTime = roundTrips.at(-1)?.watchTime;
  if (!watchTime || roundTrips.some((trip) => trip.watchTime.bootId !== watchTime.bootId)) return null;
  const lowerBoundMs = Math.max(...roundTrips.map((trip) => trip.sentMs - trip.watchTime.continuousMs));
  const upperBoundMs = Math.min(...roundTrips.map((trip) => trip.receivedMs - trip.watchTime.continuousMs));
  return {
    watchTime,
    offsetMs: (lowerBoundMs + upperBoundMs) / 2,
    uncertaintyMs: Math.abs(upperBoundMs - lowerBoundMs) / 2,
  };
}

function getDistanceMs(sample: OffsetSample, continuousMs: number): number {
  return Math.abs(sample.watchTime.continuousMs - continuousMs);
}

/**
 * The phone's monotonic time is estimated from its wall clock after a reboot, so the offset can step there.
 * Returns the samples that no step separates from the one nearest to `continuousMs`.
 */
function selectConsistentSamples(samples: OffsetSample[], continuousMs: number): OffsetSample[] {
  const [nearest] = [...samples].sort(
    (first, second) => getDistanceMs(first, continuousMs) - getDistanceMs(second, continuousMs),
  );
  if (nearest === undefined) return [];
  return samples.filter((sample) => {
    const maxDriftMs = STEP_THRESHOLD_RATIO * getDistanceMs(sample, nearest.watchTime.continuousMs);
    const toleranceMs = sample.uncertaintyMs + nearest.uncertaintyMs + maxDriftMs;
    return Math.abs(sample.offsetMs - nearest.offsetMs) <= toleranceMs;
  });
}

/** Returns the sample with the smallest worst-case error at `continuousMs`, drift included. */
function findBestSample(samples: OffsetSample[], continuousMs: number): OffsetSample | undefined {
  const getMaxErrorMs = (sample: OffsetSample): number =>
    sample.uncertaintyMs + MAX_DRIFT_RATIO * getDistanceMs(sample, continuousMs);
  return [...samples].sort((first, second) => getMaxErrorMs(first) - getMaxErrorMs(second))[0];
}

/**
 * Returns the offset at `continuousMs`, interpolated between the best sample on each side of it,
 * or null when `samples` is empty. All of `samples` must belong to the boot of `continuousMs`.
 */
export function estimateOffset(samples: OffsetSample[], continuousMs: number): number | null {
  const usableSamples = selectConsistentSamples(samples, continuousMs);
  const earlierSamples = usableSamples.filter((sample) => sample.watchTime.continuousMs <= continuousMs);
  const laterSamples = usableSamples.filter((sample) => sample.watchTime.continuousMs > continuousMs);
  const before = findBestSample(earlierSamples, continuousMs);
  const after = findBestSample(laterSamples, continuousMs);
  if (!before || !after) return (before ?? after)?.offsetMs ?? null;

  const spanMs = after.watchTime.continuousMs - before.watchTime.continuousMs;
  const fraction = (continuousMs - before.watchTime.continuousMs) / spanMs;
  return before.offsetMs + fraction * (after.offsetMs - before.offsetMs);
}

/** Returns the phone's monotonic time minus the watch's wall clock, which holds across a watch reboot. */
export function getWallClockOffset({ watchTime, offsetMs }: OffsetSample): number {
  return watchTime.continuousMs + offsetMs - watchTime.wallClockMs;
}
