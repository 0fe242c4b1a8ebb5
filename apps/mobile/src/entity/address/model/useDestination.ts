import type { Governorate } from '@qamariya/contracts/geography';
import { addressEndpoints } from '@qamariya/contracts/orders';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { create } from 'zustand';

import { useEndpointQuery } from '~/shared/api';
import { useSessionUser } from '~/shared/session';

const DEFAULT_DESTINATION: Governorate = 'YE-SA';

export const useDestinationStore = create<{ chosen?: Governorate }>(() => ({}));

export function chooseDestination(chosen: Governorate): void {
  useDestinationStore.setState({ chosen });
}

/** The governorate whose delivery fee is shown: the user's choice, or else their default address. */
export function useDestination(): Governorate {
  const { chosen } = useDestinationStore();
  const isSignedIn = useSessionUser() !== null;
  const addresses = useEndpointQuery(
    addressEndpoints.list,
    {},
    { enabled: isSignedIn, staleTime: 5 * MINUTE_MS }
  );
  return chosen ?? addresses.data?.items[0]?.governorate ?? DEFAULT_DESTINATION;
}
