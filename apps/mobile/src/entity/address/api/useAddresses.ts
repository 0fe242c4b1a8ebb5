import { addressEndpoints } from '@qamariya/contracts/orders';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';
import { useSessionUser } from '~/shared/session';

/** Lists the saved addresses, the default first. It stays idle for a visitor. */
export function useAddresses(): EndpointQuery<typeof addressEndpoints.list> {
  const isSignedIn = useSessionUser() !== null;
  return useEndpointQuery(addressEndpoints.list, {}, { enabled: isSignedIn, persist: true });
}
