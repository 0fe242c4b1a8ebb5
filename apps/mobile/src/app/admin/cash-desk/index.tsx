export { CashDeskPage as default } from '~/view/admin-cash-desk';
export { ErrorBoundary } from '~/widget/access';
