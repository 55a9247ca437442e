export const liveActivity = {};
