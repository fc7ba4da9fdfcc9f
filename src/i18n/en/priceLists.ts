export const priceLists = {};
