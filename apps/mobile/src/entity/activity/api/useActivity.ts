import { activityEndpoints } from '@qamariya/contracts/activity';
import type { Wire } from '@qamariya/contracts/http';

import { type EndpointList, useEndpointList } from '~/shared/api';

type ListActivity = typeof activityEndpoints.list;

export function useActivity(query: Wire<ListActivity['query']>): EndpointList<ListActivity> {
  return useEndpointList(
    activityEndpoints.list,
    { query },
    { persist: !query.type && !query.status }
  );
}
