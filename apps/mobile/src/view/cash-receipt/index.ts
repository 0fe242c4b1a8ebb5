export { CashReceiptPage } from './ui/CashReceiptPage';
