import { cashEndpoints, type CustomerReceipt } from '@qamariya/contracts/cash-desk';

import { setEndpointData } from '~/shared/api';

/** Lets the screen of `receipt` open without waiting for a request. */
export function cacheReceipt(receipt: CustomerReceipt): void {
  setEndpointData(cashEndpoints.getReceipt, { params: { id: receipt.id } }, receipt);
}
