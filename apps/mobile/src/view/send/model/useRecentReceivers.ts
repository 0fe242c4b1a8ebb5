import { type RecentReceiver, remittanceEndpoints } from '@qamariya/contracts/remittances';

import { useEndpointQuery } from '~/shared/api';

export function useRecentReceivers(): RecentReceiver[] {
  return useEndpointQuery(remittanceEndpoints.listRecentReceivers, {}).data?.items ?? [];
}
