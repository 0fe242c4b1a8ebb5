export { ExchangeReceiptPage } from './ui/ExchangeReceiptPage';
