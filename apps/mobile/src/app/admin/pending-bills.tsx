export { AdminPendingBillsPage as default } from '~/view/admin-pending-bills';
export { ErrorBoundary } from '~/widget/access';
