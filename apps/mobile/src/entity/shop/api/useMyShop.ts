import { shopEndpoints } from '@qamariya/contracts/catalog';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

const PENDING_POLL_INTERVAL_MS = 15_000;

/** Queries the signed-in user's shop. `data.shop` is null until they apply. */
export function useMyShop(): EndpointQuery<typeof shopEndpoints.getMine> {
  return useEndpointQuery(
    shopEndpoints.getMine,
    {},
    {
      persist: true,
      getPollInterval: (reply) => reply?.shop?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    }
  );
}
