export { AdminKycPage } from './ui/AdminKycPage';
export { AdminRecoveriesPage } from './ui/AdminRecoveriesPage';
