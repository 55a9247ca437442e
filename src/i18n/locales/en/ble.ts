export const ble = {};
