import type { ServiceAdapters } from '../adapters/types';
import { createBleService, type BleService } from './ble';
import { createDeviceStateService } from './core/deviceState';
import { createServiceContext } from './core/serviceContext';
import { createCoreServices, type CoreServices } from './coreServices';
import { createExportService, type ExportService } from './export';
import { createLiveActivityService } from './liveActivity';
import { createLtcService, type LtcService } from './ltc';
import { createPhotoService, type PhotoService } from './photo';
import { createProService, type ProService } from './pro';
import { createWatchService, type WatchService } from './watch';

export interface Services extends CoreServices {
  ble: BleService;
  exporting: ExportService;
  ltc: LtcService;
  photo: PhotoService;
  pro: ProService;
  watch: WatchService;
  /** Ends every listener and timer. */
  stop(): void;
}

/** Opens the database and starts the services. It waits for nothing but the database. */
export async function launchServices(adapters: ServiceAdapters): Promise<Services> {
  const core = createCoreServices(await createServiceContext(adapters));
  const features = {
    ble: createBleService(core),
    exporting: createExportService(core),
    ltc: createLtcService(core),
    photo: createPhotoService(core),
    pro: createProService(core),
    watch: createWatchService(core),
  };
  const backgroundServices = [
    createDeviceStateService(core),
    core.marking,
    core.liveSync,
    ...Object.values(features),
    createLiveActivityService(core),
  ];
  for (const service of backgroundServices) service.start();

  return {
    ...core,
    ...features,
    stop() {
      for (const service of backgroundServices) service.stop();
    },
  };
}
