import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { deviceType, DeviceType } from 'expo-device';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { Device } from './types';

export function createDevice(): Device {
  return {
    formFactor: deviceType === DeviceType.TABLET ? 'tablet' : 'phone',
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openSystemSettings: openSettings,
  };
}
