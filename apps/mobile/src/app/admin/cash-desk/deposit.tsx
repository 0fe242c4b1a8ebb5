export { DepositPage as default } from '~/view/admin-deposit';
export { ErrorBoundary } from '~/widget/access';
