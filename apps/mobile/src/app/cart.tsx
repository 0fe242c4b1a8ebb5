export { CartPage as default } from '~/view/cart';
export { ErrorBoundary } from '~/widget/access';
