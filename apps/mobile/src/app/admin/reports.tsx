export { AdminReportsPage as default } from '~/view/admin-reports';
export { ErrorBoundary } from '~/widget/access';
