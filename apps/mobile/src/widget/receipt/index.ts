export type { Receipt, ReceiptRow } from './model/receipt';
export { formatReference } from './model/receipt';
export { ReceiptScreen } from './ui/ReceiptScreen';
