import { BLACKMAGIC_PROFILE } from '../../domain/ble/blackmagic';
import { createDiscovery } from './discovery';

const SUPPORTED = { serviceUuids: [BLACKMAGIC_PROFILE.serviceUuid] };

function startDiscovery() {
  jest.useFakeTimers({ now: 0 });
  let state;
  const discovery = createDiscovery({ getContinuousMs: () => Date.now() }, (newState) => (state = newState));
  discovery.setRunning(true);

  function receiveAdvertisement(deviceId, fields = {}) {
    const defaults = { name: deviceId, rssi: -70, serviceUuids: [], serviceData: {}, manufacturerData: null };
    discovery.handleAdvertisement({ ...defaults, deviceId, receivedContinuousMs: Date.now(), ...fields });
    jest.advanceTimersByTime(500);
  }

  return {
    receiveAdvertisement,
    getDevices: () => state.nearbyDevices,
    getDeviceIds: () => state.nearbyDevices.map(({ deviceId }) => deviceId),
  };
}

it('keeps the order found when signals change', () => {
  const { receiveAdvertisement, getDeviceIds } = startDiscovery();
  receiveAdvertisement('weak', { ...SUPPORTED, rssi: -90 });
  receiveAdvertisement('strong', { ...SUPPORTED, rssi: -40 });

  receiveAdvertisement('weak', { ...SUPPORTED, rssi: -95 });

  expect(getDeviceIds()).toEqual(['weak', 'strong']);
});

it('lists supported devices above unsupported ones', () => {
  const { receiveAdvertisement, getDeviceIds } = startDiscovery();

  receiveAdvertisement('headphones');
  receiveAdvertisement('camera', SUPPORTED);

  expect(getDeviceIds()).toEqual(['camera', 'headphones']);
});

it('adds a device whose service arrives late below the supported ones', () => {
  const { receiveAdvertisement, getDeviceIds } = startDiscovery();
  receiveAdvertisement('late');
  receiveAdvertisement('camera', SUPPORTED);

  receiveAdvertisement('late', SUPPORTED);

  expect(getDeviceIds()).toEqual(['camera', 'late']);
});

it('combines a name and a service from separate packets', () => {
  const { receiveAdvertisement, getDevices } = startDiscovery();

  receiveAdvertisement('camera', { ...SUPPORTED, name: null });
  receiveAdvertisement('camera', { name: 'B cam' });

  expect(getDevices()).toMatchObject([{ name: 'B cam', profileId: 'blackmagic' }]);
});

it('omits an unsupported device without a name', () => {
  const { receiveAdvertisement, getDevices } = startDiscovery();

  receiveAdvertisement('beacon', { name: null });

  expect(getDevices()).toEqual([]);
});

it('lists at most 12 unsupported devices', () => {
  const { receiveAdvertisement, getDevices } = startDiscovery();

  for (let index = 0; index < 20; index += 1) receiveAdvertisement(`phone-${index}`);

  expect(getDevices()).toHaveLength(12);
});

it('keeps the row of a device that goes out of range', () => {
  const { receiveAdvertisement, getDevices } = startDiscovery();
  receiveAdvertisement('camera', SUPPORTED);

  jest.advanceTimersByTime(15_000);

  expect(getDevices()).toMatchObject([{ deviceId: 'camera', isInRange: false }]);
});
