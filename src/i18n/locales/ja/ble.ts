import type { ble as english } from '../en/ble';

export const ble: typeof english = {};
