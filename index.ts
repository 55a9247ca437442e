import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { registerApp } from './src/AppRoot';

registerApp(createDeviceAdapters());
