export { ShopReviewsPage } from './ui/ShopReviewsPage';
