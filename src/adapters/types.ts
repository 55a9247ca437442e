import type { Billing } from './billing/types';
import type { Ble } from './ble/types';
import type { PhotoCamera, ViewfinderComponent } from './camera/types';
import type { Clock } from './clock/types';
import type { DatabaseFile } from './database/types';
import type { Device } from './device/types';
import type { ExportFiles } from './exportFiles/types';
import type { Haptics } from './haptics/types';
import type { KeepAwake } from './keepAwake/types';
import type { Lifecycle } from './lifecycle/types';
import type { LiveActivity } from './liveActivity/types';
import type { LtcInput } from './ltcInput/types';
import type { ShareSheet } from './shareSheet/types';
import type { TextRecognition } from './textRecognition/types';
import type { WatchLink } from './watch/types';

/** The device capabilities that services use. None of these interfaces involves React. */
export interface ServiceAdapters {
  billing: Billing;
  ble: Ble;
  camera: PhotoCamera;
  clock: Clock;
  database: DatabaseFile;
  device: Device;
  exportFiles: ExportFiles;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  liveActivity: LiveActivity;
  ltcInput: LtcInput;
  shareSheet: ShareSheet;
  textRecognition: TextRecognition;
  watch: WatchLink;
}

/** Everything that an entry point hands to the app. */
export interface Adapters extends ServiceAdapters {
  Viewfinder: ViewfinderComponent;
}
