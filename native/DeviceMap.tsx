export const DeviceMap = null;
