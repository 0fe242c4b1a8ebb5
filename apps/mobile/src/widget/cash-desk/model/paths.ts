export const TELLER_RECEIPT_PATH = '/admin/cash-desk/:id';
