export { AdminProvidersPage as default } from '~/view/admin-billing/ui/AdminProvidersPage';
export { ErrorBoundary } from '~/widget/access';
