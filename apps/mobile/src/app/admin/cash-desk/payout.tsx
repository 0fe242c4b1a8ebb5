export { PayoutPage as default } from '~/view/admin-payout';
export { ErrorBoundary } from '~/widget/access';
