import {
  courierCashEndpoints,
  exceptionQueue,
  trackingEndpoints,
} from '@qamariya/contracts/delivery';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  callWithId,
  countOutcomes,
  createDeliveryFixture,
  getBalance,
  getCourier,
  listJobs,
  listOpenExceptions,
  resolveException,
  setOrderStatus,
  setUpTestServer,
  submitProofPhoto,
} from '#test';

import { setUpOperator } from '../../../../../dev/server/roles/operator';

const server = setUpTestServer();
let operator, buyer, trader, courier, fixture, order;

beforeEach(async () => {
  fixture = await createDeliveryFixture(server);
  ({ operator, buyer, trader, courier } = fixture);
});

async function getBalances() {
  return { trader: await getBalance(trader), cashInHand: (await getCourier(courier)).cashInHand };
}

describe('7,000 YER collected of 10,000', () => {
  beforeEach(async () => {
    order = await fixture.createDeliveredCashOrder(7000);
  });

  it('books the cash and leaves the trader unpaid', async () => {
    expect(await getBalances()).toEqual({ trader: 0, cashInHand: 7000 });
  });

  it('opens an exception for the missing amount', async () => {
    expect(await listOpenExceptions(operator, order)).toMatchObject([
      { details: { kind: 'short_cash', amount: 3000 } },
    ]);
  });

  it.each(['courier', 'operator'])('pays the trader when the %s records the rest', async (role) => {
    await setOrderStatus(fixture[role], order, 'delivered', { codCollected: 10_000 });
    expect(await getBalances()).toEqual({ trader: 9700, cashInHand: 10_000 });
    expect(await listOpenExceptions(operator, order)).toEqual([]);
  });

  it('stays short when only part of the rest is recorded', async () => {
    await setOrderStatus(courier, order, 'delivered', { codCollected: 9000 });
    expect((await courier.call(courierCashEndpoints.listShortfalls)).items).toMatchObject([
      { total: 10_000, codCollected: 9000 },
    ]);
  });

  it('refuses to lower the recorded cash', async () => {
    await expect(
      setOrderStatus(courier, order, 'delivered', { codCollected: 3000 })
    ).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  it.each([
    ['charge_courier', 10_000],
    ['charge_company', 7000],
  ])('pays the trader in full on %s', async (resolution, cashInHand) => {
    await resolveException(operator, order, resolution);
    expect(await getBalances()).toEqual({ trader: 9700, cashInHand });
  });

  it('settles once when a charge races the recorded rest', async () => {
    const [exception] = await listOpenExceptions(operator, order);
    await countOutcomes([
      callWithId(operator, exceptionQueue.reject, exception, { reason: 'Unexplained' }),
      setOrderStatus(courier, order, 'delivered', { codCollected: 10_000 }),
    ]);
    expect(await getBalances()).toEqual({ trader: 9700, cashInHand: 10_000 });
  });

  it('refuses a decision on an amount that has changed', async () => {
    const [exception] = await listOpenExceptions(operator, order);
    await setOrderStatus(courier, order, 'delivered', { codCollected: 9000 });
    await expect(
      callWithId(operator, exceptionQueue.approve, exception, { version: exception.version })
    ).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  it('refuses a decision by the courier concerned', async () => {
    await setUpOperator({ server, account: courier, operator });
    await expect(resolveException(courier, order, 'charge_company')).rejects.toMatchObject({
      code: 'own_case',
    });
  });
});

describe('a photo in place of the hand-over code', () => {
  beforeEach(async () => {
    order = await fixture.createPickedUpOrder('wallet');
    await submitProofPhoto(courier, order);
  });

  it('pays nothing until it is confirmed', async () => {
    expect(await listJobs(courier)).toMatchObject([{ stage: 'awaiting_confirmation' }]);
    expect(await getBalance(trader)).toBe(0);
  });

  it('is shown to the buyer and not to the trader', async () => {
    const calls = [buyer, trader].map((account) =>
      callWithId(account, trackingEndpoints.getProofPhoto, order)
    );
    expect(await Promise.allSettled(calls)).toMatchObject([
      { status: 'fulfilled' },
      { reason: { status: 404 } },
    ]);
  });

  it('pays the trader when the buyer confirms', async () => {
    await setOrderStatus(buyer, order, 'delivered');
    expect(await getBalance(trader)).toBe(9700);
    expect(await listOpenExceptions(operator, order)).toEqual([]);
  });

  it('cannot be confirmed by the trader', async () => {
    await expect(setOrderStatus(trader, order, 'delivered')).rejects.toMatchObject({ status: 403 });
  });

  it('pays the trader when an operator confirms', async () => {
    await resolveException(operator, order, 'confirm_delivery');
    expect(await getBalance(trader)).toBe(9700);
  });

  it('is flagged for the operator when the buyer disputes it', async () => {
    await callWithId(buyer, trackingEndpoints.disputeProof, order);
    expect(await listOpenExceptions(operator, order)).toMatchObject([{ flagCount: 1 }]);
  });

  it('puts the job back in transit when an operator rejects it', async () => {
    await resolveException(operator, order, 'reject_proof');
    expect(await listJobs(courier)).toMatchObject([{ stage: 'in_transit' }]);
  });

  it('leaves the queue when the order is cancelled', async () => {
    await setOrderStatus(operator, order, 'cancelled');
    expect(await listOpenExceptions(operator, order)).toEqual([]);
  });
});
