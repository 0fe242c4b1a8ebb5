export { ShopPage as default } from '~/view/shop';
export { ErrorBoundary } from '~/widget/access';
