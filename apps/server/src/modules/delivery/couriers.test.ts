import { activityEndpoints } from '@qamariya/contracts/activity';
import {
  courierCashEndpoints,
  courierEndpoints,
  courierQueue,
  jobEndpoints,
} from '@qamariya/contracts/delivery';
import { beforeEach, describe, expect, it } from 'vitest';

import { deliveryFeature } from '#modules/delivery';
import { sumAccount } from '#modules/ledger';
import { runTransaction } from '#platform';
import {
  advanceClock,
  callWithId,
  computePinDigest,
  countOutcomes,
  createAccount,
  createCourier,
  createDeliveryFixture,
  getBalance,
  getCourier,
  getMainBranch,
  getTracking,
  HOUR_SECONDS,
  listJobs,
  runConcurrently,
  setDuty,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let operator, buyer, courier, fixture;

beforeEach(async () => {
  fixture = await createDeliveryFixture(server, { courierPay: 800 });
  ({ operator, buyer, courier } = fixture);
});

function submitApplication(account) {
  return account.call(courierEndpoints.apply, {
    body: { governorates: ['YE-TA'], vehicle: 'car' },
  });
}

function suspendCourier() {
  return callWithId(operator, courierEndpoints.suspend, courier, { reason: 'Late hand-ins' });
}

describe('applications', () => {
  it('starts pending, off duty, with the default cash limit', async () => {
    expect((await submitApplication(buyer)).courier).toMatchObject({
      status: 'pending',
      onDuty: false,
      cashLimit: 1_000_000,
    });
  });

  it('refuses an unverified applicant', async () => {
    await expect(
      submitApplication(await createAccount(server, { verified: false }))
    ).rejects.toMatchObject({ code: 'verification_required' });
  });

  it('lets a rejected applicant apply again', async () => {
    await submitApplication(buyer);
    await callWithId(operator, courierQueue.reject, buyer, { reason: 'No licence' });
    expect((await submitApplication(buyer)).courier).toMatchObject({
      status: 'pending',
      reason: null,
    });
  });
});

describe('suspension', () => {
  it('reassigns only the jobs that are not picked up', async () => {
    const [readyOrder, carriedOrder] = [
      await fixture.createReadyOrder(),
      await fixture.createPickedUpOrder(),
    ];
    const otherCourier = await createCourier(server);
    await suspendCourier();
    expect([await listJobs(otherCourier), await listJobs(courier)]).toMatchObject([
      [{ id: readyOrder.id }],
      [{ id: carriedOrder.id }],
    ]);
  });

  it('prevents going on duty', async () => {
    await suspendCourier();
    await expect(setDuty(courier, true)).rejects.toMatchObject({ code: 'courier_suspended' });
  });

  it('is not lifted by a new application', async () => {
    await suspendCourier();
    await expect(submitApplication(courier)).rejects.toMatchObject({ code: 'already_courier' });
  });

  it('is lifted by an operator', async () => {
    await suspendCourier();
    await callWithId(operator, courierEndpoints.reinstate, courier);
    expect((await setDuty(courier, true)).courier).toMatchObject({
      status: 'approved',
      onDuty: true,
    });
  });
});

describe('after a cash delivery of 10,000 YER', () => {
  let order, branch;

  beforeEach(async () => {
    order = await fixture.createDeliveredCashOrder();
    branch = await getMainBranch(server);
  });

  function handInAtBranch(amount) {
    return callWithId(operator, courierCashEndpoints.handInAtBranch, courier, {
      amount,
      branchId: branch.id,
    });
  }

  function handInFromWallet(amount, pinDigest = courier.pinDigest) {
    return courier.call(courierCashEndpoints.handInFromWallet, { body: { amount, pinDigest } });
  }

  it("moves a branch hand-in into the branch's till", async () => {
    const till = { account: 'till', ownerId: branch.id, currency: 'YER' };
    const initialBalance = await sumAccount(server.context.db, till);
    await handInAtBranch(6000);
    expect(await sumAccount(server.context.db, till)).toBe(initialBalance - 6000);
  });

  it('issues a receipt with the remaining cash', async () => {
    const receipt = await callWithId(
      courier,
      courierCashEndpoints.getReceipt,
      await handInAtBranch(6000)
    );
    expect(receipt).toMatchObject({ amount: -6000, cashInHand: 4000, branchName: branch.name.en });
  });

  it('hides the receipt from other users', async () => {
    await expect(
      callWithId(buyer, courierCashEndpoints.getReceipt, await handInAtBranch(1))
    ).rejects.toMatchObject({ status: 404 });
  });

  it('limits concurrent hand-ins to the cash in hand', async () => {
    expect(await countOutcomes(runConcurrently(5, () => handInAtBranch(4000)))).toEqual({
      ok: 2,
      hand_in_exceeds_cash: 3,
    });
  });

  it('settles cash from the wallet', async () => {
    await handInFromWallet(500);
    expect([await getBalance(courier), (await getCourier(courier)).cashInHand]).toEqual([
      300, 9500,
    ]);
  });

  it('refuses a wallet hand-in with a wrong PIN', async () => {
    await expect(handInFromWallet(500, computePinDigest('9999'))).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  });

  it('keeps the debt when the wallet cannot cover a hand-in', async () => {
    await expect(handInFromWallet(801)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await getCourier(courier)).toMatchObject({ cashInHand: 10_000 });
  });

  it("lists the pay and a wallet hand-in in the courier's activity", async () => {
    await handInFromWallet(500);
    const { items } = await courier.call(activityEndpoints.list);
    expect(items).toMatchObject([
      { kind: 'courier_hand_in', amount: -500 },
      { kind: 'courier_earning', amount: 800 },
    ]);
  });

  it('moves the job from the open list to the history', async () => {
    expect(await listJobs(courier)).toEqual([]);
    expect((await courier.call(jobEndpoints.listHistory)).items).toMatchObject([
      { number: order.number, outcome: 'delivered', earning: 800 },
    ]);
  });

  it('pages the history, newest first', async () => {
    await fixture.createDeliveredCashOrder();
    const { nextCursor } = await courier.call(jobEndpoints.listHistory, { query: { limit: 1 } });
    const secondPage = await courier.call(jobEndpoints.listHistory, {
      query: { cursor: nextCursor },
    });
    expect(secondPage.items).toMatchObject([{ number: order.number }]);
  });

  it("leaves yesterday's pay out of today's earnings", async () => {
    await advanceClock(server, 24 * HOUR_SECONDS);
    expect((await courier.call(courierEndpoints.getProfile)).earnings).toEqual({
      today: 0,
      lastSevenDays: 800,
    });
  });

  it("blocks the closure of the courier's account", async () => {
    const blockers = await runTransaction(server.context, (tx) =>
      deliveryFeature.personalData.listClosureBlockers(tx, courier)
    );
    expect(blockers).toMatchObject([{ code: 'courier_cash' }]);
  });

  it('shows no courier on the order after erasure', async () => {
    await handInAtBranch(10_000);
    await runTransaction(server.context, (tx) =>
      deliveryFeature.personalData.eraseData(tx, courier)
    );
    expect(await getTracking(buyer, order)).toMatchObject({ courier: null });
  });
});
