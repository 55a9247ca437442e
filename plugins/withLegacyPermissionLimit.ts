import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Bluetooth scanning needs these up to Android 11 (API 30) only. */
const LEGACY_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
];

/** react-native-ble-plx declares them for every API level, which would list location access in the store. */
const withLegacyPermissionLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !LEGACY_PERMISSIONS.includes(permission.$['android:name']),
    );
    const limitedPermissions = LEGACY_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'android:maxSdkVersion': '30', 'tools:node': 'replace' },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...limitedPermissions];
    // The library's plugin adds the two location permissions a second time, in this form.
    delete manifest['uses-permission-sdk-23'];
    return modConfig;
  });

export default withLegacyPermissionLimit;
