export { CashApprovalsPage } from './ui/CashApprovalsPage';
export { CashDeskPage } from './ui/CashDeskPage';
export { DepositPage } from './ui/DepositPage';
export { PayoutPage } from './ui/PayoutPage';
export { TellerReceiptPage } from './ui/TellerReceiptPage';
export { TillReportPage } from './ui/TillReportPage';
