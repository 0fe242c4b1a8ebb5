export { AdminPendingBillsPage } from './ui/AdminPendingBillsPage';
