import { createDeviceBilling } from './billing';
import { createDeviceBle } from './ble';
import { createDeviceCamera, DeviceViewfinder } from './camera';
import { createDeviceClock } from './clock';
import { createDeviceDatabase } from './database';
import { createDevice } from './device';
import { createDeviceExportFiles } from './exportFiles';
import { createDeviceHaptics } from './haptics';
import { createDeviceKeepAwake } from './keepAwake';
import { createDeviceLifecycle } from './lifecycle';
import { createDeviceLiveActivity } from './liveActivity';
import { createDeviceLtcInput } from './ltcInput';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceTextRecognition } from './textRecognition';
import type { Adapters } from './types';
import { createDeviceWatchLink } from './watch';

export function createDeviceAdapters(): Adapters {
  const clock = createDeviceClock();
  return {
    billing: createDeviceBilling(),
    ble: createDeviceBle(clock),
    camera: createDeviceCamera(),
    clock,
    database: createDeviceDatabase(),
    device: createDevice(),
    exportFiles: createDeviceExportFiles(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    lifecycle: createDeviceLifecycle(),
    liveActivity: createDeviceLiveActivity(),
    ltcInput: createDeviceLtcInput(),
    shareSheet: createDeviceShareSheet(),
    textRecognition: createDeviceTextRecognition(),
    Viewfinder: DeviceViewfinder,
    watch: createDeviceWatchLink(),
  };
}
