import type { Permission, PermissionsAndroid } from 'react-native';

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;

export interface BlePermission {
  isGranted(): Promise<boolean>;
  request(): Promise<void>;
}

function getAndroidPermissions(apiLevel: number): Permission[] {
  return apiLevel >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/**
 * react-native-ble-plx requests no runtime permission. `androidApiLevel` is null on iOS, which prompts
 * by itself and reports a refusal as a radio state.
 */
export function createBlePermission(
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
  androidApiLevel: number | null,
): BlePermission {
  const permissions = androidApiLevel === null ? [] : getAndroidPermissions(androidApiLevel);

  async function isGranted(): Promise<boolean> {
    const results = await Promise.all(permissions.map((permission) => permissionsAndroid.check(permission)));
    return results.every(Boolean);
  }

  return {
    isGranted,
    async request() {
      if (!(await isGranted())) await permissionsAndroid.requestMultiple(permissions);
    },
  };
}
