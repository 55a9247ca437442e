import { AppError } from '../errors';
import type { Camera, CameraLabel, CameraTarget, Session, SessionDraft } from './types';

export const MAX_NAME_LENGTH = 80;

/** Returns `nameText` on one line, trimmed and with single spaces. Throws when it is empty or too long. */
export function validateName(nameText: string): string {
  const name = nameText.replace(/[ \p{Cc}]+/gu, ' ').trim();
  const value = [...name].length;
  if (value === 0) throw new AppError('nameEmpty', 'nameText is empty');
  if (value > MAX_NAME_LENGTH) {
    throw new AppError('nameTooLong', `nameText has ${value} characters; the limit is ${MAX_NAME_LENGTH}`, {
      value,
      limit: MAX_NAME_LENGTH,
    });
  }
  return name;
}

export function getCameraLabels(draft: SessionDraft): CameraLabel[] {
  return draft.cameraMode === 'dual' ? ['A', 'B'] : [draft.cameraLabel];
}

/** A single-camera session always targets its camera. */
export function getTargetCameras(session: Session, cameraTarget: CameraTarget): Camera[] {
  if (session.cameraMode === 'single' || cameraTarget === 'both') return session.cameras;
  return session.cameras.filter((camera) => camera.label === cameraTarget);
}

export function isRecording(session: Session): boolean {
  return session.recordingSinceMs !== null;
}

/** The active session is the one that is recording, else the one opened last, which comes first in `sessions`. */
export function findActiveSession<Candidate extends Session>(sessions: Candidate[]): Candidate | null {
  return sessions.find(isRecording) ?? sessions[0] ?? null;
}
