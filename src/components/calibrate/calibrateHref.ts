import type { Camera } from '../../domain/sessions/types';

/** Calibrate opens on the method in use. An uncalibrated camera starts on Offset, which needs no permission. */
export function getCalibrateHref(sessionId: string, { label, input, source }: Camera): string {
  const tabName = input?.kind ?? (source.kind === 'none' ? 'offset' : source.kind);
  return `/sessions/${sessionId}/calibrate/${label}/${tabName}`;
}
