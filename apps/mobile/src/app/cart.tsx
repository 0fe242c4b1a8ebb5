export { CartPage as default } from '~/view/checkout/ui/CartPage';
export { ErrorBoundary } from '~/widget/access';
