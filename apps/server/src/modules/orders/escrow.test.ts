import { activityEndpoints } from '@qamariya/contracts/activity';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { saveDeliveryRoutes } from '#modules/coverage';
import { runTransaction } from '#platform';
import {
  advanceClock,
  createAccount,
  createProduct,
  DAY_SECONDS,
  deliverOrder,
  getBalance,
  getOperator,
  getOrder,
  placeOrder,
  setOrderStatus,
  setUpTestServer,
} from '#test';

import { personalData } from './personal-data';

const server = setUpTestServer();
let courier;
let trader;
let buyer;
let product;

beforeAll(async () => {
  courier = await createAccount(server, { roles: ['courier'] });
  const terms = { fee: 500, courierPay: 0, usualDays: 1, active: true };
  await saveDeliveryRoutes(server.context, { origin: 'YE-SA', destinations: ['YE-SA'], ...terms });
});

beforeEach(async () => {
  [buyer, trader] = await Promise.all([
    createAccount(server, { balances: { YER: 100_000 } }),
    createAccount(server, { roles: ['trader'] }),
  ]);
  product = await createProduct(trader, { price: 10_000, stock: 20 });
});

async function sellProduct(soldProduct, { codCollected, ...fields } = {}) {
  return deliverOrder({ trader, courier }, await placeOrder(buyer, soldProduct, fields), {
    codCollected,
  });
}

const getDashboard = () => trader.call(orderEndpoints.getDashboard);

describe('the trader’s proceeds', () => {
  it.each(['wallet', 'cod'])('are the goods less commission for a %s order', async (payMethod) => {
    await sellProduct(product, { payMethod });
    expect(await getBalance(trader)).toBe(9700);
  });

  it('round the commission half up', async () => {
    await sellProduct(await createProduct(trader, { price: 150 }));
    expect(await getBalance(trader)).toBe(145);
  });

  it('wait until short cash is made up', async () => {
    const order = await sellProduct(product, { payMethod: 'cod', codCollected: 10_499 });
    expect(await getBalance(trader)).toBe(0);
    await setOrderStatus(courier, order, 'delivered', { codCollected: 10_500 });
    expect(await getBalance(trader)).toBe(9700);
  });

  it('appear in the activity', async () => {
    const { number } = await sellProduct(product);
    const { items } = await trader.call(activityEndpoints.list);
    expect(items).toMatchObject([{ kind: 'sale', amount: 9700, counterparty: String(number) }]);
  });
});

describe('personal data', () => {
  const listBlockerCodes = async (user) =>
    (await runTransaction(server.context, (tx) => personalData.listClosureBlockers(tx, user))).map(
      ({ code }) => code
    );

  it('blocks the closure of both accounts while an order is open', async () => {
    await placeOrder(buyer, product);
    expect([await listBlockerCodes(buyer), await listBlockerCodes(trader)]).toEqual([
      ['open_orders'],
      ['open_sales'],
    ]);
  });

  it('erases the address and note but keeps the amounts', async () => {
    const order = await sellProduct(product, { note: 'Ask for Huda' });
    await runTransaction(server.context, (tx) => personalData.eraseData(tx, buyer));
    expect(await getOrder(await getOperator(server), order)).toMatchObject({
      address: null,
      note: '',
      total: 10_500,
    });
  });
});

describe('GET /shop/dashboard', () => {
  it('holds the earnings of open and short-paid orders', async () => {
    await placeOrder(buyer, product);
    await sellProduct(product, { payMethod: 'cod', codCollected: 100 });
    await sellProduct(product);
    await setOrderStatus(buyer, await placeOrder(buyer, product), 'cancelled');
    expect((await getDashboard()).heldAmount).toBe(19_400);
  });

  it('counts the orders in each open status', async () => {
    await placeOrder(buyer, product);
    await placeOrder(buyer, product);
    await setOrderStatus(trader, await placeOrder(buyer, product), 'accepted');
    expect((await getDashboard()).orderCounts).toEqual({ placed: 2, accepted: 1 });
  });

  it('ranks best sellers by units', async () => {
    const cheapProduct = await createProduct(trader, { price: 100 });
    await sellProduct(product, { qty: 2 });
    await sellProduct(cheapProduct, { qty: 2 });
    await sellProduct(cheapProduct);
    expect((await getDashboard()).bestSellers).toMatchObject([
      { productId: cheapProduct.id, qty: 3, amount: 300 },
      { productId: product.id, qty: 2, amount: 20_000 },
    ]);
  });

  it('warns of an option that is low in stock', async () => {
    const options = [
      { name: 'S', price: 900, stock: 30 },
      { name: 'L', price: 900, stock: 2 },
    ];
    const { id } = await createProduct(trader, { options });
    expect(await getDashboard()).toMatchObject({
      productCount: 2,
      lowStockCount: 1,
      lowStock: [{ productId: id, stock: 2 }],
    });
  });

  it('charts the earnings of 14 days by date', async () => {
    await sellProduct(product, { qty: 5 });
    await advanceClock(server, 12 * DAY_SECONDS);
    await sellProduct(product);
    await advanceClock(server, 2 * DAY_SECONDS);
    await sellProduct(product, { qty: 2 });
    const { earnings } = await getDashboard();
    expect(earnings.map((day) => day.amount)).toEqual([...Array(11).fill(0), 9700, 0, 19_400]);
  });
});
