export { TillReportPage as default } from '~/view/admin-cash-desk/ui/TillReportPage';
export { ErrorBoundary } from '~/widget/access';
