import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import type { Currency } from '@qamariya/contracts/money';

import { type EndpointQuery, useEndpointQuery } from '~/shared/api';

export function useWallets(): EndpointQuery<typeof ledgerEndpoints.listWallets> {
  return useEndpointQuery(ledgerEndpoints.listWallets, {}, { persist: true });
}

export function useBalance(currency: Currency): number | undefined {
  return useWallets().data?.items.find((wallet) => wallet.currency === currency)?.balance;
}
