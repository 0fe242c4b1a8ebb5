export { ShopPage as default } from '~/view/store/ui/ShopPage';
export { ErrorBoundary } from '~/widget/access';
