import type { ViewfinderHandle } from '../../adapters/camera/types';
import { getExposureDelayMs } from '../../domain/photo';
import type { TimedPhoto } from '../../stores/photoStore';
import { awaitOrNull } from '../core/awaitOrNull';
import type { ServiceContext } from '../core/serviceContext';

export const CAPTURE_TIMEOUT_MS = 8000;

/** Takes a photo and times its exposure. Returns null when the camera fails or does not answer. */
export async function captureTimedPhoto(
  { adapters, clock }: ServiceContext,
  viewfinder: ViewfinderHandle,
): Promise<TimedPhoto | null> {
  const startWallClockMs = adapters.clock.getWallClockMs();
  const startMs = clock.getNowMs();
  const capture = viewfinder.takePhoto();
  const photo = await awaitOrNull(capture, CAPTURE_TIMEOUT_MS);
  if (photo === null) {
    // A photo can still arrive after the timeout. The caller reports the failure itself.
    capture.then(({ uri }) => adapters.camera.deletePhoto(uri)).catch(() => {});
    return null;
  }
  const call = {
    startWallClockMs,
    utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(startWallClockMs),
    durationMs: clock.getNowMs() - startMs,
  };
  return { uri: photo.uri, shutterMs: startMs + getExposureDelayMs(call, photo.exif) };
}
