export { cacheOrder, useOrder, useOrderRefunds, useOrderUpdate } from './api/orders';
export { getCheckoutInput } from './model/getCheckoutInput';
export { useOrderMessages } from './model/messages';
export { OrderCard } from './ui/OrderCard';
export { OrderLineRow } from './ui/OrderLineRow';
export { OrderList } from './ui/OrderList';
export { OrderTotals } from './ui/OrderTotals';
export { SaleRows } from './ui/SaleRows';
export { TraderActions } from './ui/TraderActions';
