export { TillReportPage as default } from '~/view/admin-till-report';
export { ErrorBoundary } from '~/widget/access';
