import { type AccountSummary, billEndpoints, billingRefusals } from '@qamariya/contracts/billing';

import { hasRefusalCode, useEndpointQuery } from '~/shared/api';

import type { BillAccount } from './billAccount';

export interface Inquiry {
  summary: AccountSummary | undefined;
  error: Error | null;
  isLoading: boolean;
  /** Only this blocks a payment. A provider that is slow to answer can still be paid. */
  isUnknownAccount: boolean;
  refetch: () => unknown;
}

export function useInquiry({ provider, accountNo }: BillAccount): Inquiry {
  const body = { provider: provider.id, accountNo };
  const query = useEndpointQuery(billEndpoints.getAccount, { body });
  // A cached amount due may have been paid since, and offering it could make the user pay twice.
  const summary = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;

  return {
    summary,
    error: query.error,
    isLoading: query.isFetching && !summary,
    isUnknownAccount: hasRefusalCode(query.error, billingRefusals.accountNotFound),
    refetch: query.refetch,
  };
}
