import { createBlePlxAdapter } from './blePlxAdapter';

const REQUEST = {
  deviceId: 'camera',
  serviceUuid: 'service',
  bondingCharacteristicUuid: 'status',
  monitoredCharacteristicUuids: ['timecode'],
  timeoutMs: 5000,
};

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function getLastCallback(mockFunction) {
  return mockFunction.mock.lastCall.find((argument) => typeof argument === 'function');
}

function createAdapter({ isGranted = true } = {}) {
  const subscription = { remove: jest.fn() };
  const manager = {
    onStateChange: jest.fn(() => subscription),
    startDeviceScan: jest.fn(async () => undefined),
    stopDeviceScan: jest.fn(async () => undefined),
    connectToDevice: jest.fn(async () => ({})),
    onDeviceDisconnected: jest.fn(() => subscription),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => ({})),
    readCharacteristicForDevice: jest.fn(async () => ({})),
    monitorCharacteristicForDevice: jest.fn(() => subscription),
    cancelDeviceConnection: jest.fn(async () => ({})),
  };
  const library = {
    BleManager: jest.fn(() => manager),
    BleErrorCode: { LocationServicesDisabled: 601 },
    ScanMode: { LowLatency: 2 },
  };
  const permission = { isGranted: async () => isGranted, request: async () => undefined };
  const ble = createBlePlxAdapter(library, permission, { getContinuousMs: () => 1234 });
  return { ble, library, manager };
}

function createScanListener() {
  return { onAdvertisement: jest.fn(), onFailure: jest.fn() };
}

function createConnectionListener() {
  return { onConnect: jest.fn(), onNotification: jest.fn(), onDisconnect: jest.fn() };
}

it('constructs no manager before the first use', () => {
  expect(createAdapter().library.BleManager).not.toHaveBeenCalled();
});

describe('addRadioStateListener', () => {
  async function getReportedStates(libraryState, options) {
    const { ble, manager } = createAdapter(options);
    const states = [];
    ble.addRadioStateListener((state) => states.push(state));
    await getLastCallback(manager.onStateChange)(libraryState);
    return states;
  }

  it.each([
    ['PoweredOn', ['on']],
    ['PoweredOff', ['off']],
    ['Resetting', ['off']],
    ['Unauthorized', ['denied']],
    ['Unsupported', ['unsupported']],
    ['Unknown', []],
  ])('maps %s to %j', async (libraryState, expectedStates) => {
    expect(await getReportedStates(libraryState)).toEqual(expectedStates);
  });

  it('reports denied without the Android permission', async () => {
    expect(await getReportedStates('PoweredOn', { isGranted: false })).toEqual(['denied']);
  });
});

describe('startScan', () => {
  it('scans unfiltered, with duplicates and low latency', () => {
    const { ble, manager } = createAdapter();

    ble.startScan(createScanListener());

    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      null,
      { allowDuplicates: true, scanMode: 2 },
      expect.any(Function),
    );
  });

  it('converts a result to bytes, lowercase UUIDs and a receive time', () => {
    const { ble, manager } = createAdapter();
    const listener = createScanListener();
    ble.startScan(listener);

    getLastCallback(manager.startDeviceScan)(null, {
      id: 'device',
      name: 'Cached name',
      localName: 'A cam',
      rssi: -60,
      serviceUUIDs: ['ABCD'],
      serviceData: { FDAC: 'IgUZ' },
      manufacturerData: 'PwQ=',
    });

    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      deviceId: 'device',
      name: 'A cam',
      rssi: -60,
      serviceUuids: ['abcd'],
      serviceData: { fdac: Uint8Array.of(0x22, 0x05, 0x19) },
      manufacturerData: Uint8Array.of(0x3f, 0x04),
      receivedContinuousMs: 1234,
    });
  });

  it('converts a result without a payload', () => {
    const { ble, manager } = createAdapter();
    const listener = createScanListener();
    ble.startScan(listener);

    getLastCallback(manager.startDeviceScan)(null, {
      id: 'device',
      name: null,
      localName: null,
      serviceUUIDs: null,
      serviceData: null,
      manufacturerData: null,
    });

    expect(listener.onAdvertisement).toHaveBeenCalledWith(
      expect.objectContaining({ name: null, serviceUuids: [], serviceData: {}, manufacturerData: null }),
    );
  });

  it.each([
    [601, 'locationOff'],
    [600, 'failed'],
  ])('maps error code %d to %s', (errorCode, expectedFailure) => {
    const { ble, manager } = createAdapter();
    const listener = createScanListener();
    ble.startScan(listener);

    getLastCallback(manager.startDeviceScan)({ errorCode }, null);

    expect(listener.onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  it('stops the scan', () => {
    const { ble, manager } = createAdapter();

    ble.startScan(createScanListener())();

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('openConnection', () => {
  async function openConnection(configureManager = () => undefined) {
    const { ble, manager } = createAdapter();
    configureManager(manager);
    const listener = createConnectionListener();
    const closeConnection = ble.openConnection(REQUEST, listener);
    await flushPromises();
    return { manager, listener, closeConnection };
  }

  it('connects by id, with a timeout', async () => {
    const { manager } = await openConnection();

    expect(manager.connectToDevice).toHaveBeenCalledWith('camera', { timeout: 5000 });
  });

  it('reads the bonding characteristic', async () => {
    const { manager } = await openConnection();

    expect(manager.readCharacteristicForDevice).toHaveBeenCalledWith('camera', 'service', 'status');
  });

  it('stays connected when the bonding read fails', async () => {
    const { listener } = await openConnection((manager) =>
      manager.readCharacteristicForDevice.mockRejectedValue(new Error()),
    );

    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  it('delivers a notification as bytes and a receive time', async () => {
    const { manager, listener } = await openConnection();

    getLastCallback(manager.monitorCharacteristicForDevice)(null, { value: '/wg=' });

    expect(listener.onNotification).toHaveBeenCalledWith(Uint8Array.of(0xff, 0x08), 1234);
  });

  it('reports a failed attempt as a disconnect', async () => {
    const { listener } = await openConnection((manager) =>
      manager.connectToDevice.mockRejectedValue(new Error()),
    );

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports one disconnect when the link and its monitor both fail', async () => {
    const { manager, listener } = await openConnection();

    getLastCallback(manager.monitorCharacteristicForDevice)(new Error(), null);
    getLastCallback(manager.onDeviceDisconnected)();

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('cancels an attempt without calling the listener', async () => {
    const { ble, manager } = createAdapter();
    const listener = createConnectionListener();

    ble.openConnection(REQUEST, listener)();
    await flushPromises();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('camera');
    expect([listener.onConnect.mock.calls, listener.onDisconnect.mock.calls]).toEqual([[], []]);
  });
});
