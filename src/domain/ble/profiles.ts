import { BLACKMAGIC_PROFILE } from './blackmagic';
import { TENTACLE_PROFILE } from './tentacle';
import type { AdvertisementData, BleProfile } from './types';

export const BLE_PROFILES: readonly BleProfile[] = [TENTACLE_PROFILE, BLACKMAGIC_PROFILE];

export function findProfileById(profileId: string): BleProfile | undefined {
  return BLE_PROFILES.find((profile) => profile.id === profileId);
}

/** Matches on the service only, because users set the device name. */
export function findProfileByAdvertisement(advertisement: AdvertisementData): BleProfile | undefined {
  return BLE_PROFILES.find(
    ({ serviceUuid }) =>
      serviceUuid in advertisement.serviceData || advertisement.serviceUuids.includes(serviceUuid),
  );
}
