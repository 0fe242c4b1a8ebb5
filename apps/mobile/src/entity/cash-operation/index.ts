export { CASH_STATUS_APPEARANCE, PAYOUT_PATH } from './model/appearance';
export { cacheReceipt } from './model/cacheReceipt';
export { useCashStatusLabels } from './model/messages';
export { useCashReceiptText } from './model/useCashReceiptText';
