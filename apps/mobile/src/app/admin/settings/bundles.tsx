export { AdminBundlesPage as default } from '~/view/admin-billing';
export { ErrorBoundary } from '~/widget/access';
