import { activityEndpoints } from '@qamariya/contracts/activity';
import { exchangeEndpoints } from '@qamariya/contracts/exchange';
import { MAX_AMOUNT } from '@qamariya/contracts/money';
import { DAY_MS } from '@qamariya/contracts/time';
import { beforeEach, describe, expect, it } from 'vitest';

import { publishRates } from '#modules/rates';
import {
  acceptQuote,
  countOutcomes,
  createAccount,
  getBalance,
  requestQuote,
  runConcurrently,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let customer;
let quote;

function publishDollarRate(buy) {
  const quotes = { USD: { buy, sell: 53_500 }, SAR: { buy: 13_980, sell: 14_020 } };
  return publishRates(server.context, { zone: 'sanaa', quotes });
}

async function getBalances() {
  return { USD: await getBalance(customer, 'USD'), YER: await getBalance(customer) };
}

beforeEach(async () => {
  await publishDollarRate(53_000);
  customer = await createAccount(server, { balances: { USD: 30_000 } });
  quote = await requestQuote(customer, 10_000, 'USD', 'YER');
});

describe('POST /exchanges/quotes', () => {
  it.each([
    ['same_currency', 100, 'USD', 'USD'],
    ['exchange_amount_too_small', 5, 'YER', 'USD'],
    ['exchange_amount_too_large', MAX_AMOUNT, 'USD', 'YER'],
  ])('refuses with %s', async (code, ...request) => {
    await expect(requestQuote(customer, ...request)).rejects.toMatchObject({ code });
  });

  it('refuses stale rates', async () => {
    server.clock.advance(DAY_MS + 1);
    await expect(requestQuote(customer, 100, 'USD', 'YER')).rejects.toMatchObject({
      code: 'rates_stale',
    });
  });
});

describe('POST /exchanges', () => {
  it('moves the quoted amounts between the two wallets', async () => {
    await acceptQuote(customer, quote);
    expect(await getBalances()).toEqual({ USD: 20_000, YER: 53_000 });
  });

  it('credits nothing when the balance is insufficient', async () => {
    const largeQuote = await requestQuote(customer, 30_001, 'USD', 'YER');
    await expect(acceptQuote(customer, largeQuote)).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
    expect(await getBalances()).toEqual({ USD: 30_000, YER: 0 });
  });

  it('refuses a quote after 60 seconds', async () => {
    server.clock.advance(60_001);
    await expect(acceptQuote(customer, quote)).rejects.toMatchObject({ code: 'quote_expired' });
  });

  it('refuses with the new figure when the rate has changed', async () => {
    await publishDollarRate(52_900);
    await expect(acceptQuote(customer, quote)).rejects.toMatchObject({
      code: 'rate_changed',
      details: { amount: 52_900, currency: 'YER' },
    });
  });

  it('accepts a quote once', async () => {
    const outcomes = await countOutcomes(runConcurrently(5, () => acceptQuote(customer, quote)));
    expect(outcomes).toEqual({ ok: 1, quote_used: 4 });
  });

  it('replays a retry that arrives after the quote expired', async () => {
    const firstReply = await acceptQuote(customer, quote, { idempotencyKey: 'retried' });
    server.clock.advance(120_000);
    expect(await acceptQuote(customer, quote, { idempotencyKey: 'retried' })).toEqual(firstReply);
  });

  it('refuses an altered quote', async () => {
    const [payload] = (await requestQuote(customer, 20_000, 'USD', 'YER')).quoteToken.split('.');
    const [, signature] = quote.quoteToken.split('.');
    await expect(
      acceptQuote(customer, { quoteToken: `${payload}.${signature}` })
    ).rejects.toMatchObject({ code: 'quote_expired' });
  });

  it("refuses another user's quote", async () => {
    const otherAccount = await createAccount(server, { balances: { USD: 30_000 } });
    await expect(acceptQuote(otherAccount, quote)).rejects.toMatchObject({ code: 'quote_expired' });
  });

  it('refuses an unverified user', async () => {
    const applicant = await createAccount(server, { verified: false, balances: { USD: 100 } });
    const ownQuote = await requestQuote(applicant, 100, 'USD', 'YER');
    await expect(acceptQuote(applicant, ownQuote)).rejects.toMatchObject({
      code: 'verification_required',
    });
  });
});

it('returns the receipt to its owner', async () => {
  const exchange = await acceptQuote(customer, quote);
  expect(await customer.call(exchangeEndpoints.get, { params: { id: exchange.id } })).toEqual(
    exchange
  );
});

it('lists both sides in Activity across a page boundary', async () => {
  await acceptQuote(customer, quote);
  const query = { type: 'exchange', limit: 1 };
  const firstPage = await customer.call(activityEndpoints.list, { query });
  const secondPage = await customer.call(activityEndpoints.list, {
    query: { ...query, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { amount: 53_000, currency: 'YER' },
    { amount: -10_000, currency: 'USD' },
  ]);
});
