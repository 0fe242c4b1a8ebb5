import { beforeEach, describe, expect, it } from 'vitest';

import {
  countOutcomes,
  createCourier,
  createDeliveryFixture,
  getBalance,
  getCourier,
  getOrder,
  getStock,
  runConcurrently,
  setOrderStatus,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let operator, buyer, trader, courier, product, fixture;

beforeEach(async () => {
  fixture = await createDeliveryFixture(server, { courierPay: 500 });
  ({ operator, buyer, trader, courier, product } = fixture);
});

function deliverOrder(order, fields) {
  return setOrderStatus(courier, order, 'delivered', fields);
}

function getWrongCode({ handoverCode }) {
  return handoverCode === '0000' ? '1111' : '0000';
}

describe('delivering a cash order', () => {
  it('credits the trader with the total minus 3%', async () => {
    await fixture.createDeliveredCashOrder();
    expect(await getBalance(trader)).toBe(9700);
  });

  it("books the cash as the courier's debt", async () => {
    await fixture.createDeliveredCashOrder();
    expect(await getCourier(courier)).toMatchObject({ cashInHand: 10_000, cashToCollect: 0 });
  });

  it("credits the route's pay to the courier", async () => {
    await fixture.createDeliveredCashOrder();
    expect(await getBalance(courier)).toBe(500);
  });

  it.each([
    ['more than the total', { codCollected: 10_001 }, 'cash_exceeds_due'],
    ['a missing amount', {}, 'cash_amount_required'],
  ])('refuses %s', async (_name, fields, code) => {
    await expect(deliverOrder(await fixture.createPickedUpOrder(), fields)).rejects.toMatchObject({
      code,
    });
  });

  it('refuses a delivery before pickup', async () => {
    const order = await fixture.createReadyOrder();
    await expect(deliverOrder(order, { codCollected: 10_000 })).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  it("hides another courier's order", async () => {
    const order = await fixture.createPickedUpOrder();
    const otherCourier = await createCourier(server);
    await expect(
      setOrderStatus(otherCourier, order, 'delivered', { codCollected: 10_000 })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('pays once when it is delivered concurrently', async () => {
    const order = await fixture.createPickedUpOrder();
    const outcomes = await countOutcomes(
      runConcurrently(10, () => deliverOrder(order, { codCollected: 10_000 }))
    );
    expect(outcomes).toEqual({ ok: 1, invalid_transition: 9 });
    expect([await getBalance(trader), await getBalance(courier)]).toEqual([9700, 500]);
  });
});

describe('delivering a wallet order', () => {
  it('releases the escrow for the right hand-over code', async () => {
    const order = await fixture.createPickedUpOrder('wallet');
    await deliverOrder(order, { handoverCode: order.handoverCode });
    expect(await getBalance(trader)).toBe(9700);
  });

  it('accepts the code in Arabic-Indic digits', async () => {
    const order = await fixture.createPickedUpOrder('wallet');
    const handoverCode = order.handoverCode.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    expect(await deliverOrder(order, { handoverCode })).toMatchObject({ status: 'delivered' });
  });

  it.each([
    ['a missing code', {}, 'handover_code_required'],
    ['cash', { codCollected: 10_000 }, 'not_cash_order'],
  ])('refuses %s', async (_name, fields, code) => {
    await expect(
      deliverOrder(await fixture.createPickedUpOrder('wallet'), fields)
    ).rejects.toMatchObject({ code });
  });

  it('counts concurrent wrong codes', async () => {
    const order = await fixture.createPickedUpOrder('wallet');
    const outcomes = await countOutcomes(
      runConcurrently(12, () => deliverOrder(order, { handoverCode: getWrongCode(order) }))
    );
    expect(outcomes).toEqual({ wrong_handover_code: 4, handover_code_locked: 8 });
  });

  it('refuses the right code after five wrong ones', async () => {
    const order = await fixture.createPickedUpOrder('wallet');
    await countOutcomes(
      runConcurrently(5, () => deliverOrder(order, { handoverCode: getWrongCode(order) }))
    );
    await expect(deliverOrder(order, { handoverCode: order.handoverCode })).rejects.toMatchObject({
      code: 'handover_code_locked',
    });
  });

  it('either pays or refunds when a delivery races a cancellation', async () => {
    let deliveredCount = 0;
    for (let round = 0; round < 6; round += 1) {
      const order = await fixture.createPickedUpOrder('wallet');
      const calls = [
        () => deliverOrder(order, { handoverCode: order.handoverCode }),
        () => setOrderStatus(operator, order, 'cancelled'),
      ];
      const outcomes = await countOutcomes(
        runConcurrently(2, (index) => calls[(index + round) % 2]())
      );
      expect(outcomes).toEqual({ ok: 1, invalid_transition: 1 });
      if ((await getOrder(buyer, order)).status === 'delivered') deliveredCount += 1;
    }

    expect([
      await getBalance(buyer),
      await getBalance(trader),
      await getStock(trader, product),
    ]).toEqual([900_000 - deliveredCount * 10_000, deliveredCount * 9700, 100 - deliveredCount]);
  });
});
