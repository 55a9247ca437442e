import type { Session, SessionDraft } from './types';

export function getSessionDraft({ name, cameraMode, frameRate, cameras }: Session): SessionDraft {
  return { name, cameraMode, frameRate, cameraLabel: cameras[0]?.label ?? 'A' };
}

/** Returns the name of the next day: one more than the session count, or the first later one that is unused. */
export function suggestSessionName(
  existingNames: string[],
  formatDayName: (dayNumber: number) => string,
): string {
  let dayNumber = existingNames.length + 1;
  while (existingNames.includes(formatDayName(dayNumber))) dayNumber += 1;
  return formatDayName(dayNumber);
}
