import { jobEndpoints, trackingEndpoints } from '@qamariya/contracts/delivery';
import { beforeEach, describe, expect, it } from 'vitest';

import { deliveryFeature } from '#modules/delivery';
import { runTransaction } from '#platform';
import {
  callWithId,
  createAccount,
  createCourier,
  createDeliveryFixture,
  getCourier,
  getTracking,
  setDuty,
  setOrderStatus,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let buyer, trader, courier, fixture;

beforeEach(async () => {
  fixture = await createDeliveryFixture(server);
  ({ buyer, trader, courier } = fixture);
});

function rateDelivery(order, rating, account = buyer) {
  return callWithId(account, trackingEndpoints.rate, order, { rating });
}

describe('tracking', () => {
  it("shows the courier's whole first name and phone", async () => {
    await setDuty(courier, false);
    const { phone } = await createCourier(server, { fullName: 'عبد الله صالح الحيمي' });
    expect((await getTracking(buyer, await fixture.createReadyOrder())).courier).toEqual({
      firstName: 'عبد الله',
      phone,
      vehicle: 'motorbike',
    });
  });

  it("hides the courier's phone after delivery", async () => {
    expect(
      (await getTracking(buyer, await fixture.createDeliveredCashOrder())).courier
    ).toMatchObject({ firstName: 'Nabil', phone: null });
  });

  it('is hidden from other users', async () => {
    await expect(
      getTracking(await createAccount(server), await fixture.createReadyOrder())
    ).rejects.toMatchObject({ status: 404 });
  });

  it("drops attempt notes when the buyer's data is erased", async () => {
    const order = await fixture.createPickedUpOrder();
    await callWithId(courier, jobEndpoints.reportAttempt, order, {
      reason: 'refused',
      note: 'Blue gate',
    });
    await setOrderStatus(trader, order, 'cancelled');
    await runTransaction(server.context, (tx) => deliveryFeature.personalData.eraseData(tx, buyer));
    expect((await getTracking(trader, order)).attempts).toMatchObject([
      { reason: 'refused', note: '' },
    ]);
  });
});

describe('delivery ratings', () => {
  it('averages the latest rating of each order', async () => {
    const firstOrder = await fixture.createDeliveredCashOrder();
    await rateDelivery(firstOrder, 1);
    await rateDelivery(firstOrder, 4);
    await rateDelivery(await fixture.createDeliveredCashOrder(), 5);
    expect(await getCourier(courier)).toMatchObject({ rating: 4.5, ratingCount: 2 });
  });

  it('refuses a rating before delivery', async () => {
    await expect(rateDelivery(await fixture.createPickedUpOrder(), 5)).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  it('refuses a rating by the courier', async () => {
    await expect(
      rateDelivery(await fixture.createDeliveredCashOrder(), 5, courier)
    ).rejects.toMatchObject({ status: 403 });
  });
});
