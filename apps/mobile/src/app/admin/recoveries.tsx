export { AdminRecoveriesPage as default } from '~/view/admin-kyc/ui/AdminRecoveriesPage';
export { ErrorBoundary } from '~/widget/access';
