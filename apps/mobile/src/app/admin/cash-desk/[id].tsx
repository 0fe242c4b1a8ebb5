export { TellerReceiptPage as default } from '~/view/admin-cash-desk/ui/TellerReceiptPage';
export { ErrorBoundary } from '~/widget/access';
