export { AdminCouriersPage } from './ui/AdminCouriersPage';
