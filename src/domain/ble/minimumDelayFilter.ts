import { convertPositionToReference } from '../sync/signalPosition';
import type { ClockReference } from '../sync/types';
import { convertFramesToMs, getShortestDifference, type FrameRate } from '../timecode';
import type { TimecodeSample } from './types';

const WINDOW_MS = 30_000;
/** A sample further than this from the window is a jump or a stall, and stays out of it. */
const JUMP_THRESHOLD_MS = 500;
/** A new window needs two samples whose delays differ by at most this... */
const AGREEMENT_TOLERANCE_MS = 100;
/** ...and that arrived at least this far apart, which the burst after a stall does not. */
const MIN_AGREEMENT_SPAN_MS = 250;
/** The device stepped back by less than a jump when every sample of this period is late. */
const STEP_PERIOD_MS = 5000;
const MIN_STEP_SAMPLE_COUNT = 6;
const STEP_THRESHOLD_MS = 50;

export interface MinimumDelayFilter {
  /** Returns the reference of `sample` with the window's minimum delay, or null when it is not accepted. */
  addSample(sample: TimecodeSample): ClockReference | null;
}

/** The radio and the system only ever make a packet late, so the least-delayed one is the most accurate. */
export function createMinimumDelayFilter(frameRate: FrameRate): MinimumDelayFilter {
  let windowSamples: TimecodeSample[] = [];
  /** Consecutive samples outside the window that agree with each other. */
  let candidateSamples: TimecodeSample[] = [];
  let lastPositionFrames: number | null = null;

  /** Returns the delay of `sample` minus the delay of `baseSample`. */
  function getRelativeDelayMs(sample: TimecodeSample, baseSample: TimecodeSample): number {
    const advanceFrames = getShortestDifference(baseSample.positionFrames, sample.positionFrames, frameRate);
    return sample.receivedMs - baseSample.receivedMs - convertFramesToMs(advanceFrames, frameRate);
  }

  function findLeastDelayed(samples: TimecodeSample[]): TimecodeSample {
    return samples.reduce((best, sample) => (getRelativeDelayMs(sample, best) <= 0 ? sample : best));
  }

  function isWithinWindow(sample: TimecodeSample): boolean {
    if (windowSamples.length === 0) return false;
    return Math.abs(getRelativeDelayMs(sample, findLeastDelayed(windowSamples))) <= JUMP_THRESHOLD_MS;
  }

  /** Returns whether the candidates, with `sample`, can start a new window. */
  function addCandidate(sample: TimecodeSample): boolean {
    candidateSamples = candidateSamples.filter(
      (candidate) => Math.abs(getRelativeDelayMs(sample, candidate)) <= AGREEMENT_TOLERANCE_MS,
    );
    candidateSamples.push(sample);
    return candidateSamples.some(({ receivedMs }) => sample.receivedMs - receivedMs >= MIN_AGREEMENT_SPAN_MS);
  }

  function discardSamplesBeforeStep(nowMs: number): void {
    const recentSamples = windowSamples.filter(({ receivedMs }) => nowMs - receivedMs <= STEP_PERIOD_MS);
    if (recentSamples.length < MIN_STEP_SAMPLE_COUNT) return;
    const stepMs = getRelativeDelayMs(findLeastDelayed(recentSamples), findLeastDelayed(windowSamples));
    if (stepMs > STEP_THRESHOLD_MS) windowSamples = recentSamples;
  }

  function addSample(sample: TimecodeSample): ClockReference | null {
    // A packet is often received more than once, and its copy is no second piece of evidence.
    if (sample.positionFrames === lastPositionFrames) return null;
    lastPositionFrames = sample.positionFrames;
    windowSamples = windowSamples.filter(({ receivedMs }) => sample.receivedMs - receivedMs <= WINDOW_MS);

    if (isWithinWindow(sample)) {
      windowSamples.push(sample);
    } else if (addCandidate(sample)) {
      windowSamples = candidateSamples;
    } else {
      return null;
    }
    candidateSamples = [];
    discardSamplesBeforeStep(sample.receivedMs);
    const excessDelayMs = getRelativeDelayMs(sample, findLeastDelayed(windowSamples));
    return convertPositionToReference(sample.positionFrames, sample.receivedMs - excessDelayMs, frameRate);
  }

  return { addSample };
}
