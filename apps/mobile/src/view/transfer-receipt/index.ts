export { TransferReceiptPage } from './ui/TransferReceiptPage';
