import { LIVE_ACTIVITY_CONTENT } from '../../../tests/support/liveActivityContent';
import { createNotificationActivity } from './notificationActivity';

function createActivity({ isEnabled = true, isVisible = false } = {}) {
  const notification = {
    areNotificationsEnabled: jest.fn().mockReturnValue(isEnabled),
    isVisible: () => isVisible,
    postNotification: jest.fn(),
    cancelNotification: jest.fn(),
  };
  const requestPermission = jest.fn();
  return {
    activity: createNotificationActivity(notification, requestPermission),
    notification,
    requestPermission,
  };
}

it('posts the content with the timecode as the chronometer', async () => {
  const { activity, notification } = createActivity();

  await activity.start(LIVE_ACTIVITY_CONTENT);

  expect(notification.postNotification).toHaveBeenCalledWith({
    channelName: 'Recording',
    title: 'Pilot · Day 3',
    text: 'KEEP 14:32:02:11 · 24 markers',
    subText: 'REC',
    url: 'circletake://sessions/session-1',
    chronometerOriginAt: LIVE_ACTIVITY_CONTENT.timecodeOriginAt,
  });
});

it('names the camera of a dual session without markers', async () => {
  const { activity, notification } = createActivity({ isVisible: true });

  await activity.update({
    ...LIVE_ACTIVITY_CONTENT,
    cameraLabel: 'B',
    lastMarker: null,
    markerCountLabel: 'None',
  });

  expect(notification.postNotification.mock.calls[0][0]).toMatchObject({ text: 'None', subText: 'REC · B' });
});

it('asks for no permission when notifications are enabled', async () => {
  const { activity, requestPermission } = createActivity();

  await activity.start(LIVE_ACTIVITY_CONTENT);

  expect(requestPermission).not.toHaveBeenCalled();
});

it('posts after the user grants the permission', async () => {
  const { activity, notification, requestPermission } = createActivity({ isEnabled: false });
  requestPermission.mockImplementation(() => notification.areNotificationsEnabled.mockReturnValue(true));

  await activity.start(LIVE_ACTIVITY_CONTENT);

  expect(notification.postNotification).toHaveBeenCalledTimes(1);
});

it('rejects after a denial, and does not ask again', async () => {
  const { activity, requestPermission } = createActivity({ isEnabled: false });

  await expect(activity.start(LIVE_ACTIVITY_CONTENT)).rejects.toThrow('turned off');
  await expect(activity.start(LIVE_ACTIVITY_CONTENT)).rejects.toThrow('turned off');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('does not bring back a dismissed notification on an update', async () => {
  const { activity, notification } = createActivity({ isVisible: false });

  await activity.update(LIVE_ACTIVITY_CONTENT);

  expect(notification.postNotification).not.toHaveBeenCalled();
});

it('cancels the notification on end', async () => {
  const { activity, notification } = createActivity({ isVisible: true });

  await activity.end();

  expect(notification.cancelNotification).toHaveBeenCalledTimes(1);
});
