export const liveActivity = {
  recording: 'REC',
  noMarkers: 'No markers yet',
  channelName: 'Recording status',
};
