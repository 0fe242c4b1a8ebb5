export { DepositPage as default } from '~/view/admin-cash-desk/ui/DepositPage';
export { ErrorBoundary } from '~/widget/access';
