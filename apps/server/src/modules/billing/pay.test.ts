import { randomUUID } from 'node:crypto';

import { activityEndpoints } from '@qamariya/contracts/activity';
import { billEndpoints, providerEndpoints } from '@qamariya/contracts/billing';
import { DAY_MS } from '@qamariya/contracts/time';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  advanceClock,
  buyBundle,
  computePinDigest,
  countOutcomes,
  createAccount,
  DAY_SECONDS,
  getBalance,
  payBill,
  runConcurrently,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let payer;

beforeEach(async () => {
  payer = await createAccount(server, { balances: { YER: 10_000 } });
  server.biller.outcome = 'success';
});
afterEach(() => vi.restoreAllMocks());

function getAccount(accountNo) {
  return payer.call(billEndpoints.getAccount, { body: { provider: 'yemen-mobile', accountNo } });
}

describe('POST /bills/inquiry', () => {
  it('returns the amount due of a postpaid number', async () => {
    expect(await getAccount('779000101')).toEqual({
      amountDue: 2510,
      balance: null,
      loan: 0,
      pendingAmount: 0,
    });
  });

  it('returns the balance and loan of a prepaid number', async () => {
    expect(await getAccount('779000104')).toEqual({
      amountDue: null,
      balance: 104,
      loan: 200,
      pendingAmount: 0,
    });
  });

  it('totals the caller’s pending payments to that number', async () => {
    await payBill(payer, { accountNo: '779000103', amount: 100 });
    server.biller.outcome = 'pending';
    await payBill(payer, { accountNo: '779000103', amount: 700 });
    await payBill(payer, { accountNo: '779000105', amount: 200 });
    expect(await getAccount('779000103')).toMatchObject({ pendingAmount: 700 });
  });

  it('refuses a number that the provider does not know', async () => {
    await expect(getAccount('779404404')).rejects.toMatchObject({ code: 'bill_account_not_found' });
  });

  it('reports a timeout without calling the number wrong', async () => {
    server.biller.outcome = 'timeout';
    await expect(getAccount('779000101')).rejects.toMatchObject({ code: 'bill_inquiry_failed' });
  });

  it('is rate limited', async () => {
    const outcomes = await countOutcomes(runConcurrently(62, () => getAccount('779000101')));
    expect(outcomes).toEqual({ ok: 60, rate_limited: 2 });
  });
});

describe('POST /bills/pay', () => {
  it('debits the amount and replies with the result', async () => {
    expect(await payBill(payer)).toMatchObject({
      status: 'success',
      providerRef: expect.any(String),
    });
    expect(await getBalance(payer)).toBe(9000);
  });

  it('pays each of the eight providers', async () => {
    const numbersByProvider = {
      'yemen-mobile': '781234567',
      sabafon: '711234567',
      you: '731234567',
      y: '701234567',
      'fixed-line': '04234567',
      'yemen-net': '012345678',
      'yemen-4g': '101234567',
      'aden-net': '791234567',
    };
    const calls = Object.entries(numbersByProvider).map(([provider, accountNo]) =>
      payBill(payer, { provider, accountNo })
    );
    expect(await countOutcomes(calls)).toEqual({ ok: 8 });
  });

  it('sends the biller the canonical form of a typed number', async () => {
    await payBill(payer, { provider: 'you', accountNo: '+٩٦٧ ٧٣٩ ٠٠٠ ١١١' });
    expect(server.biller.getPaidAmount({ provider: 'you', accountNo: '739000111' })).toBe(1000);
  });

  it('refunds a payment that the biller fails', async () => {
    server.biller.outcome = 'failed';
    expect(await payBill(payer)).toMatchObject({
      status: 'failed',
      failureReason: 'The provider declined the payment',
    });
    expect(await getBalance(payer)).toBe(10_000);
  });

  it.each([
    ['invalid_account_no', { accountNo: '711234567' }],
    ['provider_unavailable', { provider: 'unknown' }],
    ['amount_out_of_range', { amount: 5_000_001 }],
    ['insufficient_balance', { amount: 10_001 }],
    ['wrong_pin', { pinDigest: computePinDigest('9173') }],
  ])('refuses with %s before calling the biller', async (code, overrides) => {
    const submitPayment = vi.spyOn(server.biller, 'submitPayment');
    await expect(payBill(payer, overrides)).rejects.toMatchObject({ code });
    expect(submitPayment).not.toHaveBeenCalled();
  });

  it('debits and submits once for concurrent requests with one key', async () => {
    const submitPayment = vi.spyOn(server.biller, 'submitPayment');
    await Promise.all(runConcurrently(20, () => payBill(payer, {}, { idempotencyKey: 'once' })));
    expect(submitPayment).toHaveBeenCalledOnce();
    expect(await getBalance(payer)).toBe(9000);
  });

  it('replays the settled result', async () => {
    const firstReply = await payBill(payer, {}, { idempotencyKey: 'replayed' });
    expect(await payBill(payer, {}, { idempotencyKey: 'replayed' })).toEqual(firstReply);
  });

  it('hides a payment from another user', async () => {
    const { id } = await payBill(payer);
    const otherAccount = await createAccount(server);
    await expect(
      otherAccount.call(billEndpoints.getBillPayment, { params: { id } })
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('POST /bundles/buy', () => {
  it("activates the bundle for the catalogue's price", async () => {
    expect(await buyBundle(payer)).toMatchObject({ status: 'active', bundleName: 'Mazaya Weekly' });
    expect(await getBalance(payer)).toBe(9400);
  });

  it('sends the biller the code of the bundle', async () => {
    const submitPayment = vi.spyOn(server.biller, 'submitPayment');
    await buyBundle(payer);
    expect(submitPayment.mock.calls[0][0]).toMatchObject({ bundleCode: 'B101', amount: 600 });
  });

  it('reports the end of the validity period', async () => {
    const { expiresAt, createdAt } = await buyBundle(payer);
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(7 * DAY_MS);
  });

  it('refunds a failed activation', async () => {
    server.biller.outcome = 'failed';
    expect(await buyBundle(payer)).toMatchObject({ status: 'failed', expiresAt: null });
    expect(await getBalance(payer)).toBe(10_000);
  });

  it.each([
    ['invalid_account_no', { number: '731234567' }],
    ['bundle_unavailable', { bundleId: randomUUID() }],
    ['total_changed', { expectedTotal: 500 }],
  ])('refuses with %s', async (code, overrides) => {
    await expect(buyBundle(payer, overrides)).rejects.toMatchObject({ code });
  });
});

it('lists bills and bundles in Activity with their provider and status', async () => {
  await payBill(payer);
  server.biller.outcome = 'pending';
  await buyBundle(payer);
  const { items } = await payer.call(activityEndpoints.list, {
    query: { limit: 2 },
    language: 'ar',
  });
  expect(items).toMatchObject([
    { kind: 'bundle', status: 'pending', amount: -600, counterparty: 'يمن موبايل' },
    { kind: 'bill', status: 'completed', amount: -1000, counterparty: 'يمن موبايل' },
  ]);
});

describe('the daily limit of an unverified user', () => {
  beforeEach(async () => {
    payer = await createAccount(server, { verified: false, balances: { YER: 900_000 } });
  });

  it('is shared by bills and bundles', async () => {
    await payBill(payer, { amount: 499_500 });
    await expect(buyBundle(payer)).rejects.toMatchObject({
      code: 'daily_limit_exceeded',
      details: { remaining: 500 },
    });
  });

  it('holds under concurrent pending payments', async () => {
    server.biller.outcome = 'pending';
    const outcomes = await countOutcomes(
      runConcurrently(8, () => payBill(payer, { amount: 100_000 }))
    );
    expect(outcomes).toEqual({ ok: 5, daily_limit_exceeded: 3 });
  });

  it('does not count a refunded payment', async () => {
    server.biller.outcome = 'failed';
    await payBill(payer, { amount: 500_000 });
    server.biller.outcome = 'success';
    expect(await payBill(payer, { amount: 500_000 })).toMatchObject({ status: 'success' });
  });

  it('resets on the next day', async () => {
    await payBill(payer, { amount: 500_000 });
    await advanceClock(server, DAY_SECONDS);
    expect(await payBill(payer)).toMatchObject({ status: 'success' });
  });
});

describe('without a biller', () => {
  beforeEach(() => {
    server.context.biller = undefined;
  });
  afterEach(() => {
    server.context.biller = server.biller;
  });

  it('lists no provider', async () => {
    expect((await server.call(providerEndpoints.list)).items).toEqual([]);
  });

  it('refuses a bill before any debit', async () => {
    await expect(payBill(payer)).rejects.toMatchObject({ code: 'biller_unavailable' });
    expect(await getBalance(payer)).toBe(10_000);
  });

  it('refuses a bundle', async () => {
    await expect(buyBundle(payer, { bundleId: randomUUID() })).rejects.toMatchObject({
      code: 'biller_unavailable',
    });
  });
});
