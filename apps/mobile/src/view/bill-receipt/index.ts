export { BillReceiptPage } from './ui/BillReceiptPage';
export { BundleReceiptPage } from './ui/BundleReceiptPage';
