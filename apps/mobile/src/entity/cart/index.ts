export {
  addToCart,
  type CartLine,
  markCartSubmitted,
  removeFromCart,
  removeSubmittedLines,
  updateCartLine,
  useCartLines,
  useCartQuantity,
  useIsCartRestored,
} from './model/cartStore';
export { CartButton } from './ui/CartButton';
export { QuantityStepper } from './ui/QuantityStepper';
