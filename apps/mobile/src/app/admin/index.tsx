export { AdminOverviewPage as default } from '~/view/admin-overview';
export { ErrorBoundary } from '~/widget/access';
