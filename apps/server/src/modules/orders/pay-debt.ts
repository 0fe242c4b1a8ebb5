import { MAX_AMOUNT } from '@qamariya/contracts/money';
import { type orderEndpoints, orderRefusals } from '@qamariya/contracts/orders';

import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { createId, type RouteReply, type RouteRequest } from '#platform';
import { debtPayments } from '#schema/orders';

import { repayTraderDebt } from './trader-debt';

type PayDebt = typeof orderEndpoints.payDebt;

/** Lets a trader who expects no further sales clear a debt, which would block account closure. */
export function payDebt(request: RouteRequest<PayDebt>): Promise<RouteReply<PayDebt>> {
  return runPayment(request, {
    requiresVerification: false,
    async execute(tx, trader) {
      const amount = await repayTraderDebt(tx, trader.id, MAX_AMOUNT);
      if (amount === 0) throw orderRefusals.noDebt();
      assertExpectedTotal(request.body.expectedTotal, amount, 'YER');

      const id = createId();
      tx.deferInsert(debtPayments, [{ id, traderId: trader.id, amount, createdAt: tx.now }]);
      postEntries(tx, {
        kind: 'debt',
        refId: id,
        currency: 'YER',
        entries: [
          { account: 'wallet', ownerId: trader.id, amount: -amount },
          { account: 'trader_debt', ownerId: trader.id, amount },
        ],
      });
      return { id, amount };
    },
  });
}
