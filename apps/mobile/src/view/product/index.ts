export { ProductPage } from './ui/ProductPage';
export { ProductReviewsPage } from './ui/ProductReviewsPage';
