import { orderEndpoints } from '@qamariya/contracts/orders';
import { SECOND_MS } from '@qamariya/contracts/time';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

/** A trader leaves the dashboard open and expects new orders to appear. */
export const LIVE_QUERY_OPTIONS = { persist: true, getPollInterval: (): number => 30 * SECOND_MS };

export function useDashboard(): EndpointQuery<typeof orderEndpoints.getDashboard> {
  return useEndpointQuery(orderEndpoints.getDashboard, {}, LIVE_QUERY_OPTIONS);
}
