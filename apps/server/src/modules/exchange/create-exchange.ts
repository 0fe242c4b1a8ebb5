import {
  calculateExchange,
  type exchangeEndpoints,
  exchangeRefusals,
} from '@qamariya/contracts/exchange';

import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { getTradableQuotes } from '#modules/rates';
import {
  createId,
  createPlaceholders,
  getViolatedConstraint,
  prepareStatement,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { exchanges } from '#schema/exchange';

import { verifyQuote } from './quotes';

type CreateExchange = typeof exchangeEndpoints.create;

const insertExchange = prepareStatement((db) =>
  db
    .insert(exchanges)
    .values(
      createPlaceholders(
        'id',
        'creditId',
        'userId',
        'fromCurrency',
        'fromAmount',
        'toCurrency',
        'toAmount',
        'buyRate',
        'sellRate',
        'createdAt'
      )
    )
);

function translateInsertError(error: unknown): never {
  throw getViolatedConstraint(error) === 'exchanges_pkey' ? exchangeRefusals.quoteUsed() : error;
}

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

      const exchange = { ...terms, id: quote.id, userId: user.id, createdAt: tx.now };
      tx.defer(
        insertExchange(tx, { ...exchange, creditId: createId() }).catch(translateInsertError)
      );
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
