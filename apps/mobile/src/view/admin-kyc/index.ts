export { AdminKycPage } from './ui/AdminKycPage';
