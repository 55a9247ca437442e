import type { calibrate as english } from '../en/calibrate';

export const calibrate: typeof english = {};
