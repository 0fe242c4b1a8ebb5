export {
  addToCart,
  type CartLine,
  markCartSubmitted,
  removeFromCart,
  removeSubmittedLines,
  updateCartLine,
  useCartLines,
  useCartQuantity,
} from './model/cartStore';
export { CartButton } from './ui/CartButton';
export { QuantityStepper } from './ui/QuantityStepper';
