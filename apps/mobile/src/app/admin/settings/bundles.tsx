export { AdminBundlesPage as default } from '~/view/admin-billing/ui/AdminBundlesPage';
export { ErrorBoundary } from '~/widget/access';
