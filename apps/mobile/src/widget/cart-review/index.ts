export { useCartReview } from './model/useCartReview';
export { CartShopCard } from './ui/CartShopCard';
export { EmptyCart } from './ui/EmptyCart';
