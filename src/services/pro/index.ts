import type { BackgroundService } from '../core/serviceContext';
import type { CoreServices } from '../coreServices';

export type ProService = BackgroundService;

export function createProService(_core: CoreServices): ProService {
  return { start() {}, stop() {} };
}
