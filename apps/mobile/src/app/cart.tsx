export { CartPage as default } from '~/view/checkout';
export { ErrorBoundary } from '~/widget/access';
