import { jest } from '@jest/globals';

import type { CameraLabel, SessionDraft } from '../../src/domain/sessions/types';
import { createTestSession, launchTestApp } from './testApp';

/** Three frames at the slowest rate, the buffer that delivers them, and a margin. */
export const LOCK_DURATION_MS = 200;

/** An app with an open session. The fake generator reads 14:32:08:00 at 25 fps; nothing listens yet. */
export async function createLtcSession(draft: Partial<SessionDraft> = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  return {
    ...session,
    app,
    ltcInput: app.adapters.ltcInput,
    async lockCameras(labels: CameraLabel[] = ['A']) {
      await app.services.ltc.assignInput(labels.map((label) => session.cameraIds[label]));
      await jest.advanceTimersByTimeAsync(LOCK_DURATION_MS);
    },
    async getSource(label: CameraLabel = 'A') {
      const { cameras } = await app.services.sessions.getSession(session.sessionId);
      return cameras.find((camera) => camera.label === label)?.source;
    },
  };
}

/** As `createLtcSession`, with camera A locked. Its clock reads 14:32:08:05 at 25 fps. */
export async function createLockedSession(draft: Partial<SessionDraft> = {}) {
  const session = await createLtcSession(draft);
  await session.lockCameras();
  return session;
}
