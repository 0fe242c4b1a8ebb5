export { AdminRatesPage as default } from '~/view/admin-rates';
export { ErrorBoundary } from '~/widget/access';
