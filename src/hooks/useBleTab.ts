import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { RadioState, ScanFailure } from '../adapters/ble/types';
import { findProfileById } from '../domain/ble';
import type { Camera, CameraLabel } from '../domain/sessions/types';
import type { BleInput } from '../services/ble';
import { INITIAL_DEVICE_STATE, type BleState, type DeviceState, type NearbyDevice } from '../stores/bleStore';
import { useAction } from './useAction';
import { useCalibrateTarget } from './useCalibrateTarget';
import { useServices } from './useServices';

/** Why the tab cannot list devices. */
export type BleProblem = Exclude<RadioState, 'on'> | ScanFailure | 'inactiveSession';

export interface ListedDevice extends NearbyDevice {
  /** The other camera, if it follows this device. */
  cameraLabel: CameraLabel | null;
}

export interface SelectedDevice {
  input: BleInput;
  state: DeviceState;
  isListening: boolean;
}

export interface BleTabModel {
  isStarting: boolean;
  problem: BleProblem | null;
  selectedDevice: SelectedDevice | null;
  /** Excludes the selected device. */
  listedDevices: ListedDevice[];
  hasFoundNothing: boolean;
  errorMessage: string | null;
  selectDevice(device: NearbyDevice): void;
  disconnectDevice(): void;
  restartPairing(): void;
  openSettings(): void;
}

function getProblem({ radioState, scanFailure }: BleState, isActiveSession: boolean): BleProblem | null {
  if (!isActiveSession) return 'inactiveSession';
  return radioState === 'on' ? scanFailure : radioState;
}

/** A connected camera stops advertising, so the other camera's device is listed without being heard. */
function listDevices(
  { nearbyDevices, devicesById }: BleState,
  otherCamera: Camera | undefined,
): ListedDevice[] {
  const devices = nearbyDevices.map((device) => ({ ...device, cameraLabel: null }));
  if (otherCamera?.input?.kind !== 'ble') return devices;
  const { deviceId, deviceName, profileId } = otherCamera.input;
  const sharedDevice = {
    deviceId,
    name: deviceName,
    profileId,
    rssi: nearbyDevices.find((device) => device.deviceId === deviceId)?.rssi ?? null,
    isInRange: devicesById[deviceId]?.status !== 'lost',
    cameraLabel: otherCamera.label,
  };
  return [sharedDevice, ...devices.filter((device) => device.deviceId !== deviceId)];
}

/** Lists nearby devices while the tab has focus. The selected device is followed after it closes too. */
export function useBleTab(): BleTabModel {
  const { adapters, ble, calibration } = useServices();
  const { session, camera, isActiveSession } = useCalibrateTarget();
  const isFocused = useIsFocused();
  const action = useAction();
  const state = useStore(ble.store);

  useEffect(() => {
    if (isFocused && isActiveSession) return ble.startDiscovery();
  }, [ble, isFocused, isActiveSession]);

  const input = camera.input?.kind === 'ble' ? camera.input : null;
  const deviceState = input && isActiveSession ? state.devicesById[input.deviceId] : undefined;
  const otherCamera = session.cameras.find(({ id }) => id !== camera.id);
  const listedDevices = listDevices(state, otherCamera).filter(
    ({ deviceId }) => deviceId !== input?.deviceId,
  );

  function selectDevice({ deviceId, name, profileId }: NearbyDevice): void {
    const profile = profileId === null ? undefined : findProfileById(profileId);
    if (profile === undefined) return;
    const deviceName = name ?? profile.displayName;
    void action.run(() =>
      calibration.setCameraInput(camera.id, { kind: 'ble', deviceId, deviceName, profileId: profile.id }),
    );
  }

  return {
    isStarting: isActiveSession && state.radioState === null,
    problem: getProblem(state, isActiveSession),
    selectedDevice: input && {
      input,
      state: deviceState ?? INITIAL_DEVICE_STATE,
      isListening: deviceState !== undefined && state.radioState === 'on',
    },
    listedDevices,
    hasFoundNothing:
      input === null && state.hasSearchTimedOut && listedDevices.every(({ profileId }) => profileId === null),
    errorMessage: action.errorMessage,
    selectDevice,
    disconnectDevice: () => void action.run(() => calibration.setCameraInput(camera.id, null)),
    restartPairing: () => input && ble.restartConnection(input.deviceId),
    openSettings: () => void action.run(adapters.device.openSystemSettings),
  };
}
