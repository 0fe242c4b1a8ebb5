export { CashApprovalsPage } from './ui/CashApprovalsPage';
