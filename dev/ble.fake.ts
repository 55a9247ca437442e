import type {
  Ble,
  ConnectionListener,
  ConnectionRequest,
  RadioState,
  ScanFailure,
  ScanListener,
} from '../src/adapters/ble/types';
import type { Clock } from '../src/adapters/clock/types';
import {
  createAdvertisementData,
  createControlNotifications,
  createFakeDevices,
  createTimecodeNotification,
  getPositionFrames,
  type FakeDevice,
  type FakeDeviceId,
  type FakeDeviceSettings,
} from './ble/devices';
import { createSeededRandom } from './seededRandom';

const ADVERTISING_INTERVAL_MS = 650;
const NOTIFICATION_INTERVAL_MS = 83;
const CONNECT_DURATION_MS = 400;
const MAX_JITTER_MS = 30;

export interface FakeBle extends Ble {
  setRadioState(state: RadioState): void;
  /** Ends the running scan and every new one with `failure`, until it is null. */
  setScanFailure(failure: ScanFailure | null): void;
  updateDevice(deviceId: FakeDeviceId, settings: Partial<FakeDeviceSettings>): void;
  setAllPoweredOn(isPoweredOn: boolean): void;
  /** Makes the device count from `timecode`, as a jam sync does. */
  setTimecode(deviceId: FakeDeviceId, timecode: string): void;
  getDevice(deviceId: FakeDeviceId): Readonly<FakeDevice>;
  /** The device's true timecode, in fractional frames at its own rate. */
  getPositionFrames(deviceId: FakeDeviceId): number;
  /** Whether a call was made that shows the permission prompt on a phone. */
  hasPrompted(): boolean;
  isScanning(): boolean;
  /** The continuous time of each `startScan` call. */
  getScanStartTimes(): number[];
  /** The continuous time of each `openConnection` call. */
  getConnectionAttemptTimes(): number[];
  getConnectedDeviceIds(): string[];
}

/** Two Tentacles, a Blackmagic camera and a pair of headphones, all at 25 fps and in range. */
export function createFakeBle(clock: Clock): FakeBle {
  const getRandom = createSeededRandom(0xb1e);
  const devices = createFakeDevices(clock.getContinuousMs());
  const stateListeners = new Set<(state: RadioState) => void>();
  const connectedDeviceIds = new Set<string>();
  const scanStartTimes: number[] = [];
  const connectionAttemptTimes: number[] = [];
  let radioState: RadioState = 'on';
  let scanFailure: ScanFailure | null = null;
  let hasPrompted = false;
  let isScanning = false;

  function isReachable(device: FakeDevice): boolean {
    return radioState === 'on' && device.isPoweredOn;
  }

  function scheduleDelivery(device: FakeDevice, deliverPacket: () => void): void {
    setTimeout(deliverPacket, device.extraDelayMs + getRandom() ** 2 * MAX_JITTER_MS);
  }

  function startScan(listener: ScanListener): () => void {
    if (isScanning) throw new Error('startScan was called before the running scan was stopped');
    isScanning = true;
    scanStartTimes.push(clock.getContinuousMs());
    let isStopped = false;

    function sendAdvertisement(device: FakeDevice): void {
      const data = createAdvertisementData(device, clock.getContinuousMs());
      const { id: deviceId, name, rssi } = device;
      const deliverCopy = (): void => {
        if (isStopped) return;
        listener.onAdvertisement({
          ...data,
          deviceId,
          name,
          rssi,
          receivedContinuousMs: clock.getContinuousMs(),
        });
      };
      // A phone usually receives a packet on two of the three advertising channels.
      scheduleDelivery(device, deliverCopy);
      scheduleDelivery(device, deliverCopy);
    }

    const interval = setInterval(() => {
      if (scanFailure !== null) {
        clearInterval(interval);
        listener.onFailure(scanFailure);
        return;
      }
      Object.values(devices)
        .filter((device) => isReachable(device) && !connectedDeviceIds.has(device.id))
        .forEach(sendAdvertisement);
    }, ADVERTISING_INTERVAL_MS);

    return () => {
      isStopped = true;
      isScanning = false;
      clearInterval(interval);
    };
  }

  function openConnection(request: ConnectionRequest, listener: ConnectionListener): () => void {
    const device = devices[request.deviceId as FakeDeviceId];
    if (device.kind !== 'blackmagic') throw new Error(`deviceId ${device.id} must not be connected to`);
    const openedMs = clock.getContinuousMs();
    connectionAttemptTimes.push(openedMs);
    let isClosed = false;
    let reportedSettings = '';

    function closeConnection(): void {
      if (isClosed) return;
      isClosed = true;
      connectedDeviceIds.delete(device.id);
      clearInterval(interval);
    }

    function dropConnection(): void {
      closeConnection();
      listener.onDisconnect();
    }

    function sendNotifications(): void {
      // A camera sends its format and battery after bonding and when they change.
      const settings = `${device.frameRate} ${device.batteryPercent}`;
      if (settings !== reportedSettings) {
        reportedSettings = settings;
        createControlNotifications(device).forEach((bytes) =>
          listener.onNotification(bytes, clock.getContinuousMs()),
        );
      }
      const timecodeBytes = createTimecodeNotification(device, clock.getContinuousMs());
      scheduleDelivery(device, () => {
        if (!isClosed) listener.onNotification(timecodeBytes, clock.getContinuousMs());
      });
    }

    const interval = setInterval(() => {
      const elapsedMs = clock.getContinuousMs() - openedMs;
      if (connectedDeviceIds.has(device.id)) {
        if (!isReachable(device)) dropConnection();
        else if (device.isBonded) sendNotifications();
      } else if (isReachable(device) && elapsedMs >= CONNECT_DURATION_MS) {
        connectedDeviceIds.add(device.id);
        listener.onConnect();
      } else if (elapsedMs >= request.timeoutMs) {
        dropConnection();
      }
    }, NOTIFICATION_INTERVAL_MS);

    return closeConnection;
  }

  return {
    async requestPermission() {
      hasPrompted = true;
    },
    addRadioStateListener(listener) {
      hasPrompted = true;
      stateListeners.add(listener);
      void Promise.resolve().then(() => stateListeners.has(listener) && listener(radioState));
      return () => void stateListeners.delete(listener);
    },
    startScan,
    openConnection,
    setRadioState(state) {
      radioState = state;
      [...stateListeners].forEach((listener) => listener(state));
    },
    setScanFailure(failure) {
      scanFailure = failure;
    },
    updateDevice(deviceId, settings) {
      Object.assign(devices[deviceId], settings);
      if (settings.clipCounter === 'running') devices[deviceId].clipStartMs = clock.getContinuousMs();
    },
    setAllPoweredOn(isPoweredOn) {
      Object.values(devices).forEach((device) => Object.assign(device, { isPoweredOn }));
    },
    setTimecode(deviceId, timecode) {
      Object.assign(devices[deviceId], { startTimecode: timecode, startMs: clock.getContinuousMs() });
    },
    getDevice: (deviceId) => devices[deviceId],
    getPositionFrames: (deviceId) => getPositionFrames(devices[deviceId], clock.getContinuousMs()),
    hasPrompted: () => hasPrompted,
    isScanning: () => isScanning,
    getScanStartTimes: () => [...scanStartTimes],
    getConnectionAttemptTimes: () => [...connectionAttemptTimes],
    getConnectedDeviceIds: () => [...connectedDeviceIds],
  };
}
