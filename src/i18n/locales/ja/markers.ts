import type { markers as english } from '../en/markers';

export const markers: typeof english = {};
