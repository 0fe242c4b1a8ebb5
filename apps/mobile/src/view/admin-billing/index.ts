export { AdminBundlesPage } from './ui/AdminBundlesPage';
export { AdminPendingBillsPage } from './ui/AdminPendingBillsPage';
export { AdminProvidersPage } from './ui/AdminProvidersPage';
