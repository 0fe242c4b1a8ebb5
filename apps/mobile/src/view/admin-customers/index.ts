export { AdminCustomersPage } from './ui/AdminCustomersPage';
