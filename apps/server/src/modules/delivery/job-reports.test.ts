import { activityEndpoints } from '@qamariya/contracts/activity';
import {
  courierCashEndpoints,
  dispatchEndpoints,
  exceptionQueue,
  jobEndpoints,
} from '@qamariya/contracts/delivery';
import { deletionEndpoints } from '@qamariya/contracts/privacy';
import { refundQueue } from '@qamariya/contracts/refunds';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  callWithId,
  createCourier,
  createDeliveryFixture,
  getBalance,
  getCourier,
  getMainBranch,
  getOrder,
  getStock,
  getTracking,
  listOpenExceptions,
  requestRefund,
  resolveException,
  setOrderStatus,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let operator, buyer, trader, courier, fixture, order;

beforeEach(async () => {
  fixture = await createDeliveryFixture(server);
  ({ operator, buyer, trader, courier } = fixture);
});

function reportAttempt(body, options) {
  return callWithId(courier, jobEndpoints.reportAttempt, order, body, options);
}

async function reportPickupAndDelivery(account = courier) {
  await callWithId(account, jobEndpoints.reportPickup, order);
  return callWithId(account, jobEndpoints.reportCashDelivery, order, { codCollected: order.total });
}

async function assignToNewCourier() {
  const newCourier = await createCourier(server);
  await callWithId(operator, dispatchEndpoints.assign, order, { courierId: newCourier.id });
  return newCourier;
}

async function getCashInHand() {
  return (await getCourier(courier)).cashInHand;
}

describe('failed attempts', () => {
  beforeEach(async () => {
    order = await fixture.createPickedUpOrder('wallet');
  });

  it('shows the reason and the new time to the buyer', async () => {
    const attempt = {
      reason: 'absent',
      nextAttemptAt: new Date(Date.now() + 3_600_000).toISOString(),
    };
    await reportAttempt(attempt);
    expect(await getTracking(buyer, order)).toMatchObject({
      stage: 'in_transit',
      attempts: [attempt],
    });
  });

  it('accepts a queued report whose new time has passed', async () => {
    expect(
      await reportAttempt({ reason: 'absent', nextAttemptAt: '2020-01-01T00:00:00Z' })
    ).toEqual({ outcome: 'applied' });
  });

  it('records a resent report once', async () => {
    await reportAttempt({ reason: 'absent' }, { idempotencyKey: 'attempt-1' });
    await reportAttempt({ reason: 'absent' }, { idempotencyKey: 'attempt-1' });
    expect((await getTracking(buyer, order)).attempts).toHaveLength(1);
  });

  it.each([[['refused']], [['absent', 'unreachable', 'absent']]])(
    'starts the return after %j',
    async (reasons) => {
      for (const reason of reasons) await reportAttempt({ reason });
      expect(await getTracking(trader, order)).toMatchObject({
        stage: 'returning',
        actions: ['confirm_return'],
      });
    }
  );

  it('cancels, restocks and refunds when the shop confirms the return', async () => {
    await reportAttempt({ reason: 'refused' });
    expect(await setOrderStatus(trader, order, 'cancelled')).toMatchObject({
      cancelCause: 'returned',
    });
    expect([await getStock(trader, fixture.product), await getBalance(buyer)]).toEqual([
      100, 900_000,
    ]);
  });

  it('refuses a return confirmation while attempts remain', async () => {
    await reportAttempt({ reason: 'absent' });
    await expect(setOrderStatus(trader, order, 'cancelled')).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });
});

describe('reports for a current job', () => {
  beforeEach(async () => {
    order = await fixture.createReadyOrder();
  });

  it('pays once when the reports are repeated with new keys', async () => {
    await reportPickupAndDelivery();
    await reportPickupAndDelivery();
    expect([await getBalance(trader), await getCashInHand()]).toEqual([9700, 10_000]);
  });

  it('refuses a courier who never had the job', async () => {
    await expect(reportPickupAndDelivery(await createCourier(server))).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('reports for a job that moved to another courier', () => {
  beforeEach(async () => {
    order = await fixture.createReadyOrder();
    await assignToNewCourier();
    await reportPickupAndDelivery();
  });

  it('opens one exception for both reports', async () => {
    expect(await listOpenExceptions(operator, order)).toMatchObject([
      { details: { kind: 'conflict', reportedAction: 'deliver', amount: 10_000 } },
    ]);
  });

  it('books the cash once', async () => {
    await reportPickupAndDelivery();
    expect([await getBalance(trader), await getCashInHand()]).toEqual([0, 10_000]);
  });

  it('delivers the order when an operator applies the report', async () => {
    await resolveException(operator, order, 'apply_report');
    expect(await getOrder(buyer, order)).toMatchObject({
      status: 'delivered',
      courierId: courier.id,
    });
    expect([await getBalance(trader), await getCashInHand()]).toEqual([9700, 10_000]);
  });

  it.each([10_000, 0])(
    'books the cash once when the courier gets the job back and delivers it with %i',
    async (codCollected) => {
      await callWithId(operator, dispatchEndpoints.assign, order, { courierId: courier.id });
      await setOrderStatus(courier, order, 'picked_up');
      await callWithId(courier, jobEndpoints.reportCashDelivery, order, { codCollected });
      expect([await getBalance(trader), await getCashInHand()]).toEqual([9700, 10_000]);
      expect(await listOpenExceptions(operator, order)).toEqual([]);
    }
  );
});

it('starts the return when an operator applies a late refusal', async () => {
  order = await fixture.createReadyOrder();
  await assignToNewCourier();
  await reportAttempt({ reason: 'refused' });
  await resolveException(operator, order, 'apply_report');
  expect(await getTracking(trader, order)).toMatchObject({ stage: 'returning' });
});

describe.each([0, 4000])(
  'covering the shortfall after another courier collected %i',
  (codCollected) => {
    beforeEach(async () => {
      order = await fixture.createPickedUpOrder('cod');
      await setOrderStatus(await assignToNewCourier(), order, 'delivered', { codCollected });
      await reportPickupAndDelivery();
      const conflict = (await listOpenExceptions(operator, order)).find(
        ({ details }) => details.kind === 'conflict'
      );
      await callWithId(operator, exceptionQueue.approve, conflict);
    });

    it('pays the trader and refunds the excess', async () => {
      expect([await getBalance(trader), await getBalance(buyer)]).toEqual([
        9700,
        900_000 + codCollected,
      ]);
    });

    it('closes the short-cash exception too', async () => {
      expect(await listOpenExceptions(operator, order)).toEqual([]);
    });
  }
);

describe('reports for a cancelled job', () => {
  beforeEach(async () => {
    order = await fixture.createReadyOrder();
    await setOrderStatus(operator, order, 'cancelled');
    await reportPickupAndDelivery();
  });

  it.each([
    ['pay_trader', 'trader', { kind: 'sale', amount: 9700 }, 9700],
    ['refund_buyer', 'buyer', { kind: 'refund_received', amount: 10_000 }, 910_000],
  ])('%s credits the %s', async (resolution, role, expectedActivity, expectedBalance) => {
    await resolveException(operator, order, resolution);
    expect(await getBalance(fixture[role])).toBe(expectedBalance);
    expect((await fixture[role].call(activityEndpoints.list)).items[0]).toMatchObject(
      expectedActivity
    );
  });

  it.each(['buyer', 'trader'])('blocks the closure of the %s until it is decided', async (role) => {
    const listBlockerCodes = async () =>
      (await fixture[role].call(deletionEndpoints.getStatus)).blockers.map(({ code }) => code);
    expect(await listBlockerCodes()).toContain('unmatched_cash');
    await resolveException(operator, order, 'dismiss_report');
    expect(await listBlockerCodes()).not.toContain('unmatched_cash');
  });

  it('clears the debt when the report is dismissed', async () => {
    await resolveException(operator, order, 'dismiss_report');
    expect(await getCashInHand()).toBe(0);
  });

  it('returns handed-in cash to the wallet when the report is dismissed', async () => {
    await callWithId(operator, courierCashEndpoints.handInAtBranch, courier, {
      amount: 4000,
      branchId: (await getMainBranch(server)).id,
    });
    await resolveException(operator, order, 'dismiss_report');
    expect([await getCashInHand(), await getBalance(courier)]).toEqual([0, 4000]);
  });
});

describe('paying the trader for a cancelled job', () => {
  beforeEach(async () => {
    fixture = await createDeliveryFixture(server, { fee: 1000, courierPay: 700 });
    ({ buyer, trader, courier } = fixture);
    order = await fixture.createReadyOrder('cod', { qty: 2 });
  });

  it('takes the trader’s debt from the proceeds and pays the courier', async () => {
    const refund = await requestRefund(buyer, await fixture.createDeliveredCashOrder());
    await callWithId(operator, refundQueue.approve, refund);
    await setOrderStatus(operator, order, 'cancelled');
    await reportPickupAndDelivery();
    await resolveException(operator, order, 'pay_trader');
    expect([await getBalance(trader), await getBalance(courier)]).toEqual([2 * 9700, 2 * 700]);
  });

  it('pays the trader only, once the shop has confirmed a return', async () => {
    await setOrderStatus(courier, order, 'picked_up');
    await reportAttempt({ reason: 'refused' });
    await setOrderStatus(trader, order, 'cancelled');
    await reportPickupAndDelivery();
    await resolveException(operator, order, 'pay_trader');
    expect([await getBalance(trader), await getBalance(courier)]).toEqual([2 * 9700, 0]);
  });
});
