import { isOrderOpen, type Order, orderEndpoints } from '@qamariya/contracts/orders';
import { isRefundOpen, refundEndpoints } from '@qamariya/contracts/refunds';
import { SECOND_MS } from '@qamariya/contracts/time';

import {
  type EndpointMutation,
  type EndpointQuery,
  setEndpointData,
  useEndpointMutation,
  useEndpointQuery,
} from '~/shared/api';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The reply is persisted, so that the hand-over code can be read at the door without a signal. */
export function useOrder(id: string): EndpointQuery<typeof orderEndpoints.get> {
  return useEndpointQuery(
    orderEndpoints.get,
    { params: { id } },
    {
      persist: true,
      getPollInterval: (order) => (order && isOrderOpen(order) ? POLL_INTERVAL_MS : false),
    }
  );
}

/** Lets the order's screen open without waiting for a request. */
export function cacheOrder(order: Order, updatedAt?: number): void {
  setEndpointData(orderEndpoints.get, { params: { id: order.id } }, order, updatedAt);
}

export function useOrderUpdate(
  onSuccess?: (order: Order) => void
): EndpointMutation<typeof orderEndpoints.update> {
  return useEndpointMutation(orderEndpoints.update, {
    onSuccess(order) {
      cacheOrder(order);
      onSuccess?.(order);
    },
  });
}

export function useOrderRefunds(
  id: string,
  { enabled = true } = {}
): EndpointQuery<typeof refundEndpoints.listForOrder> {
  return useEndpointQuery(
    refundEndpoints.listForOrder,
    { params: { id } },
    {
      enabled,
      getPollInterval: (reply) => (reply?.items.some(isRefundOpen) ? POLL_INTERVAL_MS : false),
    }
  );
}
