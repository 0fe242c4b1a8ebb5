export { AdminKycPage as default } from '~/view/admin-kyc';
export { ErrorBoundary } from '~/widget/access';
