export { ProductPage as default } from '~/view/product/ui/ProductPage';
export { ErrorBoundary } from '~/widget/access';
