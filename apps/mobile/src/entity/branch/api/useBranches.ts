import { branchEndpoints } from '@qamariya/contracts/branches';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

/** Queries the active branches. They stay readable offline. */
export function useBranches(): EndpointQuery<typeof branchEndpoints.list> {
  return useEndpointQuery(branchEndpoints.list, {}, { persist: true });
}
