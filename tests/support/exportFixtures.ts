import type { SessionLog, TakeFile, TakeFileMarker } from '../../src/domain/export';
import type { Marker, MarkerPosition } from '../../src/domain/markers/types';
import type { CameraLabel, Session } from '../../src/domain/sessions/types';
import type { SyncSource } from '../../src/domain/sync/types';
import type { FrameRate } from '../../src/domain/timecode';

export function createEntry(start: string, overrides: Partial<TakeFileMarker> = {}): TakeFileMarker {
  return { type: 'OK', camera: 'A', start, end: null, note: '', ...overrides };
}

export function createRangeEntry(start: string, end: string, note = ''): TakeFileMarker {
  return createEntry(start, { type: 'RANGE', end, note });
}

/** The session is dual when an entry is on camera B. */
export function createTakeFileFixture(markers: TakeFileMarker[], frameRate: FrameRate = '25'): TakeFile {
  const isDual = markers.some(({ camera }) => camera === 'B');
  return {
    version: 1,
    project: 'Pilot',
    session: { name: 'Day 3', frameRate, cameraMode: isDual ? 'dual' : 'single' },
    cameras: isDual ? [{ label: 'A' }, { label: 'B' }] : [{ label: 'A' }],
    markers,
  };
}

export function createSource(overrides: Partial<SyncSource> = {}): SyncSource {
  return {
    id: 'source',
    cameraId: 'A',
    calibrationId: 'calibration',
    kind: 'photo',
    isTimeOfDay: false,
    refTimecodeFrames: 0,
    refMonotonicMs: 0,
    offsetFrames: 0,
    validFromMs: 0,
    lastLockMs: 0,
    status: 'free-running',
    bleDeviceId: null,
    ...overrides,
  };
}

export function createPosition(startFrames: number, overrides: Partial<MarkerPosition> = {}): MarkerPosition {
  return {
    cameraId: overrides.cameraLabel ?? 'A',
    cameraLabel: 'A',
    syncSourceId: 'source',
    correctedSourceId: null,
    startFrames,
    endFrames: null,
    ...overrides,
  };
}

export function createMarker(overrides: Partial<Marker> = {}): Marker {
  return {
    id: 'marker',
    sessionId: 'session',
    type: 'OK',
    monotonicMs: 90_000,
    endMonotonicMs: null,
    note: '',
    origin: 'phone',
    createdAt: Date.UTC(2026, 0, 9, 5, 2, 10),
    utcOffsetMinutes: 540,
    deletedAt: null,
    positions: [createPosition(900_000)],
    ...overrides,
  };
}

/** The session is dual when a marker is on camera B. */
export function createSessionLog(
  markers: Marker[],
  sessionOverrides: Partial<Session> = {},
  sources = [createSource()],
): SessionLog {
  const isDual = markers.some(({ positions }) => positions.some(({ cameraLabel }) => cameraLabel === 'B'));
  const labels: CameraLabel[] = isDual ? ['A', 'B'] : ['A'];
  const session: Session = {
    id: 'session',
    projectId: 'project',
    projectName: 'Pilot',
    name: 'Day 1',
    cameraMode: isDual ? 'dual' : 'single',
    frameRate: '25',
    cameraTarget: 'both',
    recordingSinceMs: null,
    markerCount: markers.length,
    createdAt: 0,
    cameras: labels.map((label) => ({
      id: label,
      sessionId: 'session',
      label,
      source: createSource(),
      input: null,
    })),
    ...sessionOverrides,
  };
  return { session, markers, sourcesById: new Map(sources.map((source) => [source.id, source])) };
}
