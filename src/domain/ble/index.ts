export { createClipCounterDetector } from './clipCounter';
export { formatDeviceRate, isRateMismatch } from './deviceRate';
export { createMinimumDelayFilter } from './minimumDelayFilter';
export { BLE_PROFILES, findProfileByAdvertisement, findProfileById } from './profiles';
export { decodeTentacleServiceData } from './tentacle';
export type {
  AdvertisedProfile,
  AdvertisementData,
  Battery,
  BleProfile,
  ConnectedProfile,
  DeviceRate,
  DeviceReading,
  TimecodeSample,
} from './types';
