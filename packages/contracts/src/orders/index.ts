export { MAX_CART_LINES, MAX_LINE_QUANTITY } from './limits';
