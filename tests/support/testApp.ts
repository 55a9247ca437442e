import { afterEach, jest } from '@jest/globals';

import type { DeviceFacts } from '../../dev/device.fake';
import type { FakeAdapters } from '../../dev/fakeAdapters';
import type { MarkerType } from '../../src/domain/markers/types';
import type { CameraLabel, SessionDraft } from '../../src/domain/sessions/types';
import { formatTimecode, parseTimecode } from '../../src/domain/timecode';
import { launchServices, type Services } from '../../src/services';
import { createMemoryDatabase, type MemoryDatabase } from './memoryDatabase';
import { createTestAdapters } from './testAdapters';

/** The uncalibrated clock of a new test app reads 09:00:00:00. */
export const TEST_START_TIME = new Date('2027-01-11T09:00:00Z');

export interface TestApp {
  adapters: FakeAdapters;
  database: MemoryDatabase;
  /** Replaced by each relaunch. */
  services: Services;
  /** Ends the process at once: work in progress never finishes. */
  kill(): void;
  /** Kills the app and launches it on the same database and hardware. */
  relaunch(): Promise<void>;
}

interface TestAppOptions {
  deviceFacts?: Partial<DeviceFacts>;
  initialSql?: string;
}

const runningApps: TestApp[] = [];

afterEach(() => {
  for (const app of runningApps.splice(0)) {
    app.kill();
    app.database.close();
  }
});

/** Launches the real services on SQLite and the fakes, under Jest's fake timers. */
export async function launchTestApp({ deviceFacts, initialSql }: TestAppOptions = {}): Promise<TestApp> {
  const database = await createMemoryDatabase(initialSql);
  jest.useFakeTimers({ now: TEST_START_TIME });
  const adapters = createTestAdapters(database, deviceFacts);
  const app: TestApp = {
    adapters,
    database,
    services: await launchServices(adapters),
    kill() {
      adapters.database.abandonConnection();
      app.services.stop();
    },
    async relaunch() {
      app.kill();
      app.services = await launchServices(adapters);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  runningApps.push(app);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

/** A session of a test app, with shorthands that keep working after a relaunch. */
export interface TestSession {
  projectId: string;
  sessionId: string;
  cameraIds: Record<CameraLabel, string>;
  /** Sets a camera's clock, as typing its timecode does. */
  setClock(timecodeText: string, label?: CameraLabel): Promise<void>;
  readClock(label?: CameraLabel): Promise<string>;
  tapButton(type: MarkerType): ReturnType<Services['marking']['markTap']>;
  /** Returns lines such as 'OK A 10:00:00:00' and 'RANGE B 10:00:00:00 10:00:10:00', deleted markers aside. */
  describeMarkers(): Promise<string[]>;
}

/** Creates and opens "Day 1" of the project "Pilot": one camera at 25 fps, unless `draft` says otherwise. */
export async function createTestSession(
  app: TestApp,
  draft: Partial<SessionDraft> = {},
): Promise<TestSession> {
  const projectId = await app.services.projects.createProject('Pilot');
  const sessionId = await app.services.sessions.createSession(projectId, {
    name: 'Day 1',
    cameraMode: 'single',
    cameraLabel: 'A',
    frameRate: '25',
    ...draft,
  });
  await app.services.sessions.openSession(sessionId);
  const { cameras, frameRate } = await app.services.sessions.getSession(sessionId);
  const cameraIds = Object.fromEntries(
    cameras.map(({ label, id }) => [label, id]),
  ) as TestSession['cameraIds'];

  return {
    projectId,
    sessionId,
    cameraIds,
    setClock: (timecodeText, label = 'A') =>
      app.services.calibration.calibrateCamera(cameraIds[label], 'offset', {
        refTimecodeFrames: parseTimecode(timecodeText, frameRate),
        refMonotonicMs: app.services.clock.getNowMs(),
      }),
    async readClock(label = 'A') {
      const { sessions, cameraClocks, clock } = app.services;
      const camera = (await sessions.getSession(sessionId)).cameras.find(({ id }) => id === cameraIds[label]);
      if (camera === undefined) throw new Error(`The session has no camera ${label}`);
      return formatTimecode(cameraClocks.getFrames(camera.source, frameRate, clock.getNowMs()), frameRate);
    },
    async tapButton(type) {
      const { sessions, marking, clock } = app.services;
      return marking.markTap(await sessions.getSession(sessionId), type, clock.getNowMs());
    },
    async describeMarkers() {
      const markers = await app.services.markers.listMarkers(sessionId);
      return markers
        .filter((marker) => marker.deletedAt === null)
        .flatMap(({ type, positions }) =>
          positions.map(({ cameraLabel, startFrames, endFrames }) => {
            const frameCounts = endFrames === null ? [startFrames] : [startFrames, endFrames];
            return [
              type,
              cameraLabel,
              ...frameCounts.map((frames) => formatTimecode(frames, frameRate)),
            ].join(' ');
          }),
        );
    },
  };
}
