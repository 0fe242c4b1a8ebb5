export { CashApprovalsPage as default } from '~/view/admin-cash-desk';
export { ErrorBoundary } from '~/widget/access';
