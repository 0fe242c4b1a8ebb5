export { TellerReceiptPage } from './ui/TellerReceiptPage';
