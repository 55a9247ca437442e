import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { createSqliteFile } from '../src/adapters/database/sqliteFile';
import { createDevice } from '../src/adapters/device';
import { registerApp } from '../src/AppRoot';
import { downloadFile } from './downloadFile';
import { createFakeAdapters } from './fakeAdapters';
import { createDevFrame } from './panel/DevFrame';
import { createFakeViewfinder } from './viewfinder.fake';

const fakes = createFakeAdapters({
  databaseFile: createSqliteFile(),
  deviceFacts: createDevice(),
  onShared: Platform.select({ web: downloadFile }),
});

registerApp({ ...fakes, Viewfinder: createFakeViewfinder(fakes.camera) }, createDevFrame(fakes));
