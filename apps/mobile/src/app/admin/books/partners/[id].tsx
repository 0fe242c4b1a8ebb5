export { PartnerAccountPage as default } from '~/view/admin-partner-account';
export { ErrorBoundary } from '~/widget/access';
