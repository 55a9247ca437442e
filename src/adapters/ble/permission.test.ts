import { createBlePermission } from './permission';

function createPermissionsAndroid(grantedPermissions = []) {
  return {
    check: async (permission) => grantedPermissions.includes(permission),
    requestMultiple: jest.fn(async () => ({})),
  };
}

it.each([
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('requests the permissions of API level %d', async (apiLevel, expectedPermissions) => {
  const permissionsAndroid = createPermissionsAndroid();

  await createBlePermission(permissionsAndroid, apiLevel).request();

  expect(permissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it('is not granted while one permission is missing', async () => {
  const permissionsAndroid = createPermissionsAndroid(['android.permission.BLUETOOTH_SCAN']);

  expect(await createBlePermission(permissionsAndroid, 34).isGranted()).toBe(false);
});

it('requests nothing on iOS', async () => {
  const permissionsAndroid = createPermissionsAndroid();

  await createBlePermission(permissionsAndroid, null).request();

  expect(permissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});
