export { HandInReceiptPage } from './ui/HandInReceiptPage';
