import { activityEndpoints } from '@qamariya/contracts/activity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { deletionEndpoints, deletionQueue } from '@qamariya/contracts/privacy';
import { refundEndpoints, refundQueue } from '@qamariya/contracts/refunds';
import { settingsEndpoints } from '@qamariya/contracts/settings';
import { eq, sum } from 'drizzle-orm';
import { afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { ordersFeature } from '#modules/orders';
import { ledgerEntries } from '#schema/ledger';
import {
  advanceClock,
  callWithId,
  computePinDigest,
  countOutcomes,
  createAccount,
  createProduct,
  DAY_SECONDS,
  deliverOrder,
  drawIdCard,
  getBalance,
  getOperator,
  placeOrder,
  requestRefund,
  resolveException,
  runConcurrently,
  sendTransfer,
  setOrderStatus,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let operator;
let courier;
let trader;
let buyer;
let product;
/** Three units at 150 YER: a commission of 14 and proceeds of 436. */
let order;

beforeAll(async () => {
  operator = await getOperator(server);
  courier = await createAccount(server, { roles: ['courier'] });
});

beforeEach(async () => {
  [buyer, trader] = await Promise.all([
    createAccount(server),
    createAccount(server, { roles: ['trader'] }),
  ]);
  product = await createProduct(trader, { price: 150, stock: 100 });
  order = await sellUnits(3);
});

afterEach(async () => {
  for (const holding of ordersFeature.holdings) {
    const [{ amount }] = await holding.sumOpenItems(server.context.db);
    expect(amount, holding.account).toBe(await sumEntries(holding.account));
  }
});

async function sumEntries(account) {
  const [{ total }] = await server.context.db
    .select({ total: sum(ledgerEntries.amount) })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.account, account));
  return Number(total);
}

async function sellUnits(qty, proof) {
  return deliverOrder(
    { trader, courier },
    await placeOrder(buyer, product, { qty, payMethod: 'cod' }),
    proof
  );
}

const requestUnits = (qty) =>
  requestRefund(buyer, order, { items: [{ productId: product.id, qty }] });
const agreeToRefund = (refund, pinDigest = trader.pinDigest) =>
  callWithId(trader, refundEndpoints.agree, refund, { pinDigest });
const approveRefund = (refund) => callWithId(operator, refundQueue.approve, refund);
const setRefundWindow = (refundWindowDays) =>
  operator.call(settingsEndpoints.update, { body: { refundWindowDays } });
const getBalances = () => Promise.all([getBalance(buyer), getBalance(trader)]);
const getDebt = async () => (await trader.call(orderEndpoints.getDashboard)).debt;
const listCases = async () =>
  (await operator.call(refundQueue.list, { query: { q: `#${order.number}` } })).items;

describe('a refund request', () => {
  it.each([
    ['more units than were ordered', () => requestUnits(4), 'refund_exceeds_order'],
    ['the trader', () => requestRefund(trader, order), 'not_found'],
    [
      'an undelivered order',
      async () => requestRefund(buyer, await placeOrder(buyer, product, { payMethod: 'cod' })),
      'order_not_delivered',
    ],
  ])('is refused for %s', async (_name, sendRequest, code) => {
    await expect(sendRequest()).rejects.toMatchObject({ code });
  });

  it('is refused for units that were already refunded', async () => {
    await agreeToRefund(await requestUnits(2));
    await expect(requestUnits(2)).rejects.toMatchObject({ code: 'refund_exceeds_order' });
  });

  it('is refused when none of the collected cash remains', async () => {
    order = await sellUnits(2, { codCollected: 150 });
    await resolveException(operator, order, 'charge_company');
    await agreeToRefund(await requestUnits(1));
    await expect(requestUnits(1)).rejects.toMatchObject({ code: 'refund_exceeds_cash' });
  });

  it('is refused with another user’s photo', async () => {
    const photo = await trader.call(mediaEndpoints.uploadDocument, { file: await drawIdCard('1') });
    await expect(requestRefund(buyer, order, { photos: [photo.id] })).rejects.toMatchObject({
      code: 'file_missing',
    });
  });

  describe('with a photo', () => {
    let photo;

    beforeEach(async () => {
      photo = await buyer.call(mediaEndpoints.uploadDocument, { file: await drawIdCard('1') });
      await requestRefund(buyer, order, { photos: [photo.id] });
    });

    it('shows the photo to the trader', async () => {
      const content = await trader.call(refundEndpoints.getPhoto, { params: photo });
      expect(content).toEqual(await buyer.call(mediaEndpoints.getDocument, { params: photo }));
    });

    it('hides the photo from another user', async () => {
      const otherUser = await createAccount(server);
      await expect(
        otherUser.call(refundEndpoints.getPhoto, { params: photo })
      ).rejects.toMatchObject({ status: 404 });
    });
  });

  it('is opened once when it is sent several times', async () => {
    expect(await countOutcomes(runConcurrently(3, () => requestUnits(1)))).toEqual({
      ok: 1,
      refund_already_open: 2,
    });
  });

  it('can be made again after a withdrawal', async () => {
    await callWithId(buyer, refundEndpoints.withdraw, await requestUnits(3));
    expect(await requestUnits(3)).toMatchObject({ status: 'requested', amount: 450 });
  });

  it('is refused 3 days after delivery', async () => {
    await advanceClock(server, 3 * DAY_SECONDS);
    await expect(requestUnits(1)).rejects.toMatchObject({ code: 'refund_window_closed' });
  });

  it('is refused for a closed trader after the window is raised', async () => {
    await sendTransfer(trader, buyer, { amount: 436 });
    await advanceClock(server, 3 * DAY_SECONDS);
    const body = { pinDigest: trader.pinDigest };
    const deletion = await trader.call(deletionEndpoints.create, { body });
    await callWithId(operator, deletionQueue.approve, deletion);

    await setRefundWindow(30);
    onTestFinished(() => setRefundWindow(3));
    await expect(requestUnits(1)).rejects.toMatchObject({ code: 'refund_window_closed' });
  });

  it('cannot be read or answered by anyone but its parties', async () => {
    const refund = await requestUnits(1);
    const otherTrader = await createAccount(server, { roles: ['trader'] });
    const attempts = [
      callWithId(courier, refundEndpoints.listForOrder, order),
      callWithId(otherTrader, refundEndpoints.listForOrder, order),
      callWithId(otherTrader, refundEndpoints.agree, refund, { pinDigest: otherTrader.pinDigest }),
      callWithId(otherTrader, refundEndpoints.dispute, refund, { reason: 'No' }),
      callWithId(trader, refundEndpoints.withdraw, refund),
    ];
    expect(await countOutcomes(attempts)).toEqual({ not_found: attempts.length });
  });
});

describe('a refund of an order with short cash', () => {
  beforeEach(async () => {
    order = await sellUnits(3, { codCollected: 400 });
  });

  it('is offered and requested up to the collected cash', async () => {
    const { refundable } = await callWithId(buyer, refundEndpoints.listForOrder, order);
    expect(refundable.maxAmount).toBe(400);
    expect(await requestUnits(3)).toMatchObject({ amount: 400 });
  });

  it('adds up to the cash and its share of the commission when it is made in parts', async () => {
    await resolveException(operator, order, 'charge_company');
    const feesBefore = await sumEntries('fees');
    for (let part = 0; part < 3; part += 1) await agreeToRefund(await requestUnits(1));
    expect([await getBalance(buyer), await sumEntries('fees')]).toEqual([400, feesBefore - 12]);
  });

  it('rises when the buyer pays the rest', async () => {
    const refund = await requestUnits(3);
    await setOrderStatus(courier, order, 'delivered', { codCollected: 450 });
    await agreeToRefund(refund);
    expect(await getBalances()).toEqual([450, 436]);
  });
});

describe('a refund that the trader agrees to', () => {
  it('reverses the commission in proportion', async () => {
    await agreeToRefund(await requestUnits(1));
    expect(await getBalances()).toEqual([150, 436 - 145]);
  });

  it('adds up to the whole order when it is made in parts', async () => {
    const feesBefore = await sumEntries('fees');
    for (let part = 0; part < 3; part += 1) await agreeToRefund(await requestUnits(1));
    expect(await getBalances()).toEqual([450, 0]);
    expect(await sumEntries('fees')).toBe(feesBefore - 14);
  });

  it('needs the trader’s PIN', async () => {
    await expect(
      agreeToRefund(await requestUnits(1), computePinDigest('9999'))
    ).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  it('is paid once when the trader and an operator race', async () => {
    const refund = await requestUnits(1);
    const outcomes = await countOutcomes([
      agreeToRefund(refund),
      approveRefund(refund),
      agreeToRefund(refund),
    ]);
    expect([outcomes.ok, await getBalance(buyer)]).toEqual([1, 150]);
  });

  it('waits until short cash is settled', async () => {
    order = await sellUnits(2, { codCollected: 200 });
    const refund = await requestUnits(1);
    await expect(agreeToRefund(refund)).rejects.toMatchObject({ code: 'order_unsettled' });
  });

  it('appears on the trader’s dashboard', async () => {
    await agreeToRefund(await requestUnits(1));
    expect((await trader.call(orderEndpoints.getDashboard)).refundedAmount).toBe(145);
  });

  it('appears in the activity of both parties', async () => {
    await agreeToRefund(await requestUnits(1));
    const pages = await Promise.all(
      [buyer, trader].map((party) => party.call(activityEndpoints.list))
    );
    expect(pages.map((page) => page.items[0])).toMatchObject([
      { kind: 'refund_received', amount: 150, refId: order.id },
      { kind: 'refund_paid', amount: -145, refId: order.id },
    ]);
  });
});

describe('a dispute', () => {
  it('enters the queue when the trader objects', async () => {
    await callWithId(trader, refundEndpoints.dispute, await requestUnits(1), {
      reason: 'It was sealed',
    });
    expect(await listCases()).toMatchObject([{ status: 'pending' }]);
  });

  it('enters the queue after 48 hours without an answer', async () => {
    await requestUnits(1);
    expect(await listCases()).toEqual([]);
    await advanceClock(server, 2 * DAY_SECONDS);
    expect(await listCases()).toHaveLength(1);
  });

  it('moves no money when it is rejected', async () => {
    await callWithId(operator, refundQueue.reject, await requestUnits(1), { reason: 'No damage' });
    expect(await getBalances()).toEqual([0, 436]);
  });

  it('cannot be decided by an operator who is its buyer', async () => {
    buyer = operator;
    const refund = await requestRefund(operator, await sellUnits(1));
    await expect(approveRefund(refund)).rejects.toMatchObject({ code: 'own_case' });
  });

  it('becomes the trader’s debt, and no debit, when it is approved', async () => {
    await approveRefund(await requestUnits(3));
    expect([await getBalances(), await getDebt()]).toEqual([[450, 436], 436]);
  });

  it('leaves the rest of the debt when the next proceeds are smaller', async () => {
    await approveRefund(await requestUnits(3));
    await sellUnits(1);
    expect([await getBalance(trader), await getDebt()]).toEqual([436, 436 - 145]);
  });

  it('lets the trader repay the debt from the wallet, once', async () => {
    await approveRefund(await requestUnits(1));
    const payments = runConcurrently(2, () =>
      trader.call(orderEndpoints.payDebt, { body: { pinDigest: trader.pinDigest } })
    );
    expect(await countOutcomes(payments)).toEqual({ ok: 1, no_debt: 1 });
    expect([await getBalance(trader), await getDebt()]).toEqual([436 - 145, 0]);
  });

  it('takes the debt once from concurrent deliveries', async () => {
    await approveRefund(await requestUnits(3));
    await Promise.all(runConcurrently(4, () => sellUnits(2)));
    expect([await getBalance(trader), await getDebt()]).toEqual([4 * 291, 0]);
  });
});
