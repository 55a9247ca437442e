import type { MarkerType } from '../src/domain/markers/types';
import type { SessionDraft } from '../src/domain/sessions/types';
import { parseTimecode } from '../src/domain/timecode';
import type { Services } from '../src/services';
import { getSession } from '../src/storage/sessionRepository';
import { saveMarker } from '../src/storage/markerRepository';

export interface SampleProject {
  projectId: string;
  /** Newest first: a single-camera day, then two dual-camera days. */
  sessionIds: string[];
}

const TAKE_INTERVAL_MS = 41_000;
const RANGE_LENGTH_MS = 36_000;

const TAKES: [MarkerType, string][] = [
  ['NG', 'False start'],
  ['KEEP', ''],
  ['NG', 'Aircraft'],
  ['OK', 'Clean, good focus pull'],
  ['OK', ''],
  ['RANGE', ''],
  ['NG', 'Boom in shot'],
  ['KEEP', 'Her pause before the door'],
];

const DAYS: { draft: SessionDraft; startTimecode: string; markerCount: number }[] = [
  {
    draft: { name: 'Day 1, station', cameraMode: 'dual', cameraLabel: 'A', frameRate: '23.976' },
    startTimecode: '08:05:00:00',
    markerCount: 39,
  },
  {
    draft: { name: 'Day 2, rooftop', cameraMode: 'dual', cameraLabel: 'A', frameRate: '29.97DF' },
    startTimecode: '07:40:00:00',
    markerCount: 68,
  },
  {
    draft: { name: 'Day 3, kitchen', cameraMode: 'single', cameraLabel: 'A', frameRate: '25' },
    startTimecode: '14:15:00:00',
    markerCount: 24,
  },
];

/** Adds `markerCount` markers in one transaction, the last of them a little before now. */
export function addSampleMarkers(services: Services, sessionId: string, markerCount: number): Promise<void> {
  const { adapters, clock, markerWriter, commit } = services;
  return commit(async (sql) => {
    const session = await getSession(sql, sessionId);
    for (let index = 0; index < markerCount; index += 1) {
      const [type, note] = TAKES[index % TAKES.length] ?? ['OK', ''];
      const irregularityMs = (index * 7919) % 4000;
      const monotonicMs = clock.getNowMs() - (markerCount - index) * TAKE_INTERVAL_MS + irregularityMs;
      const marker = await markerWriter.addMarker(sql, session, {
        id: adapters.device.createUuid(),
        sessionId,
        type,
        monotonicMs,
        cameraTarget: index % 5 === 2 ? 'B' : 'both',
        reactionTimeMs: 0,
        origin: index % 7 === 3 ? 'watch' : 'phone',
      });
      await markerWriter.endRange(sql, session, marker, monotonicMs + RANGE_LENGTH_MS);
      if (note !== '') await saveMarker(sql, { ...marker, note });
    }
  });
}

/** Calibrates the cameras as if it had been done at `refMonotonicMs`, with B one second ahead of A. */
async function calibrateInThePast(
  services: Services,
  sessionId: string,
  startTimecode: string,
  refMonotonicMs: number,
): Promise<void> {
  const { cameras, frameRate } = await services.sessions.getSession(sessionId);
  for (const [index, camera] of cameras.entries()) {
    await services.calibration.calibrateCamera(camera.id, 'photo', {
      refTimecodeFrames: parseTimecode(startTimecode, frameRate),
      refMonotonicMs: refMonotonicMs - index * 1000,
    });
    await services.commit((sql) =>
      sql.run('UPDATE sync_sources SET valid_from_ms = ? WHERE camera_id = ?', [refMonotonicMs, camera.id]),
    );
    const offer = await services.correction.findOffer(camera.id);
    if (offer !== null) await services.correction.declineOffer(offer);
  }
}

export async function loadSampleProject(services: Services): Promise<SampleProject> {
  const projectId = await services.projects.createProject('Pilot');
  const sessionIds: string[] = [];
  for (const { draft, startTimecode, markerCount } of DAYS) {
    const sessionId = await services.sessions.createSession(projectId, draft);
    const startMs = services.clock.getNowMs() - (markerCount + 1) * TAKE_INTERVAL_MS;
    await calibrateInThePast(services, sessionId, startTimecode, startMs);
    await addSampleMarkers(services, sessionId, markerCount);
    sessionIds.unshift(sessionId);
  }
  return { projectId, sessionIds };
}
