export const localReceipts = null;
