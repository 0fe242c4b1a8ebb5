import { type Tracking, trackingEndpoints } from '@qamariya/contracts/delivery';
import type { OrderStatus } from '@qamariya/contracts/orders';
import { SECOND_MS } from '@qamariya/contracts/time';

import { useEndpointQuery } from '~/shared/api';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The reply is persisted, so that the courier can be called without a data connection. */
export function useTracking(
  orderId: string,
  status: OrderStatus | undefined
): Tracking | undefined {
  return useEndpointQuery(
    trackingEndpoints.get,
    { params: { id: orderId } },
    {
      persist: true,
      getPollInterval: (tracking) =>
        status !== 'cancelled' && tracking?.stage !== 'closed' && POLL_INTERVAL_MS,
    }
  ).data;
}
