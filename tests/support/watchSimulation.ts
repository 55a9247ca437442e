import { jest } from '@jest/globals';

import { createSeededRandom } from '../../dev/seededRandom';
import type { Marker, MarkerType } from '../../src/domain/markers/types';
import { parseTimecode } from '../../src/domain/timecode';
import { launchWatchApp } from './watchApp';

const MINUTE_MS = 60_000;
const DAY_LENGTH_MS = 14 * 60 * MINUTE_MS;
export const SIMULATED_TAP_COUNT = 1000;
/** Each outage is [start minute, length in minutes]. */
const OUTAGES = [
  [30, 2],
  [70, 20],
  [180, 240],
  [500, 60],
  [700, 5],
  [780, 45],
];
const KILL_COUNT = 20;
/** Inside the longest outage, so that one backlog spans both sync sources. */
const RECALIBRATION_MS = 300 * MINUTE_MS;
const POINT_TYPES = ['OK', 'NG', 'KEEP'] as const;

export interface TrueTap {
  type: MarkerType;
  monotonicMs: number;
  frames: number;
}

export interface SimulationResult {
  taps: TrueTap[];
  markers: Marker[];
}

/** Plays a 14 h day through the real services and SQLite. The fake watch drifts by 20 ppm. */
export async function simulateShootingDay(seed: number): Promise<SimulationResult> {
  const getRandom = createSeededRandom(seed);
  const { app, session, watch } = await launchWatchApp();
  watch.setConditions({
    baseDelayMs: 20,
    meanJitterMs: 30,
    dropProbability: 0.1,
    repeatProbability: 0.1,
    reorderProbability: 0.1,
    getRandom,
  });
  // Discards the benefit of the measurement that the launch made over an ideal link.
  watch.rebootWatch();
  const taps: TrueTap[] = [];

  async function recordTap(): Promise<void> {
    const type = POINT_TYPES[Math.floor(getRandom() * POINT_TYPES.length)];
    const frames = parseTimecode(await session.readClock(), '25');
    taps.push({ type, monotonicMs: app.services.clock.getNowMs(), frames });
    watch.tapButton(type);
  }

  /** Kills the phone up to 120 ms after a tap: before its arrival, or before its acknowledgement. */
  async function recordTapAndKill(): Promise<void> {
    await recordTap();
    await jest.advanceTimersByTimeAsync(getRandom() * 120);
    app.kill();
    await jest.advanceTimersByTimeAsync(getRandom() * 10_000);
    await app.relaunch();
  }

  // A tap falls at a random time in its slot, and at least 1 s before the next tap.
  const slotMs = DAY_LENGTH_MS / SIMULATED_TAP_COUNT;
  const steps = [
    ...Array.from({ length: SIMULATED_TAP_COUNT }, (_, index) => ({
      atMs: index * slotMs + getRandom() * (slotMs - 1000),
      run: index % (SIMULATED_TAP_COUNT / KILL_COUNT) === 0 ? recordTapAndKill : recordTap,
    })),
    ...OUTAGES.flatMap(([startMinute, lengthMinutes]) => [
      { atMs: startMinute * MINUTE_MS, run: () => watch.setStatus('unreachable') },
      { atMs: (startMinute + lengthMinutes) * MINUTE_MS, run: () => watch.setStatus('connected') },
    ]),
    { atMs: RECALIBRATION_MS, run: () => session.setClock('02:00:00:00') },
  ].sort((first, second) => first.atMs - second.atMs);

  let previousMs = 0;
  for (const step of steps) {
    await jest.advanceTimersByTimeAsync(Math.round(step.atMs - previousMs));
    await step.run();
    previousMs = step.atMs;
  }
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return { taps, markers: await app.services.markers.listMarkers(session.sessionId) };
}
