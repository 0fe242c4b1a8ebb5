export { ProductReviewsPage as default } from '~/view/product-reviews';
export { ErrorBoundary } from '~/widget/access';
