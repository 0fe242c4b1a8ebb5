export { AdminRefundsPage } from './ui/AdminRefundsPage';
