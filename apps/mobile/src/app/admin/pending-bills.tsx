export { AdminPendingBillsPage as default } from '~/view/admin-billing/ui/AdminPendingBillsPage';
export { ErrorBoundary } from '~/widget/access';
