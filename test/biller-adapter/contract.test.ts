import { billerAccountSchema, billerResultSchema, createId } from '@qamariya/server/platform';
import { describe, expect, it, vi } from 'vitest';

import { subject } from './subject';

const CALL_TIMEOUT_MS = 12_000;
const SETTLEMENT_TIMEOUT_MS = 40_000;

const { biller, unreachableBiller, prepaidAccount, postpaidAccount, unknownAccount } = subject;

function createOrder(overrides = {}) {
  return {
    ...prepaidAccount,
    id: createId(),
    amount: subject.topUpAmount,
    bundleCode: null,
    ...overrides,
  };
}

function callAdapter(adapter, method, input) {
  return adapter[method](input, AbortSignal.timeout(CALL_TIMEOUT_MS));
}

async function getAccount(account) {
  return billerAccountSchema.parse(await callAdapter(biller, 'getAccount', account));
}

async function submitPayment(order) {
  return billerResultSchema.parse(await callAdapter(biller, 'submitPayment', order));
}

async function getPaymentStatus(order) {
  return billerResultSchema.parse(await callAdapter(biller, 'getPaymentStatus', order));
}

function waitForSettlement(order) {
  return vi.waitUntil(
    async () => {
      const result = await getPaymentStatus(order);
      return result.status !== 'pending' && result;
    },
    { timeout: SETTLEMENT_TIMEOUT_MS, interval: 1000 }
  );
}

async function settleOrder(order) {
  const result = await submitPayment(order);
  return result.status === 'pending' ? waitForSettlement(order) : result;
}

describe('getAccount', () => {
  it('returns an amount due for a postpaid account', async () => {
    expect(await getAccount(postpaidAccount)).toMatchObject({ amountDue: expect.any(Number) });
  });

  it('returns no amount due for a prepaid account', async () => {
    expect(await getAccount(prepaidAccount)).toMatchObject({ amountDue: null });
  });

  it('returns null for an unknown account', async () => {
    expect(await getAccount(unknownAccount)).toBeNull();
  });
});

describe('submitPayment', () => {
  it('pays a top-up and returns a reference', async () => {
    expect(await settleOrder(createOrder())).toMatchObject({
      status: 'success',
      providerRef: expect.any(String),
    });
  });

  it('activates a bundle', async () => {
    const order = createOrder({ bundleCode: subject.bundle.code, amount: subject.bundle.price });
    expect(await settleOrder(order)).toMatchObject({ status: 'success' });
  });

  it('fails a payment to an unknown account', async () => {
    expect(await settleOrder(createOrder(unknownAccount))).toMatchObject({ status: 'failed' });
  });

  it('returns the first result for a repeated id', async () => {
    const order = createOrder();
    const firstResult = await settleOrder(order);
    expect(await submitPayment(order)).toEqual(firstResult);
  });

  it('credits the account once for concurrent calls with one id', async () => {
    const order = createOrder();
    const { balance } = await getAccount(prepaidAccount);
    await Promise.all([settleOrder(order), settleOrder(order)]);
    expect(await getAccount(prepaidAccount)).toMatchObject({ balance: balance + order.amount });
  });
});

describe('getPaymentStatus', () => {
  it.each([
    ['successful', {}],
    ['failed', unknownAccount],
  ])('repeats the result of a %s payment', async (_name, overrides) => {
    const order = createOrder(overrides);
    const result = await settleOrder(order);
    expect(await getPaymentStatus(order)).toEqual(result);
  });

  it('returns not_found for an id that was never submitted', async () => {
    expect(await getPaymentStatus(createOrder())).toEqual({ status: 'not_found' });
  });
});

describe('when the biller does not answer', () => {
  it.each(['getAccount', 'submitPayment', 'getPaymentStatus'])('%s rejects', async (method) => {
    await expect(callAdapter(unreachableBiller, method, createOrder())).rejects.toThrow();
  });
});
