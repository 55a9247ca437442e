import { Camera, type PermissionResponse } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';

import type { PermissionStatus } from '../device/types';
import type { PhotoCamera } from './types';

export { DeviceViewfinder } from './DeviceViewfinder';

/** Android can prompt again after a first refusal; 'denied' means that only the system settings help. */
function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDeviceCamera(): PhotoCamera {
  return {
    getPermissionStatus: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
    async deletePhoto(photoUri) {
      new File(photoUri).delete();
    },
    async deleteAllPhotos() {
      // expo-camera writes here on both platforms.
      const photoDirectory = new Directory(Paths.cache, 'Camera');
      if (photoDirectory.exists) photoDirectory.delete();
    },
  };
}
