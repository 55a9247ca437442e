import type { LiveActivityContent } from '../../src/adapters/liveActivity/types';

export const LIVE_ACTIVITY_CONTENT: LiveActivityContent = {
  url: 'circletake://sessions/session-1',
  title: 'Pilot · Day 3',
  stateLabel: 'REC',
  cameraLabel: null,
  timecodeOriginAt: Date.UTC(2027, 0, 9),
  lastMarker: { type: 'KEEP', timecode: '14:32:02:11' },
  markerCountLabel: '24 markers',
  channelName: 'Recording',
};
