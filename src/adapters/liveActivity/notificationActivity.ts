import type { NotificationContent, OngoingNotificationModule } from '../../../modules/ongoing-notification';
import type { LiveActivity, LiveActivityContent } from './types';

function joinParts(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}

function convertToNotification(content: LiveActivityContent): NotificationContent {
  const { lastMarker } = content;
  return {
    channelName: content.channelName,
    title: content.title,
    text: joinParts(lastMarker && `${lastMarker.type} ${lastMarker.timecode}`, content.markerCountLabel),
    subText: joinParts(content.stateLabel, content.cameraLabel),
    url: content.url,
    chronometerOriginAt: content.timecodeOriginAt,
  };
}

/** The Android live activity: an ongoing notification whose chronometer shows the timecode. */
export function createNotificationActivity(
  notification: OngoingNotificationModule,
  requestPermission: () => Promise<unknown>,
): LiveActivity {
  let hasRequestedPermission = false;

  return {
    isVisible: () => notification.isVisible(),
    async start(content) {
      // Once per launch: the request pauses the app, and the return to the foreground calls `start` again.
      if (!notification.areNotificationsEnabled() && !hasRequestedPermission) {
        hasRequestedPermission = true;
        await requestPermission();
      }
      if (!notification.areNotificationsEnabled())
        throw new Error('Notifications are turned off for the app');
      await notification.postNotification(convertToNotification(content));
    },
    async update(content) {
      if (notification.isVisible()) await notification.postNotification(convertToNotification(content));
    },
    end: () => notification.cancelNotification(),
  };
}
