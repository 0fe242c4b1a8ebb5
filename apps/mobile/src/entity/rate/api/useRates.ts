import { MAX_HISTORY_DAYS, rateEndpoints } from '@qamariya/contracts/rates';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

export type RateHistoryQuery = EndpointQuery<typeof rateEndpoints.listHistory>;

export function useRates(): EndpointQuery<typeof rateEndpoints.getCurrent> {
  return useEndpointQuery(rateEndpoints.getCurrent, {}, { persist: true });
}

/** Loads the longest period, so that choosing a shorter one needs no request. */
export function useRateHistory(): RateHistoryQuery {
  const query = { days: MAX_HISTORY_DAYS };
  return useEndpointQuery(rateEndpoints.listHistory, { query }, { persist: true });
}
