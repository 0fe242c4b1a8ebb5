export { ReceiptScreen } from './ui/ReceiptScreen';
