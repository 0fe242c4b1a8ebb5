export { ProductReviewsPage } from './ui/ProductReviewsPage';
