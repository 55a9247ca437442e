import type { MarkerType } from '../../src/domain/markers/types';
import { FRAME_RATES, type FrameRate } from '../../src/domain/timecode';
import type { WatchEvent } from '../../src/domain/watch/protocol';
import { createTestSession, launchTestApp, type TestApp } from '../support/testApp';
import { createModelCamera } from './cameraModel';
import { createTimeOfDayClock, type ModelClock, type SignalKind } from './clockModel';
import type { ModelMarker, ModelSession, ModelTap } from './logModel';
import { createRandom, type Random } from './random';

/** The real app, and what the model expects of it. */
export interface Shoot {
  app: TestApp;
  random: Random;
  /** What has happened so far, for the failure message. */
  history: string[];
  /** Failures that were noticed in a callback. The invariants report them. */
  problems: string[];
  frameRate: FrameRate;
  sessions: ModelSession[];
  openedSession: ModelSession;
  recordingSession: ModelSession | null;
  reactionTimeMs: number;
  signals: Record<SignalKind, { clock: ModelClock | null; isPresent: boolean }>;
  /** By tap id. */
  failedTaps: Map<string, { tap: ModelTap; type: MarkerType }>;
  /** The taps in the watch's outbox, by event id. */
  watchTaps: Map<string, ModelTap>;
  acknowledgedEvents: WatchEvent[];
  /** Starts the undo of the last correction, while the screen would offer it. */
  undoCorrection: (() => void) | null;
  isDiskFull: boolean;
  isKilled: boolean;
  isPro: boolean;
  freeExportsUsed: number;
}

export interface Step {
  /** The relative frequency. */
  weight: number;
  /** Whether a statement may fail, or the app be killed, while the step runs. */
  allowsFault: boolean;
  /** Must not await the app: after a kill, its promises never settle. */
  run(shoot: Shoot): void | Promise<void>;
}

export function getNowMs({ app }: Pick<Shoot, 'app'>): number {
  return app.adapters.clock.getTrueTimeMs();
}

export function getActiveSession(shoot: Shoot): ModelSession {
  return shoot.recordingSession ?? shoot.openedSession;
}

export function listMarkers(shoot: Shoot): ModelMarker[] {
  return shoot.sessions.flatMap((session) => session.markers);
}

export function findMarker(shoot: Shoot, markerId: string): ModelMarker | undefined {
  return listMarkers(shoot).find((marker) => marker.id === markerId);
}

export function createTap(shoot: Shoot, session: ModelSession, timeMs: number, uncertaintyMs = 0): ModelTap {
  const cameras = session.cameras.filter(({ label }) => [label, 'both'].includes(session.cameraTarget));
  return { session, cameras, timeMs, reactionTimeMs: shoot.reactionTimeMs, uncertaintyMs };
}

export function readTimeOfDay(shoot: Pick<Shoot, 'app' | 'frameRate'>): ModelClock {
  const { clock } = shoot.app.adapters;
  const localTimeMs = clock.getWallClockMs() + clock.getUtcOffsetMinutes(clock.getWallClockMs()) * 60_000;
  return createTimeOfDayClock(localTimeMs, getNowMs(shoot), shoot.frameRate);
}

/** Returns a second of the day whose label exists at every rate. One in three is just before midnight. */
export function pickSecondOfDay({ random }: Shoot): number {
  const minuteOfDay = random.pickBoolean(1 / 3) ? 1439 : random.pickInteger(0, 1439);
  return minuteOfDay * 60 + random.pickInteger(1, 59);
}

/** Launches the app with a single-camera and a dual session, at one of the frame rates. */
export async function createShoot(seed: number): Promise<Shoot> {
  const app = await launchTestApp();
  const random = createRandom(seed);
  const frameRate = FRAME_RATES[seed % FRAME_RATES.length];
  const isPro = random.pickBoolean(0.2);
  if (isPro) await app.services.pro.purchasePro();
  app.adapters.clock.setHasBootId(random.pickBoolean(0.7));
  // Half of the days start in the last two minutes before midnight.
  if (random.pickBoolean(0.5))
    app.adapters.clock.sleepDevice(15 * 3_600_000 - random.pickInteger(1, 120_000));

  const sessions: ModelSession[] = [];
  for (const cameraMode of ['single', 'dual'] as const) {
    const { sessionId, cameraIds } = await createTestSession(app, { cameraMode, frameRate });
    const clock = readTimeOfDay({ app, frameRate });
    sessions.push({
      id: sessionId,
      name: cameraMode,
      cameras: Object.entries(cameraIds).map(([label, id]) => createModelCamera(id, label, clock)),
      cameraTarget: 'both',
      recordingStopsMs: [],
      markers: [],
    });
  }

  return {
    app,
    random,
    history: [`${frameRate} fps, ${isPro ? 'Pro' : 'free'}`],
    problems: [],
    frameRate,
    sessions,
    openedSession: sessions[1],
    recordingSession: null,
    reactionTimeMs: 0,
    signals: { ltc: { clock: null, isPresent: true }, ble: { clock: null, isPresent: true } },
    failedTaps: new Map(),
    watchTaps: new Map(),
    acknowledgedEvents: [],
    undoCorrection: null,
    isDiskFull: false,
    isKilled: false,
    isPro,
    freeExportsUsed: 0,
  };
}
