export { AdminShopsPage as default } from '~/view/admin-shops';
export { ErrorBoundary } from '~/widget/access';
