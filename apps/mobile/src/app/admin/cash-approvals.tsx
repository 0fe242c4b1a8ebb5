export { CashApprovalsPage as default } from '~/view/admin-cash-desk/ui/CashApprovalsPage';
export { ErrorBoundary } from '~/widget/access';
