import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';

export type LiveActivityService = BackgroundService;

export function createLiveActivityService(_core: CoreServices): LiveActivityService {
  return { start() {}, stop() {} };
}
