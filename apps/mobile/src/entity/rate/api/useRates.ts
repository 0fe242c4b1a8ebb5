import { rateEndpoints } from '@qamariya/contracts/rates';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

export function useRates(): EndpointQuery<typeof rateEndpoints.getCurrent> {
  return useEndpointQuery(rateEndpoints.getCurrent, {}, { persist: true });
}
