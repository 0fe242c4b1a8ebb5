import {
  courierCashEndpoints,
  courierEndpoints,
  dispatchEndpoints,
  jobEndpoints,
} from '@qamariya/contracts/delivery';
import { noticeEndpoints } from '@qamariya/contracts/notices';
import { and, eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { dispatchWaitingOrders } from '#modules/delivery';
import { couriers } from '#schema/delivery';
import { notices } from '#schema/notices';
import {
  advanceClock,
  callWithId,
  createCourier,
  createDeliveryFixture,
  getMainBranch,
  getOrder,
  listJobs,
  runConcurrently,
  setDuty,
  setUpTestServer,
} from '#test';

import { startDevServer } from '../../../../../dev/server/dev-server';
import { setUpCourier } from '../../../../../dev/server/roles/courier';

const PICKUP_TIMEOUT_SECONDS = 121 * 60;

const server = setUpTestServer();
let operator, buyer, courier, fixture;

// A call skips a waiting order while the periodic sweep has it locked.
beforeAll(() => server.stopBackgroundWork());

beforeEach(async () => {
  fixture = await createDeliveryFixture(server);
  ({ operator, buyer, courier } = fixture);
});

async function getCourierId(order) {
  return (await getOrder(buyer, order)).courierId;
}

function setCashLimit(cashLimit) {
  return callWithId(operator, courierEndpoints.setCashLimit, courier, { cashLimit });
}

describe('automatic dispatch', () => {
  it('assigns an order before the call that makes it ready returns', async () => {
    expect(await fixture.createReadyOrder()).toMatchObject({ courierId: courier.id });
  });

  it('chooses the courier with the fewest open jobs', async () => {
    await fixture.createReadyOrder();
    const idleCourier = await createCourier(server);
    expect(await fixture.createReadyOrder()).toMatchObject({ courierId: idleCourier.id });
  });

  it('skips a courier of another governorate', async () => {
    await courier.call(courierEndpoints.update, { body: { governorates: ['YE-AD'] } });
    expect(await fixture.createReadyOrder()).toMatchObject({ courierId: null });
  });

  it.each(['buyer', 'trader'])('never chooses the %s of the order', async (role) => {
    await setDuty(courier, false);
    await setUpCourier({ account: fixture[role], operator });
    expect(await fixture.createReadyOrder()).toMatchObject({ courierId: null });
  });

  it('assigns a waiting order when a courier goes on duty', async () => {
    await setDuty(courier, false);
    const order = await fixture.createReadyOrder();
    await setDuty(courier, true);
    expect(await getCourierId(order)).toBe(courier.id);
  });

  it('keeps concurrent assignments within the cash limit', async () => {
    await setCashLimit(30_000);
    await Promise.all(runConcurrently(8, () => fixture.createReadyOrder()));
    expect(await listJobs(courier)).toHaveLength(3);
  });

  it('assigns a wallet order to a courier at the cash limit', async () => {
    await setCashLimit(0);
    expect(await fixture.createReadyOrder('wallet')).toMatchObject({ courierId: courier.id });
  });

  it('assigns a waiting cash order after a hand-in', async () => {
    await setCashLimit(15_000);
    await fixture.createDeliveredCashOrder();
    const order = await fixture.createReadyOrder();
    const branch = await getMainBranch(server);
    await callWithId(operator, courierCashEndpoints.handInAtBranch, courier, {
      amount: 10_000,
      branchId: branch.id,
    });
    await advanceClock(server, 2);
    expect([order.courierId, await getCourierId(order)]).toEqual([null, courier.id]);
  });

  it('assigns each order once when two servers dispatch together', async () => {
    const secondServer = await startDevServer(server.options);
    onTestFinished(() => secondServer.stop());
    const accounts = [courier, await createCourier(server)];
    for (const account of accounts) await setDuty(account, false);
    await Promise.all(runConcurrently(30, () => fixture.createReadyOrder('wallet')));

    const { db } = server.context;
    await db.transaction(async (tx) => {
      for (const { id } of accounts)
        await tx.update(couriers).set({ onDuty: true }).where(eq(couriers.id, id));
    });
    await Promise.all(
      runConcurrently(6, (index) =>
        dispatchWaitingOrders([server, secondServer][index % 2].context)
      )
    );

    for (const account of accounts) {
      await expect.poll(() => listJobs(account), { timeout: 30_000 }).toHaveLength(15);
      const jobNotices = await db
        .select()
        .from(notices)
        .where(and(eq(notices.userId, account.id), eq(notices.kind, 'job')));
      expect(jobNotices.filter(({ text }) => text.en.startsWith('New job'))).toHaveLength(15);
    }
  });
});

describe('declined and overdue jobs', () => {
  it('moves a declined job to another courier', async () => {
    const order = await fixture.createReadyOrder();
    const otherCourier = await createCourier(server);
    await callWithId(courier, jobEndpoints.decline, order);
    expect(await getCourierId(order)).toBe(otherCourier.id);
  });

  it('does not return a job to the courier who declined it', async () => {
    const order = await fixture.createReadyOrder();
    await callWithId(courier, jobEndpoints.decline, order);
    await advanceClock(server, 10);
    expect(await getCourierId(order)).toBeNull();
  });

  it('refuses a decline after pickup', async () => {
    await expect(
      callWithId(courier, jobEndpoints.decline, await fixture.createPickedUpOrder())
    ).rejects.toMatchObject({ code: 'invalid_transition' });
  });

  it('moves only the job that was not picked up in time', async () => {
    const orders = [await fixture.createReadyOrder(), await fixture.createPickedUpOrder()];
    const otherCourier = await createCourier(server);
    await advanceClock(server, PICKUP_TIMEOUT_SECONDS);
    expect(await Promise.all(orders.map(getCourierId))).toEqual([otherCourier.id, courier.id]);
  });

  it('leaves an overdue job with its on-duty courier while no other is free', async () => {
    const order = await fixture.createReadyOrder();
    await advanceClock(server, PICKUP_TIMEOUT_SECONDS);
    expect(await getCourierId(order)).toBe(courier.id);
  });

  it('unassigns the overdue job of an off-duty courier', async () => {
    const order = await fixture.createReadyOrder();
    await setDuty(courier, false);
    await advanceClock(server, PICKUP_TIMEOUT_SECONDS);
    expect(await getCourierId(order)).toBeNull();
  });

  describe('a job that its courier lost while off duty', () => {
    let order;

    beforeEach(async () => {
      order = await fixture.createReadyOrder();
      await setDuty(courier, false);
      await advanceClock(server, PICKUP_TIMEOUT_SECONDS);
      await vi.waitUntil(async () => (await getCourierId(order)) === null);
    });

    it('is named in a notice to that courier', async () => {
      const { items } = await courier.call(noticeEndpoints.list);
      expect(items[0].text).toContain(`Order ${order.number} is no longer your job`);
    });

    it('returns when the courier goes on duty', async () => {
      await setDuty(courier, true);
      await expect.poll(() => getCourierId(order)).toBe(courier.id);
    });

    it('still takes the late report of that courier', async () => {
      expect(await callWithId(courier, jobEndpoints.reportPickup, order)).toEqual({
        outcome: 'conflict',
      });
    });
  });
});

describe("the operator's board", () => {
  function assignOrder(order, assignee) {
    return callWithId(operator, dispatchEndpoints.assign, order, { courierId: assignee.id });
  }

  it('counts the jobs of each view', async () => {
    await callWithId(courier, jobEndpoints.reportAttempt, await fixture.createPickedUpOrder(), {
      reason: 'absent',
    });
    await fixture.createPickedUpOrder();
    await setDuty(courier, false);
    await fixture.createReadyOrder();
    await advanceClock(server, PICKUP_TIMEOUT_SECONDS);
    await fixture.createReadyOrder();
    expect(await operator.call(dispatchEndpoints.countJobs)).toEqual({
      unassigned: 2,
      active: 2,
      late: 1,
      failed: 1,
    });
  });

  it('finds a job by its order number in any view', async () => {
    await fixture.createReadyOrder();
    const { id, number } = await fixture.createReadyOrder();
    const { items } = await operator.call(dispatchEndpoints.listJobs, {
      query: { view: 'late', q: `#${number}` },
    });
    expect(items).toMatchObject([{ id, courierName: courier.fullName }]);
  });

  it('lists an on-duty courier first, with load and cash', async () => {
    await setDuty(await createCourier(server), false);
    await fixture.createDeliveredCashOrder();
    await fixture.createReadyOrder('cod', { qty: 2 });
    const { items } = await operator.call(dispatchEndpoints.listCouriers);
    expect(items[0]).toMatchObject({
      id: courier.id,
      openJobCount: 1,
      cashInHand: 10_000,
      cashToCollect: 20_000,
    });
  });

  it('pages couriers across the duty boundary', async () => {
    const offDutyCourier = await createCourier(server);
    await setDuty(offDutyCourier, false);
    const { nextCursor } = await operator.call(dispatchEndpoints.listCouriers, {
      query: { limit: 1 },
    });
    const { items } = await operator.call(dispatchEndpoints.listCouriers, {
      query: { limit: 1, cursor: nextCursor },
    });
    expect(items).toMatchObject([{ id: offDutyCourier.id }]);
  });

  it('reassigns a picked-up job to an off-duty courier', async () => {
    const order = await fixture.createPickedUpOrder();
    const otherCourier = await createCourier(server);
    await setDuty(otherCourier, false);
    await assignOrder(order, otherCourier);
    expect(await listJobs(otherCourier)).toMatchObject([{ id: order.id, stage: 'in_transit' }]);
  });

  it('refuses to assign an order to its buyer', async () => {
    await setUpCourier({ account: buyer, operator });
    await expect(assignOrder(await fixture.createReadyOrder(), buyer)).rejects.toMatchObject({
      code: 'courier_not_eligible',
    });
  });

  it('refuses an assignment over the cash limit', async () => {
    await setCashLimit(9999);
    await expect(assignOrder(await fixture.createReadyOrder(), courier)).rejects.toMatchObject({
      code: 'cash_limit_exceeded',
    });
  });
});
