import type { liveActivity as english } from '../en/liveActivity';

export const liveActivity: typeof english = {};
