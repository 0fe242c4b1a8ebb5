import {
  billEndpoints,
  billingRefusals,
  type Provider,
  type SavedNumber,
  savedNumberEndpoints,
} from '@qamariya/contracts/billing';
import { MINUTE_MS } from '@qamariya/contracts/time';

import { type EndpointQuery, hasRefusalCode, useEndpointQuery } from '~/shared/api';

/** A provider with a number in that provider's canonical form. */
export interface BillAccount {
  provider: Provider;
  accountNo: string;
}

export type Inquiry = EndpointQuery<typeof billEndpoints.getAccount>;

export function useInquiry({ provider, accountNo }: BillAccount): Inquiry {
  const body = { provider: provider.id, accountNo };
  return useEndpointQuery(billEndpoints.getAccount, { body }, { staleTime: MINUTE_MS });
}

/** Only a definite answer blocks a payment. A provider that is slow to answer can still be paid. */
export function isUnknownAccount(inquiry: Inquiry): boolean {
  return hasRefusalCode(inquiry.error, billingRefusals.accountNotFound);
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
