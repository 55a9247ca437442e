import { createLiveActivity } from 'expo-widgets';

import { renderRecordingLayout } from './recordingLayout.ios';
import type { LiveActivity } from './types';
import { createWidgetActivity } from './widgetActivity';

export function createDeviceLiveActivity(): LiveActivity {
  return createWidgetActivity(createLiveActivity('Recording', renderRecordingLayout));
}
