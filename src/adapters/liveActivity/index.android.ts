import { PermissionsAndroid } from 'react-native';

import { ongoingNotification } from '../../../modules/ongoing-notification';
import { createNotificationActivity } from './notificationActivity';
import type { LiveActivity } from './types';

export function createDeviceLiveActivity(): LiveActivity {
  return createNotificationActivity(ongoingNotification, () =>
    PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS),
  );
}
