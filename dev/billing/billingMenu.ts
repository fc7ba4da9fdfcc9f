export function addBillingMenu() {}
