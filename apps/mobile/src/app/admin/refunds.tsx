export { AdminRefundsPage as default } from '~/view/admin-refunds';
export { ErrorBoundary } from '~/widget/access';
