export { AdminProvidersPage as default } from '~/view/admin-providers';
export { ErrorBoundary } from '~/widget/access';
