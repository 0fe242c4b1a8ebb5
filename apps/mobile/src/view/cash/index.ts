export { AddMoneyPage } from './ui/AddMoneyPage';
export { CashReceiptPage } from './ui/CashReceiptPage';
export { WithdrawPage } from './ui/WithdrawPage';
