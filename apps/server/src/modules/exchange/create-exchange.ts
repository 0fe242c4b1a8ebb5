import {
  calculateExchange,
  type exchangeEndpoints,
  exchangeRefusals,
} from '@qamariya/contracts/exchange';

import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { getTradableQuotes } from '#modules/rates';
import { createId, type RouteReply, type RouteRequest } from '#platform';
import { exchanges } from '#schema/exchange';

import { verifyQuote } from './quotes';

type CreateExchange = typeof exchangeEndpoints.create;

export function createExchange(
  request: RouteRequest<CreateExchange>
): Promise<RouteReply<CreateExchange>> {
  const { quoteToken, expectedTotal } = request.body;

  return runPayment(request, {
    requiresVerification: true,
    async execute(tx, user) {
      const quote = verifyQuote(tx, user.id, quoteToken);
      const terms = calculateExchange(await getTradableQuotes(tx, tx.now), quote.terms);
      const { fromCurrency, fromAmount, toCurrency, toAmount } = terms;
      if (toAmount !== quote.terms.toAmount) {
        throw exchangeRefusals.rateChanged({ amount: toAmount, currency: toCurrency });
      }
      assertExpectedTotal(expectedTotal, fromAmount, fromCurrency);

      const exchange = { id: quote.id, userId: user.id, createdAt: tx.now, ...terms };
      tx.deferInsert(exchanges, [{ creditId: createId(), ...exchange }], {
        exchanges_pkey: exchangeRefusals.quoteUsed,
      });
      postEntries(tx, {
        kind: 'exchange',
        refId: exchange.id,
        currency: fromCurrency,
        entries: [
          { account: 'wallet', ownerId: user.id, amount: -fromAmount },
          { account: 'exchange_position', amount: fromAmount },
          { account: 'exchange_position', amount: -toAmount, currency: toCurrency },
          { account: 'wallet', ownerId: user.id, amount: toAmount, currency: toCurrency },
        ],
      });
      return exchange;
    },
  });
}
