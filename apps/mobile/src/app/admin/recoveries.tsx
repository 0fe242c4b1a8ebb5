export { AdminRecoveriesPage as default } from '~/view/admin-recoveries';
export { ErrorBoundary } from '~/widget/access';
