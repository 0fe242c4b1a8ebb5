import { type Tracking, trackingEndpoints } from '@qamariya/contracts/delivery';
import { SECOND_MS } from '@qamariya/contracts/time';

import { useEndpointQuery } from '~/shared/api';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The reply is persisted, so that the courier can be called without a data connection. */
export function useTracking(orderId: string): Tracking | undefined {
  return useEndpointQuery(
    trackingEndpoints.get,
    { params: { id: orderId } },
    {
      persist: true,
      getPollInterval: (tracking) => tracking?.stage !== 'closed' && POLL_INTERVAL_MS,
    }
  ).data;
}
