import { AppError } from '../../domain/errors';
import { getCameraLabels, isRecording, validateName } from '../../domain/sessions';
import type { CameraTarget, Session, SessionDraft, SessionSummary } from '../../domain/sessions/types';
import { deleteCamera } from '../../storage/cameraRepository';
import type { Sql } from '../../storage/database';
import { hasMarkers } from '../../storage/markerRepository';
import { getProject, saveProject } from '../../storage/projectRepository';
import {
  deleteSession,
  getSession,
  listSessions,
  markSessionOpened,
  saveSession,
} from '../../storage/sessionRepository';
import type { ServiceContext } from '../core/serviceContext';
import { recordMarkingContext } from '../marking/markingContext';
import { addCameras, retakeTimeOfDay } from './sessionCameras';
import { summarizeSession } from './sessionSummary';

export interface SessionService {
  /** Newest first. */
  listSessionSummaries(projectId: string): Promise<SessionSummary[]>;
  getSession(sessionId: string): Promise<Session>;
  /** Whether the frame rate and the cameras are fixed, because the session has a marker. */
  isFormatFixed(sessionId: string): Promise<boolean>;
  /** Returns the new session's id. */
  createSession(projectId: string, draft: SessionDraft): Promise<string>;
  /** A new frame rate resets the calibrations. */
  updateSession(sessionId: string, draft: SessionDraft): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  /** Makes it the `openedSession` of the session store. */
  openSession(sessionId: string): Promise<void>;
  setCameraTarget(sessionId: string, cameraTarget: CameraTarget): Promise<void>;
}

export function createSessionService(context: ServiceContext): SessionService {
  const { adapters, clock, read, commit } = context;

  function commitContextChange(work: (sql: Sql) => Promise<void>): Promise<void> {
    return commit(async (sql) => {
      await work(sql);
      await recordMarkingContext(sql, clock.getNowMs());
    });
  }

  async function updateSession(sql: Sql, session: Session, draft: SessionDraft): Promise<void> {
    const { cameraMode, frameRate } = draft;
    const labels = getCameraLabels(draft);
    const keptCameras = session.cameras.filter(
      (camera) => frameRate === session.frameRate && labels.includes(camera.label),
    );
    const removedCameras = session.cameras.filter((camera) => !keptCameras.includes(camera));
    const addedLabels = labels.filter((label) => !keptCameras.some((camera) => camera.label === label));
    const isFormatChanged = removedCameras.length > 0 || addedLabels.length > 0;
    if (isFormatChanged && (await hasMarkers(sql, session.id))) {
      throw new AppError('sessionFormatFixed', `Session "${session.id}" has markers, so its format is fixed`);
    }
    const cameraTarget = isFormatChanged ? 'both' : session.cameraTarget;
    await saveSession(sql, {
      ...session,
      name: validateName(draft.name),
      cameraMode,
      frameRate,
      cameraTarget,
    });
    for (const camera of removedCameras) await deleteCamera(sql, camera.id);
    await addCameras(context, sql, { id: session.id, frameRate, cameras: keptCameras }, addedLabels);
  }

  return {
    listSessionSummaries: (projectId) =>
      read(async (sql) => {
        const summaries: SessionSummary[] = [];
        for (const session of await listSessions(sql, projectId)) {
          summaries.push(await summarizeSession(sql, session));
        }
        return summaries;
      }),
    getSession: (sessionId) => read((sql) => getSession(sql, sessionId)),
    isFormatFixed: (sessionId) => read((sql) => hasMarkers(sql, sessionId)),

    createSession: (projectId, draft) =>
      commit(async (sql) => {
        const { cameraMode, frameRate } = draft;
        const id = adapters.device.createUuid();
        const createdAt = adapters.clock.getWallClockMs();
        await saveProject(sql, { ...(await getProject(sql, projectId)), updatedAt: createdAt });
        await saveSession(sql, {
          id,
          projectId,
          name: validateName(draft.name),
          cameraMode,
          frameRate,
          cameraTarget: 'both',
          recordingSinceMs: null,
          createdAt,
        });
        await addCameras(context, sql, { id, frameRate, cameras: [] }, getCameraLabels(draft));
        return id;
      }),

    updateSession: (sessionId, draft) =>
      commitContextChange(async (sql) => updateSession(sql, await getSession(sql, sessionId), draft)),

    deleteSession: (sessionId) => commitContextChange((sql) => deleteSession(sql, sessionId)),

    openSession: (sessionId) =>
      commitContextChange(async (sql) => {
        const session = await getSession(sql, sessionId);
        await markSessionOpened(sql, sessionId);
        if (!isRecording(session)) await retakeTimeOfDay(context, sql, session);
      }),

    setCameraTarget: (sessionId, cameraTarget) =>
      commitContextChange(async (sql) =>
        saveSession(sql, { ...(await getSession(sql, sessionId)), cameraTarget }),
      ),
  };
}
