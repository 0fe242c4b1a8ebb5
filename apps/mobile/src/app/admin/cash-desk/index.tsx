export { CashDeskPage as default } from '~/view/admin-cash-desk/ui/CashDeskPage';
export { ErrorBoundary } from '~/widget/access';
