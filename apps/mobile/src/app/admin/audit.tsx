export { AdminAuditPage as default } from '~/view/admin-audit';
export { ErrorBoundary } from '~/widget/access';
