export { AdminRecoveriesPage as default } from '~/view/admin-kyc';
export { ErrorBoundary } from '~/widget/access';
