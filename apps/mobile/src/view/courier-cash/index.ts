export { CourierCashPage } from './ui/CourierCashPage';
export { HandInReceiptPage } from './ui/HandInReceiptPage';
