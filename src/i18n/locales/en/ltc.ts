export const ltc = {};
