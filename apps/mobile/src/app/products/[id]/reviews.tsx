export { ProductReviewsPage as default } from '~/view/product/ui/ProductReviewsPage';
export { ErrorBoundary } from '~/widget/access';
