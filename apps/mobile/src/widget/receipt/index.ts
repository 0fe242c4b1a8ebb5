export type { Receipt, ReceiptRow } from './model/receipt';
export { ReceiptScreen } from './ui/ReceiptScreen';
export { formatReference } from '@qamariya/contracts/text';
