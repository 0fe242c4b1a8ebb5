import { cashDeskEndpoints, cashEndpoints } from '@qamariya/contracts/cash-desk';

import { buildSinglePage, defineRoute, type Route } from '#platform';

import { createDeposit, findDepositor } from './deposits';
import { listOperations } from './list-operations';
import { findVoucher, payVoucher } from './payouts';
import { getCustomerReceipt, getTellerReceipt, presentCustomerReceipt } from './receipts';
import { requestReversal } from './reversals';
import { cancelWithdrawal, createWithdrawal, listOpenWithdrawals } from './withdrawals';

export const routes: Route[] = [
  defineRoute(cashEndpoints.createWithdrawal, createWithdrawal),
  defineRoute(cashEndpoints.listOpenWithdrawals, async ({ context, session }) => {
    const withdrawals = await listOpenWithdrawals(context.db, session.userId);
    return buildSinglePage(withdrawals.map(presentCustomerReceipt));
  }),
  defineRoute(cashEndpoints.cancelWithdrawal, cancelWithdrawal),
  defineRoute(cashEndpoints.getReceipt, getCustomerReceipt),
  defineRoute(cashDeskEndpoints.findDepositor, findDepositor),
  defineRoute(cashDeskEndpoints.createDeposit, createDeposit),
  defineRoute(cashDeskEndpoints.requestReversal, requestReversal),
  defineRoute(cashDeskEndpoints.findVoucher, findVoucher),
  defineRoute(cashDeskEndpoints.payVoucher, payVoucher),
  defineRoute(cashDeskEndpoints.listOperations, listOperations),
  defineRoute(cashDeskEndpoints.getReceipt, ({ context, session, params, language }) =>
    getTellerReceipt(context, params.id, { operatorId: session.userId, language })
  ),
];
