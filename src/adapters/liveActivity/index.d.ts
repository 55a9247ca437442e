import type { LiveActivity } from './types';

/** Implemented in index.ios.ts and index.android.ts, so that each bundle holds only its own libraries. */
export function createDeviceLiveActivity(): LiveActivity;
