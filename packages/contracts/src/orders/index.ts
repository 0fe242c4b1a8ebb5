export {
  type Address,
  addressEndpoints,
  addressSchema,
  type SavedAddress,
  savedAddressInputSchema,
} from './addresses';
export { orderEndpoints, type ShopDashboard } from './endpoints';
export {
  COMMISSION_BASIS_POINTS,
  DASHBOARD_DAY_COUNT,
  MAX_CART_LINES,
  MAX_LINE_QUANTITY,
  MAX_ORDER_NOTE_LENGTH,
  MAX_SAVED_ADDRESSES,
} from './limits';
export {
  CANCEL_CAUSE_TEXTS,
  type Order,
  type OrderLine,
  orderLineSchema,
  orderSchema,
  PAY_METHODS,
  type PayMethod,
  sumLines,
} from './order';
export {
  type CartItem,
  createLinesSchema,
  getLineKey,
  type LineChange,
  type LineIdentity,
  lineQuantitySchema,
  type Quote,
} from './quote';
export { orderRefusals } from './refusals';
export {
  CANCEL_CAUSES,
  type CancelCause,
  getOrderAction,
  isOrderOpen,
  ORDER_STATUSES,
  ORDER_TRANSITIONS,
  type OrderAction,
  type OrderActor,
  type OrderStatus,
  type OrderViewer,
} from './transitions';
