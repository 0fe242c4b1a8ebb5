import {
  calculateExchange,
  type exchangeEndpoints,
  exchangeRefusals,
  type ExchangeTerms,
  QUOTE_LIFETIME_MS,
} from '@qamariya/contracts/exchange';
import { MAX_AMOUNT } from '@qamariya/contracts/money';
import { addMilliseconds } from '@qamariya/contracts/time';

import { getTradableQuotes } from '#modules/rates';
import {
  createId,
  isSameSecret,
  type Keyring,
  type RouteReply,
  type RouteRequest,
  type Transaction,
} from '#platform';

type CreateQuote = typeof exchangeEndpoints.createQuote;

/** A quote is not stored. The client holds it in a token that is signed for one user. */
interface Quote {
  id: string;
  terms: ExchangeTerms;
  expiresAtMs: number;
}

function buildToken(keyring: Keyring, userId: string, payload: string): string {
  const signature = keyring.computeHmac(`exchange-quote:${userId}:${payload}`);
  return `${payload}.${signature}`;
}

export async function createQuote({
  context,
  session,
  body,
}: RouteRequest<CreateQuote>): Promise<RouteReply<CreateQuote>> {
  if (body.fromCurrency === body.toCurrency) throw exchangeRefusals.sameCurrency();
  const now = context.clock.now();
  const terms = calculateExchange(await getTradableQuotes(context.db, now), body);
  if (terms.toAmount === 0) throw exchangeRefusals.amountTooSmall();
  if (terms.toAmount > MAX_AMOUNT) throw exchangeRefusals.amountTooLarge();

  const expiresAt = addMilliseconds(now, QUOTE_LIFETIME_MS);
  const quote: Quote = { id: createId(), terms, expiresAtMs: expiresAt.getTime() };
  const payload = Buffer.from(JSON.stringify(quote)).toString('base64url');
  return { ...terms, expiresAt, quoteToken: buildToken(context.keyring, session.userId, payload) };
}

/** Returns the quote in `token`. Refuses a token that is altered, expired or another user's. */
export function verifyQuote(tx: Transaction, userId: string, token: string): Quote {
  const [payload = ''] = token.split('.');
  if (!isSameSecret(token, buildToken(tx.context.keyring, userId, payload))) {
    throw exchangeRefusals.quoteExpired();
  }
  const quote = JSON.parse(Buffer.from(payload, 'base64url').toString()) as Quote;
  if (quote.expiresAtMs < tx.now.getTime()) throw exchangeRefusals.quoteExpired();
  return quote;
}
