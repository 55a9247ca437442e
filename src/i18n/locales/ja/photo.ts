import type { photo as english } from '../en/photo';

export const photo: typeof english = {};
