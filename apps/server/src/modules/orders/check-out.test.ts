import { randomUUID } from 'node:crypto';

import { productEndpoints, shopEndpoints } from '@qamariya/contracts/catalog';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { saveDeliveryRoutes } from '#modules/coverage';
import {
  checkOut,
  computePinDigest,
  createAccount,
  createProduct,
  getBalance,
  getOrder,
  getStock,
  placeOrder,
  setUpTestServer,
  TEST_ADDRESS,
} from '#test';

const ADEN_ADDRESS = { ...TEST_ADDRESS, governorate: 'YE-AD' };

const server = setUpTestServer();
let trader;
let otherTrader;
let buyer;
let product;

beforeAll(async () => {
  trader = await createAccount(server, { roles: ['trader'], balances: { YER: 100_000 } });
  otherTrader = await createAccount(server, { roles: ['trader'] });
  const terms = { fee: 1500, courierPay: 1000, usualDays: 3, active: true };
  await saveDeliveryRoutes(server.context, { origin: 'YE-SA', destinations: ['YE-AD'], ...terms });
});

beforeEach(async () => {
  buyer = await createAccount(server, { balances: { YER: 100_000 } });
  product = await createProduct(trader, { price: 10_000, stock: 20 });
});

const editProduct = (body) =>
  trader.call(productEndpoints.update, { params: { id: product.id }, body });
const buildItem = (overrides) => ({
  productId: product.id,
  qty: 1,
  price: product.price,
  ...overrides,
});

describe('POST /orders', () => {
  it('debits the total of a wallet order', async () => {
    await placeOrder(buyer, product, { qty: 3 });
    expect(await getBalance(buyer)).toBe(70_000);
  });

  it('reserves the stock', async () => {
    await placeOrder(buyer, product, { qty: 3 });
    expect(await getStock(trader, product)).toBe(17);
  });

  it('places a cash order without a PIN or a debit', async () => {
    await placeOrder(buyer, product, { payMethod: 'cod', pinDigest: undefined });
    expect(await getBalance(buyer)).toBe(100_000);
  });

  it('replies with the order as it is stored', async () => {
    const order = await placeOrder(buyer, product, { note: 'اتصل قبل الوصول' });
    expect(order).toEqual(await getOrder(buyer, order));
  });

  it('makes one order for each shop', async () => {
    const otherShopProduct = await createProduct(otherTrader, { price: 700 });
    const secondProduct = await createProduct(trader, { price: 2000 });
    expect(await checkOut(buyer, [product, otherShopProduct, secondProduct])).toMatchObject([
      { shopId: product.shopId, total: 12_000 },
      { shopId: otherShopProduct.shopId, total: 700 },
    ]);
  });

  it('places no order when the balance covers only the first shop', async () => {
    const expensiveProduct = await createProduct(otherTrader, { price: 95_000 });
    await expect(checkOut(buyer, [product, expensiveProduct])).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
    expect((await buyer.call(orderEndpoints.list)).items).toEqual([]);
    expect(await getStock(trader, product)).toBe(20);
  });

  it('charges the price of the chosen option', async () => {
    const { options } = await editProduct({
      options: [
        { name: 'S', price: 900, stock: 3 },
        { name: 'L', price: 1200, stock: 3 },
      ],
    });
    const [order] = await checkOut(buyer, [
      { id: product.id, optionId: options[1].id, price: 1200 },
    ]);
    expect(order).toMatchObject({ total: 1200, items: [{ optionName: 'L' }] });
  });

  it('keeps the title and price of a line after the product is edited', async () => {
    const order = await placeOrder(buyer, product);
    await editProduct({ title: 'Renamed', price: 1 });
    expect((await getOrder(buyer, order)).items).toMatchObject([
      { title: product.title, price: 10_000 },
    ]);
  });

  it('adds the delivery fee to the total and takes commission on the goods only', async () => {
    const order = await placeOrder(buyer, product, { address: ADEN_ADDRESS });
    expect(await getOrder(trader, order)).toMatchObject({
      total: 11_500,
      sale: { commission: 300, proceeds: 9700 },
    });
  });

  it('replays a repeated idempotency key', async () => {
    const body = { items: [buildItem()], payMethod: 'cod', address: TEST_ADDRESS };
    const sendRequest = () => buyer.call(orderEndpoints.create, { body, idempotencyKey: 'key' });
    const [firstReply, secondReply] = await Promise.all([sendRequest(), sendRequest()]);
    expect(secondReply).toEqual(firstReply);
    expect(await getStock(trader, product)).toBe(19);
  });
});

describe('a changed cart', () => {
  it.each([12_000, 8000])('is refused with the line when the price is now %i', async (price) => {
    await editProduct({ price });
    await expect(placeOrder(buyer, product)).rejects.toMatchObject({
      code: 'price_changed',
      details: { changes: [{ productId: product.id, price, cause: 'price' }] },
    });
    expect(await getBalance(buyer)).toBe(100_000);
  });

  it('is refused with the remaining quantity on a shortage', async () => {
    await editProduct({ stock: 2 });
    await expect(placeOrder(buyer, product, { qty: 3 })).rejects.toMatchObject({
      code: 'out_of_stock',
      details: { changes: [{ qty: 2, cause: 'shortage' }] },
    });
  });

  it('is refused when a product is unknown', async () => {
    await expect(placeOrder(buyer, { id: randomUUID(), price: 1 })).rejects.toMatchObject({
      details: { changes: [{ cause: 'unavailable' }] },
    });
  });

  it('is refused when the shop is paused', async () => {
    const pausedTrader = await createAccount(server, { roles: ['trader'] });
    const pausedProduct = await createProduct(pausedTrader);
    await pausedTrader.call(shopEndpoints.update, { body: { paused: true } });
    await expect(placeOrder(buyer, pausedProduct)).rejects.toMatchObject({ code: 'out_of_stock' });
  });

  it('is refused with the new total when the delivery fee differs', async () => {
    await expect(
      placeOrder(buyer, product, { address: ADEN_ADDRESS, expectedTotal: 10_000 })
    ).rejects.toMatchObject({
      code: 'total_changed',
      details: { total: 11_500 },
    });
  });
});

describe('checkout guards', () => {
  it.each([
    [
      'an unserved address',
      { address: { ...TEST_ADDRESS, governorate: 'YE-SU' } },
      'route_not_served',
    ],
    ['a wallet payment without a PIN', { pinDigest: undefined }, 'pin_required'],
    ['a wrong PIN', { pinDigest: computePinDigest('9999') }, 'wrong_pin'],
  ])('refuses %s before any debit', async (_name, overrides, code) => {
    await expect(placeOrder(buyer, product, overrides)).rejects.toMatchObject({ code });
    expect(await getBalance(buyer)).toBe(100_000);
  });

  it('refuses a repeated line', async () => {
    await expect(checkOut(buyer, [product, product])).rejects.toMatchObject({ status: 400 });
  });

  it('refuses an order from the buyer’s own shop', async () => {
    await expect(placeOrder(trader, product)).rejects.toMatchObject({ code: 'own_shop' });
  });

  it('refuses a buyer outside Yemen', async () => {
    const buyerAbroad = await createAccount(server, { phone: '+966500000123' });
    await expect(placeOrder(buyerAbroad, product, { payMethod: 'cod' })).rejects.toMatchObject({
      code: 'outside_yemen',
    });
  });

  it('lets an unverified buyer pay cash but not from the wallet', async () => {
    const unverified = await createAccount(server, { verified: false, balances: { YER: 20_000 } });
    await expect(placeOrder(unverified, product)).rejects.toMatchObject({
      code: 'verification_required',
    });
    expect(await placeOrder(unverified, product, { payMethod: 'cod' })).toMatchObject({
      status: 'placed',
    });
  });

  it('refuses a total above the largest movement', async () => {
    const lines = [];
    for (let index = 0; index < 11; index += 1)
      lines.push({
        ...(await createProduct(trader, { price: 100_000_000, stock: 999 })),
        qty: 999,
      });
    await expect(checkOut(buyer, lines, { payMethod: 'cod' })).rejects.toMatchObject({
      code: 'total_too_large',
    });
  });
});

describe('POST /orders/quote', () => {
  const getQuote = (body) => server.call(orderEndpoints.quote, { body });

  it('shows a visitor the changed lines', async () => {
    expect((await getQuote({ items: [buildItem({ qty: 25, price: 9000 })] })).changes).toEqual([
      { productId: product.id, optionId: null, qty: 20, price: 10_000, cause: 'shortage' },
    ]);
  });

  it.each([
    ['YE-AD', { fee: 1500, usualDays: 3 }],
    ['YE-SU', null],
  ])('gives the delivery terms to %s', async (governorate, terms) => {
    const { deliveries } = await getQuote({ items: [buildItem()], governorate });
    expect(deliveries).toEqual([{ shopId: product.shopId, terms }]);
  });
});
