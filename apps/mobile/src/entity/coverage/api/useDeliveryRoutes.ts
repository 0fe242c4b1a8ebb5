import { coverageEndpoints } from '@qamariya/contracts/coverage';
import type { Governorate } from '@qamariya/contracts/geography';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

/** Lists the served routes that end in `destination`. An origin that is absent is not served. */
export function useDeliveryRoutes(
  destination: Governorate | undefined
): EndpointQuery<typeof coverageEndpoints.list> {
  return useEndpointQuery(
    coverageEndpoints.list,
    { query: { destination } },
    { enabled: destination !== undefined }
  );
}
