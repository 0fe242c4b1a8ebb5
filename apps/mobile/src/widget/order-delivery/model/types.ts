import type { Tracking } from '@qamariya/contracts/delivery';
import type { Order } from '@qamariya/contracts/orders';

export interface OrderDeliveryProps {
  order: Order;
  tracking: Tracking;
}
