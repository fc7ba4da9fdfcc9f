export const BillingControls = () => null;
