export { RatesPage as default } from '~/view/rates';
export { ErrorBoundary } from '~/widget/access';
