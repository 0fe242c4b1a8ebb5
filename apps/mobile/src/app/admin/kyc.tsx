export { AdminKycPage as default } from '~/view/admin-kyc/ui/AdminKycPage';
export { ErrorBoundary } from '~/widget/access';
