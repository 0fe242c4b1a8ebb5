import { activityEndpoints } from '@qamariya/contracts/activity';
import { shopEndpoints } from '@qamariya/contracts/catalog';
import { noticeEndpoints } from '@qamariya/contracts/notices';
import { ORDER_STATUSES, orderEndpoints } from '@qamariya/contracts/orders';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  countOutcomes,
  createAccount,
  createProduct,
  getBalance,
  getOperator,
  getOrder,
  getStock,
  HOUR_SECONDS,
  placeOrder,
  prepareOrder,
  runConcurrently,
  setOrderStatus,
  setUpTestServer,
  TEST_ADDRESS,
} from '#test';

const server = setUpTestServer();
let buyer;
let trader;
let product;
let order;

beforeEach(async () => {
  [buyer, trader] = await Promise.all([
    createAccount(server, { balances: { YER: 100_000 } }),
    createAccount(server, { roles: ['trader'] }),
  ]);
  product = await createProduct(trader, { price: 10_000, stock: 20 });
  order = await placeOrder(buyer, product, { qty: 2 });
});

async function expectRestockedAndRefunded() {
  expect([await getStock(trader, product), await getBalance(buyer)]).toEqual([20, 100_000]);
}

async function listOrderNotices(account) {
  const { items } = await account.call(noticeEndpoints.list);
  return items.filter(({ path }) => path === `/orders/${order.id}`).map(({ text }) => text);
}

describe('order status', () => {
  it('offers each party its own actions', async () => {
    expect((await getOrder(buyer, order)).actions).toEqual(['cancel']);
    expect((await getOrder(trader, order)).actions).toEqual(['accept', 'decline']);
  });

  it('pays the trader nothing before delivery', async () => {
    await prepareOrder(trader, order);
    expect(await getBalance(trader)).toBe(0);
  });

  it('restocks and refunds when the buyer cancels', async () => {
    await setOrderStatus(buyer, order, 'cancelled');
    await expectRestockedAndRefunded();
  });

  it('refuses the buyer’s cancellation after acceptance', async () => {
    await setOrderStatus(trader, order, 'accepted');
    await expect(setOrderStatus(buyer, order, 'cancelled')).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  it('shows the buyer why the trader declined', async () => {
    await setOrderStatus(trader, order, 'cancelled', { reason: 'The jar broke' });
    expect(await getOrder(buyer, order)).toMatchObject({
      cancelCause: 'trader',
      cancelReason: 'The jar broke',
    });
  });

  it('refuses to skip acceptance', async () => {
    await expect(setOrderStatus(trader, order, 'ready')).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  it('refuses a status that belongs to another party', async () => {
    const attempts = [
      setOrderStatus(buyer, order, 'accepted'),
      setOrderStatus(trader, order, 'delivered'),
    ];
    expect(await countOutcomes(attempts)).toEqual({ forbidden: 2 });
  });

  it('lets a suspended shop finish an open order', async () => {
    const operator = await getOperator(server);
    await operator.call(shopEndpoints.suspend, {
      params: { id: order.shopId },
      body: { reason: 'Reports' },
    });
    expect(await prepareOrder(trader, order)).toMatchObject({ status: 'ready' });
  });

  it('does not count a cancelled cash order towards the limit', async () => {
    const placeCashOrder = () => placeOrder(buyer, product, { payMethod: 'cod' });
    const [cashOrder] = await Promise.all(runConcurrently(10, placeCashOrder));
    await setOrderStatus(buyer, cashOrder, 'cancelled');
    expect(await placeCashOrder()).toMatchObject({ status: 'placed' });
  });

  it('notifies each party of the other’s steps', async () => {
    await prepareOrder(trader, order);
    expect(await listOrderNotices(trader)).toEqual([`New order ${order.number} for 20,000 YER`]);
    expect(await listOrderNotices(buyer)).toEqual([
      expect.stringContaining('ready'),
      expect.stringContaining('accepted'),
    ]);
  });
});

describe('order access', () => {
  it.each(['subscriber', 'trader', 'courier'])(
    'lets no unrelated %s read or move an order',
    async (role) => {
      const thirdParty = await createAccount(server, { roles: [role] });
      const attempts = [
        getOrder(thirdParty, order),
        ...ORDER_STATUSES.map((status) => setOrderStatus(thirdParty, order, status)),
      ];
      expect(await countOutcomes(attempts)).toEqual({ not_found: attempts.length });
    }
  );

  it('lists an order for no other buyer or trader', async () => {
    const thirdParty = await createAccount(server, { roles: ['trader'] });
    expect((await thirdParty.call(orderEndpoints.list)).items).toEqual([]);
    expect((await thirdParty.call(orderEndpoints.listForShop)).items).toEqual([]);
  });

  it('shows the hand-over code to the buyer only', async () => {
    const viewers = [buyer, trader, await getOperator(server)];
    const replies = await Promise.all(viewers.map((viewer) => getOrder(viewer, order)));
    expect(replies.map((reply) => reply.handoverCode)).toEqual([
      expect.stringMatching(/^\d{4}$/),
      null,
      null,
    ]);
  });

  it('shows the trader the address only while the order is open', async () => {
    expect((await getOrder(trader, order)).address).toEqual(TEST_ADDRESS);
    expect((await setOrderStatus(trader, order, 'cancelled')).address).toBeNull();
  });
});

describe('order lists', () => {
  it('pages newest first', async () => {
    const newerOrder = await placeOrder(buyer, product);
    const firstPage = await buyer.call(orderEndpoints.list, { query: { limit: 1 } });
    const lastPage = await buyer.call(orderEndpoints.list, {
      query: { limit: 1, cursor: firstPage.nextCursor },
    });
    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ id: newerOrder.id }] },
      { items: [{ id: order.id }], nextCursor: null },
    ]);
  });

  it('filters by status', async () => {
    await setOrderStatus(buyer, await placeOrder(buyer, product), 'cancelled');
    const pages = [
      await buyer.call(orderEndpoints.list, { query: { status: 'open' } }),
      await trader.call(orderEndpoints.listForShop, { query: { status: 'placed' } }),
    ];
    for (const { items } of pages) expect(items).toMatchObject([{ id: order.id }]);
  });

  it('shows wallet orders in the activity, and no cash orders', async () => {
    await placeOrder(buyer, product, { payMethod: 'cod' });
    const { items } = await buyer.call(activityEndpoints.list, { query: { type: 'market' } });
    expect(items).toMatchObject([
      { kind: 'purchase', status: 'pending', amount: -20_000, counterparty: order.shopName },
    ]);
  });
});

describe('automatic cancellation', () => {
  it('cancels an order that is unaccepted after 48 hours', async () => {
    await advanceClock(server, 47 * HOUR_SECONDS);
    expect((await getOrder(buyer, order)).status).toBe('placed');
    await advanceClock(server, HOUR_SECONDS);
    expect((await getOrder(buyer, order)).cancelCause).toBe('not_accepted');
    await expectRestockedAndRefunded();
  });

  it('cancels an order that is not picked up 7 days after its acceptance', async () => {
    await advanceClock(server, 47 * HOUR_SECONDS);
    await prepareOrder(trader, order);
    await advanceClock(server, (7 * 24 - 1) * HOUR_SECONDS);
    expect((await getOrder(buyer, order)).status).toBe('ready');
    await advanceClock(server, HOUR_SECONDS);
    expect((await getOrder(buyer, order)).cancelCause).toBe('not_picked_up');
    await expectRestockedAndRefunded();
  });
});
