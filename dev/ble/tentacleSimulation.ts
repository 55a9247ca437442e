import {
  createMinimumDelayFilter,
  decodeTentacleServiceData,
  type TimecodeSample,
} from '../../src/domain/ble';
import { convertPositionToReference } from '../../src/domain/sync/signalPosition';
import type { ClockReference } from '../../src/domain/sync/types';
import { convertFramesToMs, parseTimecode } from '../../src/domain/timecode';
import { createSeededRandom } from '../seededRandom';
import { encodeTentacleTimecode } from './packets';

const FRAME_RATE = '25';
const FRAME_MS = convertFramesToMs(1, FRAME_RATE);
const START_FRAMES = parseTimecode('10:00:00:00', FRAME_RATE);
const DURATION_MS = 3_600_000;
const SETTLING_MS = 15_000;
const MEASUREMENT_INTERVAL_MS = 100;
const MEAN_PACKET_INTERVAL_MS = 1000 / 1.5;
const MEAN_DELAY_MS = 30;
const STALL_MS = 300;
const STALL_PROBABILITY = 0.02;

export interface SimulationResult {
  /** The 99th percentile of the absolute clock error with the minimum-delay filter. */
  filteredErrorMs: number;
  /** The same for a clock that follows each packet. */
  unfilteredErrorMs: number;
}

function getTrueFrames(timeMs: number, driftPpm: number): number {
  return START_FRAMES + (timeMs * (1 + driftPpm / 1e6)) / FRAME_MS;
}

/** Returns the decoded packets in order of arrival. Gaps are exponential, because reception is bursty. */
function generateSamples(seed: number, driftPpm: number): TimecodeSample[] {
  const getRandom = createSeededRandom(seed);
  const getExponential = (mean: number): number => -mean * Math.log(1 - getRandom());
  const samples: TimecodeSample[] = [];
  for (let sentMs = 0; sentMs < DURATION_MS; sentMs += getExponential(MEAN_PACKET_INTERVAL_MS)) {
    const bytes = encodeTentacleTimecode(getTrueFrames(sentMs, driftPpm), FRAME_RATE);
    const positionFrames = decodeTentacleServiceData(bytes, FRAME_RATE);
    if (positionFrames === null) throw new Error(`The packet at sentMs ${sentMs} did not decode`);
    const delayMs = getExponential(MEAN_DELAY_MS) + (getRandom() < STALL_PROBABILITY ? STALL_MS : 0);
    samples.push({ positionFrames, receivedMs: sentMs + delayMs });
  }
  return samples.sort((first, second) => first.receivedMs - second.receivedMs);
}

function measurePercentileErrorMs(
  samples: TimecodeSample[],
  driftPpm: number,
  getReference: (sample: TimecodeSample) => ClockReference | null,
): number {
  const errorsMs: number[] = [];
  let reference: ClockReference = { refTimecodeFrames: 0, refMonotonicMs: 0 };
  let nowMs = SETTLING_MS;
  for (const sample of samples) {
    for (; nowMs < sample.receivedMs; nowMs += MEASUREMENT_INTERVAL_MS) {
      const clockFrames = reference.refTimecodeFrames + (nowMs - reference.refMonotonicMs) / FRAME_MS;
      errorsMs.push(Math.abs(clockFrames - getTrueFrames(nowMs, driftPpm)) * FRAME_MS);
    }
    reference = getReference(sample) ?? reference;
  }
  errorsMs.sort((first, second) => first - second);
  return errorsMs[Math.floor(errorsMs.length * 0.99)] ?? NaN;
}

/** Simulates one hour of a Tentacle whose crystal is `driftPpm` faster than the phone's. */
export function simulateTentacleHour(seed: number, driftPpm: number): SimulationResult {
  const samples = generateSamples(seed, driftPpm);
  const { addSample } = createMinimumDelayFilter(FRAME_RATE);
  return {
    filteredErrorMs: measurePercentileErrorMs(samples, driftPpm, addSample),
    unfilteredErrorMs: measurePercentileErrorMs(samples, driftPpm, (sample) =>
      convertPositionToReference(sample.positionFrames, sample.receivedMs, FRAME_RATE),
    ),
  };
}
