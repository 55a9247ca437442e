import { PermissionsAndroid, Platform } from 'react-native';
import * as blePlx from 'react-native-ble-plx';

import type { Clock } from '../clock/types';
import { createBlePlxAdapter } from './blePlxAdapter';
import { createBlePermission } from './permission';
import type { Ble } from './types';

export function createDeviceBle(clock: Clock): Ble {
  const androidApiLevel = Platform.OS === 'android' ? Platform.Version : null;
  return createBlePlxAdapter(blePlx, createBlePermission(PermissionsAndroid, androidApiLevel), clock);
}
