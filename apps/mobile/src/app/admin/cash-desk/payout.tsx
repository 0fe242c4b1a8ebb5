export { PayoutPage as default } from '~/view/admin-cash-desk/ui/PayoutPage';
export { ErrorBoundary } from '~/widget/access';
