import type { ltc as english } from '../en/ltc';

export const ltc: typeof english = {};
