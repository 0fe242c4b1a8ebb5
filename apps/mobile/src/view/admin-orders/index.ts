export { AdminOrdersPage } from './ui/AdminOrdersPage';
