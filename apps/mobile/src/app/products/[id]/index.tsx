export { ProductPage as default } from '~/view/product';
export { ErrorBoundary } from '~/widget/access';
