import { type Provider, type SavedNumber, savedNumberEndpoints } from '@qamariya/contracts/billing';

import { useEndpointQuery } from '~/shared/api';

/** A provider with a number in that provider's canonical form. */
export interface BillAccount {
  provider: Provider;
  accountNo: string;
}

export function useSavedNumbers(): SavedNumber[] {
  return useEndpointQuery(savedNumberEndpoints.list, {}, { persist: true }).data?.items ?? [];
}

export function findSavedNumber(
  savedNumbers: SavedNumber[],
  { provider, accountNo }: BillAccount
): SavedNumber | undefined {
  return savedNumbers.find(
    (saved) => saved.provider === provider.id && saved.accountNo === accountNo
  );
}
