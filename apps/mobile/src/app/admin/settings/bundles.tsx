export { AdminBundlesPage as default } from '~/view/admin-bundles';
export { ErrorBoundary } from '~/widget/access';
