import type { DatabaseFile } from '../src/adapters/database/types';
import type { ServiceAdapters } from '../src/adapters/types';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeBle, type FakeBle } from './ble.fake';
import { createFakeCamera, type FakeCamera } from './camera.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeDatabase, type FakeDatabase } from './database.fake';
import {
  createFakeDevice,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  type DeviceFacts,
  type FakeDevice,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeLifecycle,
} from './device.fake';
import { createFakeLiveActivity, type FakeLiveActivity } from './liveActivity.fake';
import { createFakeLtcInput, type FakeLtcInput } from './ltc.fake';
import { createFakeTextRecognition, type FakeTextRecognition } from './ocr.fake';
import {
  createFakeExportFiles,
  createFakeShareSheet,
  type FakeExportFiles,
  type FakeShareSheet,
  type SharedFile,
} from './shareSheet.fake';
import { createFakeWatch, type FakeWatch } from './watch.fake';

export interface FakeAdapters extends ServiceAdapters {
  billing: FakeBilling;
  ble: FakeBle;
  camera: FakeCamera;
  clock: FakeClock;
  database: FakeDatabase;
  device: FakeDevice;
  exportFiles: FakeExportFiles;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  liveActivity: FakeLiveActivity;
  ltcInput: FakeLtcInput;
  shareSheet: FakeShareSheet;
  textRecognition: FakeTextRecognition;
  watch: FakeWatch;
}

interface FakeAdapterOptions {
  databaseFile: DatabaseFile;
  deviceFacts: DeviceFacts;
  onShared?: (file: SharedFile) => void;
}

export function createFakeAdapters({
  databaseFile,
  deviceFacts,
  onShared,
}: FakeAdapterOptions): FakeAdapters {
  const clock = createFakeClock();
  const camera = createFakeCamera(clock);
  const exportFiles = createFakeExportFiles();
  return {
    billing: createFakeBilling(clock),
    ble: createFakeBle(clock),
    camera,
    clock,
    database: createFakeDatabase(databaseFile),
    device: createFakeDevice(deviceFacts),
    exportFiles,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    liveActivity: createFakeLiveActivity(),
    ltcInput: createFakeLtcInput(clock),
    shareSheet: createFakeShareSheet(exportFiles, onShared),
    textRecognition: createFakeTextRecognition(camera),
    watch: createFakeWatch(clock),
  };
}
