import type { Advertisement } from '../../adapters/ble/types';
import type { Clock } from '../../adapters/clock/types';
import { findProfileByAdvertisement } from '../../domain/ble';
import { INITIAL_DISCOVERY_STATE, type DiscoveryState, type NearbyDevice } from '../../stores/bleStore';

/** A busy set sends hundreds of advertisements a second, so the list is published on a timer. */
const PUBLISH_INTERVAL_MS = 500;
/** Long enough to hear every Tentacle in a room. */
const SEARCH_TIMEOUT_MS = 10_000;
const OUT_OF_RANGE_TIMEOUT_MS = 15_000;
const MAX_UNSUPPORTED_DEVICE_COUNT = 12;

export interface Discovery {
  /** Each start begins with an empty list. */
  setRunning(isRunning: boolean): void;
  handleAdvertisement(advertisement: Advertisement): void;
}

type Sighting = Omit<NearbyDevice, 'isInRange'> & { lastSeenMs: number };

/** Builds the scan list. */
export function createDiscovery(clock: Clock, onChange: (state: DiscoveryState) => void): Discovery {
  /** A Map iterates in insertion order, which is the order found. */
  const sightings = new Map<string, Sighting>();
  let publishTimer: ReturnType<typeof setInterval> | null = null;

  function publishDevices(startMs: number): void {
    const nowMs = clock.getContinuousMs();
    const devices = [...sightings.values()].map(({ lastSeenMs, ...device }) => ({
      ...device,
      isInRange: nowMs - lastSeenMs < OUT_OF_RANGE_TIMEOUT_MS,
    }));
    const supportedDevices = devices.filter(({ profileId }) => profileId !== null);
    const unsupportedDevices = devices.filter(({ profileId }) => profileId === null);
    onChange({
      nearbyDevices: [...supportedDevices, ...unsupportedDevices.slice(0, MAX_UNSUPPORTED_DEVICE_COUNT)],
      hasSearchTimedOut: nowMs - startMs >= SEARCH_TIMEOUT_MS,
    });
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    if (publishTimer === null) return;
    const { deviceId, rssi, receivedContinuousMs } = advertisement;
    // The name and the service can arrive in separate packets.
    const previous = sightings.get(deviceId);
    const name = advertisement.name ?? previous?.name ?? null;
    const profileId = previous?.profileId ?? findProfileByAdvertisement(advertisement)?.id ?? null;
    if (name === null && profileId === null) return;
    // A device that turns out to be supported goes below the supported ones that are already listed.
    if (profileId !== previous?.profileId) sightings.delete(deviceId);
    sightings.set(deviceId, { deviceId, name, profileId, rssi, lastSeenMs: receivedContinuousMs });
  }

  function setRunning(isRunning: boolean): void {
    if (isRunning && publishTimer === null) {
      const startMs = clock.getContinuousMs();
      publishTimer = setInterval(() => publishDevices(startMs), PUBLISH_INTERVAL_MS);
    } else if (!isRunning && publishTimer !== null) {
      clearInterval(publishTimer);
      publishTimer = null;
      sightings.clear();
      onChange(INITIAL_DISCOVERY_STATE);
    }
  }

  return { setRunning, handleAdvertisement };
}
