export { CartPage } from './ui/CartPage';
export { CheckoutPage } from './ui/CheckoutPage';
export { OrderPlacedPage } from './ui/OrderPlacedPage';
