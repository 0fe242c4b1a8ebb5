import { cashDeskEndpoints, cashEndpoints } from '@qamariya/contracts/cash-desk';

import { getOperator } from '../../dev/server/accounts';
import { getMainBranch } from '../../dev/server/reference-data/branches';

/** Returns the calls of a teller at the main branch. `teller` defaults to the first operator. */
export async function openCounter(server, teller = undefined) {
  const { id, phone, call } = teller ?? (await getOperator(server));
  const { id: branchId } = await getMainBranch(server);
  return {
    id,
    phone,
    call,
    branchId,
    depositCash: (customer, body, options = {}) =>
      call(cashDeskEndpoints.createDeposit, {
        ...options,
        body: { userId: customer.id, branchId, currency: 'YER', ...body },
      }),
    payVoucher: (code, body = {}, options = {}) =>
      call(cashDeskEndpoints.payVoucher, {
        ...options,
        body: { code, branchId, idNumber: '01010123456', ...body },
      }),
  };
}

export function createWithdrawal(customer, amount, overrides = {}) {
  return customer.call(cashEndpoints.createWithdrawal, {
    body: { amount, currency: 'YER', pinDigest: customer.pinDigest, ...overrides },
  });
}
