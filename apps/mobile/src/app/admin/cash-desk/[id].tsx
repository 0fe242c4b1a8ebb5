export { TellerReceiptPage as default } from '~/view/admin-teller-receipt';
export { ErrorBoundary } from '~/widget/access';
