import { toByteArray } from 'base64-js';
import type * as BlePlx from 'react-native-ble-plx';

import type { Clock } from '../clock/types';
import { openBlePlxConnection } from './blePlxConnection';
import type { BlePermission } from './permission';
import type { Advertisement, Ble, RadioState, ScanListener } from './types';

type BlePlxLibrary = Pick<typeof BlePlx, 'BleManager' | 'BleErrorCode' | 'ScanMode'>;

/** `Unknown` is the state of iOS until the user answers its prompt, so it is not reported. */
const RADIO_STATES: Record<keyof typeof BlePlx.State, RadioState | null> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  Unknown: null,
};

function convertToAdvertisement(device: BlePlx.Device, receivedContinuousMs: number): Advertisement {
  const serviceDataEntries = Object.entries(device.serviceData ?? {});
  return {
    deviceId: device.id,
    // `name` is cached by the system and can predate a rename.
    name: device.localName || device.name || null,
    rssi: device.rssi,
    serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    serviceData: Object.fromEntries(
      serviceDataEntries.map(([uuid, base64]) => [uuid.toLowerCase(), toByteArray(base64)]),
    ),
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
    receivedContinuousMs,
  };
}

export function createBlePlxAdapter(library: BlePlxLibrary, permission: BlePermission, clock: Clock): Ble {
  let manager: BlePlx.BleManager | undefined;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BlePlx.BleManager {
    manager ??= new library.BleManager();
    return manager;
  }

  function addRadioStateListener(listener: (state: RadioState) => void): () => void {
    let isRemoved = false;
    const subscription = getManager().onStateChange(async (libraryState) => {
      const state = (await permission.isGranted()) ? RADIO_STATES[libraryState] : 'denied';
      if (state !== null && !isRemoved) listener(state);
    }, true);
    return () => {
      isRemoved = true;
      subscription.remove();
    };
  }

  function startScan(listener: ScanListener): () => void {
    function handleError(error: BlePlx.BleError): void {
      const isLocationOff = error.errorCode === library.BleErrorCode.LocationServicesDisabled;
      listener.onFailure(isLocationOff ? 'locationOff' : 'failed');
    }

    // No UUID filter: it would hide unsupported devices, and Android does not apply it to service data.
    const options = { allowDuplicates: true, scanMode: library.ScanMode.LowLatency };
    getManager()
      .startDeviceScan(null, options, (error, device) => {
        if (error) handleError(error);
        else if (device) listener.onAdvertisement(convertToAdvertisement(device, clock.getContinuousMs()));
      })
      .catch(handleError);
    return () => void getManager().stopDeviceScan();
  }

  return {
    requestPermission: permission.request,
    addRadioStateListener,
    startScan,
    openConnection: (request, listener) => openBlePlxConnection(getManager(), request, listener, clock),
  };
}
