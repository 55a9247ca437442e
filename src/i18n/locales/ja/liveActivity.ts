import type { liveActivity as english } from '../en/liveActivity';

export const liveActivity: typeof english = {
  recording: '記録中',
  noMarkers: 'マーカーはまだありません',
  channelName: '記録の状態',
};
