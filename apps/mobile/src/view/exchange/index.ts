export { ExchangePage } from './ui/ExchangePage';
export { ExchangeReceiptPage } from './ui/ExchangeReceiptPage';
