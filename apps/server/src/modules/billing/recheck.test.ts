import { billEndpoints, pendingBillsQueue } from '@qamariya/contracts/billing';
import { eq, sum } from 'drizzle-orm';
import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createLogger } from '#platform';
import { ledgerEntries } from '#schema/ledger';
import { notices } from '#schema/notices';
import {
  advanceClock,
  createAccount,
  getBalance,
  getOperator,
  payBill,
  runConcurrently,
  setUpTestServer,
} from '#test';

import { pendingHolding } from './payments';
import { recheckSweep } from './recheck';

const server = setUpTestServer({ logger: createLogger('error') });
let payer;

// A test's own sweep skips a payment that the periodic sweep has claimed but not yet checked.
beforeAll(() => server.stopBackgroundWork());

beforeEach(async () => {
  payer = await createAccount(server, { balances: { YER: 10_000 } });
  server.biller.outcome = 'pending';
});
afterEach(() => vi.restoreAllMocks());

function advanceMinutes(minuteCount) {
  return advanceClock(server, minuteCount * 60);
}

async function getStatus({ id }) {
  return (await payer.call(billEndpoints.getBillPayment, { params: { id } })).status;
}

/** Leaves the state of a crash between the debit and the call: the biller never sees the order. */
function payWithoutReachingBiller(overrides) {
  vi.spyOn(server.biller, 'submitPayment').mockRejectedValueOnce(new Error('Connection refused'));
  return payBill(payer, overrides);
}

describe('a pending payment', () => {
  it.each([
    [9, 'pending'],
    [10, 'success'],
  ])('after %i minutes is %s', async (minuteCount, expectedStatus) => {
    const payment = await payBill(payer);
    server.biller.outcome = 'success';
    await advanceMinutes(minuteCount);
    expect(await getStatus(payment)).toBe(expectedStatus);
  });

  it('is checked at doubling intervals of at most an hour', async () => {
    const { id } = await payBill(payer);
    const getPaymentStatus = vi.spyOn(server.biller, 'getPaymentStatus');
    const checkMinutes = [];
    for (let minute = 10; minute <= 190; minute += 10) {
      getPaymentStatus.mockClear();
      server.clock.advance(600_000);
      await recheckSweep.run(server.context);
      if (getPaymentStatus.mock.calls.some(([order]) => order.id === id)) checkMinutes.push(minute);
    }
    expect(checkMinutes).toEqual([10, 30, 70, 130, 190]);
  });

  it('is refunded once when concurrent sweeps learn that it failed', async () => {
    await payBill(payer);
    server.biller.outcome = 'failed';
    server.clock.advance(600_000);
    await Promise.all(runConcurrently(8, () => recheckSweep.run(server.context)));
    expect(await getBalance(payer)).toBe(10_000);
  });

  it('is never refunded while the biller times out', async () => {
    server.biller.outcome = 'timeout';
    const payment = await payBill(payer);
    await advanceMinutes(3 * 24 * 60);
    expect([await getStatus(payment), await getBalance(payer)]).toEqual(['pending', 9000]);
  });

  it('is submitted again when the biller never received it', async () => {
    const payment = await payWithoutReachingBiller({ accountNo: '779000201' });
    server.biller.outcome = 'success';
    await advanceMinutes(10);
    expect([await getStatus(payment), server.biller.getPaidAmount(payment)]).toEqual([
      'success',
      1000,
    ]);
  });

  it('notifies the payer when it is confirmed', async () => {
    const { id } = await payBill(payer);
    server.biller.outcome = 'success';
    await advanceMinutes(10);
    expect(
      await server.context.db
        .select()
        .from(notices)
        .where(eq(notices.path, `/bills/${id}`))
    ).toMatchObject([
      { userId: payer.id, text: { en: 'Your Yemen Mobile payment of 1,000 YER is confirmed' } },
    ]);
  });

  it('is an open item of the bills_pending account', async () => {
    await payBill(payer);
    const [{ balance }] = await server.context.db
      .select({ balance: sum(ledgerEntries.amount).mapWith(Number) })
      .from(ledgerEntries)
      .where(eq(ledgerEntries.account, 'bills_pending'));
    expect(await pendingHolding.sumOpenItems(server.context.db)).toEqual([
      { amount: balance, currency: 'YER' },
    ]);
  });
});

describe('the pending-bills queue', () => {
  let operator;
  beforeEach(async () => {
    operator = await getOperator(server);
  });

  async function createCase(account = payer) {
    const { id } = await payBill(account);
    await advanceMinutes(24 * 60);
    return { params: { id }, body: { reason: 'The provider has no record' } };
  }

  async function listCaseIds(query) {
    const { items } = await operator.call(pendingBillsQueue.list, {
      query: { q: payer.phone, ...query },
    });
    return items.map(({ id }) => id);
  }

  it('lists only payments that are pending for 24 hours', async () => {
    const olderPayment = await payBill(payer);
    await advanceMinutes(60);
    await payBill(payer);
    await advanceMinutes(23 * 60);
    expect(await listCaseIds()).toEqual([olderPayment.id]);
  });

  it('omits ordinary payments from the decided cases', async () => {
    server.biller.outcome = 'success';
    await payBill(payer);
    expect(await listCaseIds({ state: 'decided' })).toEqual([]);
  });

  it('cannot decide a recent payment', async () => {
    const { id } = await payBill(payer);
    await expect(
      operator.call(pendingBillsQueue.approve, { params: { id } })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('marks an approved payment as paid', async () => {
    const decision = await createCase();
    await operator.call(pendingBillsQueue.approve, decision);
    expect([await getStatus(decision.params), await getBalance(payer)]).toEqual(['success', 9000]);
  });

  it('refunds once when rejections race the sweep', async () => {
    const decision = await createCase();
    server.biller.outcome = 'failed';
    server.clock.advance(3_600_000);
    await Promise.allSettled([
      ...runConcurrently(5, () => operator.call(pendingBillsQueue.reject, decision)),
      recheckSweep.run(server.context),
    ]);
    expect(await getBalance(payer)).toBe(10_000);
  });

  it("refuses an operator's own payment", async () => {
    const payingOperator = await createAccount(server, {
      roles: ['operator'],
      balances: { YER: 1000 },
    });
    const decision = await createCase(payingOperator);
    await expect(payingOperator.call(pendingBillsQueue.reject, decision)).rejects.toMatchObject({
      code: 'own_case',
    });
  });

  it('leaves a case that the biller does not know to the operator', async () => {
    const { params } = await createCase();
    server.biller.resultsByOrderId.delete(params.id);
    server.biller.outcome = 'success';
    await advanceMinutes(60);
    expect(await operator.call(pendingBillsQueue.get, { params })).toMatchObject({
      status: 'pending',
      details: { lastReply: 'not_found' },
    });
  });
});
