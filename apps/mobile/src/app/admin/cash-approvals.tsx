export { CashApprovalsPage as default } from '~/view/admin-cash-approvals';
export { ErrorBoundary } from '~/widget/access';
