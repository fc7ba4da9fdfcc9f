export const basket = {};
