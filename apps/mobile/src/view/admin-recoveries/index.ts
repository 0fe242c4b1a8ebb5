export { AdminRecoveriesPage } from './ui/AdminRecoveriesPage';
