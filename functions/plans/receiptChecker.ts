export interface ReceiptChecker {}
