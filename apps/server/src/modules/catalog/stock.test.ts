import { randomUUID } from 'node:crypto';

import { productEndpoints, shopEndpoints } from '@qamariya/contracts/catalog';
import { beforeAll, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import { createAccount, createProduct, getStock, setUpTestServer } from '#test';

import { lockCartLines, releaseStock, reserveStock } from './stock';

const SIZES = [
  { name: 'S', price: 900, stock: 3 },
  { name: 'L', price: 1200, stock: 4 },
];

const server = setUpTestServer();
let trader;

beforeAll(async () => {
  trader = await createAccount(server, { roles: ['trader'] });
});

const lockLines = (lines) => runTransaction(server.context, (tx) => lockCartLines(tx, lines));
const takeUnits = (product, qty, option) =>
  runTransaction(server.context, (tx) =>
    reserveStock(tx, [{ productId: product.id, optionId: option?.id, qty }])
  );
const returnUnits = (product, qty, option) =>
  runTransaction(server.context, (tx) =>
    releaseStock(tx, [{ productId: product.id, optionId: option?.id, qty }])
  );
const editProduct = ({ id }, body) =>
  trader.call(productEndpoints.update, { params: { id }, body });

describe('lockCartLines', () => {
  it('returns the price and stock of the chosen option', async () => {
    const product = await createProduct(trader, { options: SIZES });
    const [line] = await lockLines([{ productId: product.id, optionId: product.options[1].id }]);
    expect(line).toMatchObject({
      optionName: 'L',
      price: 1200,
      stock: 4,
      isAvailable: true,
      shop: { ownerId: trader.id, governorate: 'YE-SA' },
    });
  });

  it('returns undefined for an unknown product', async () => {
    expect(await lockLines([{ productId: randomUUID() }])).toEqual([undefined]);
  });

  it('marks a line without its required option as unavailable', async () => {
    const product = await createProduct(trader, { options: SIZES });
    expect(await lockLines([{ productId: product.id }])).toMatchObject([{ isAvailable: false }]);
  });

  it('marks an archived product as unavailable', async () => {
    const product = await createProduct(trader);
    await trader.call(productEndpoints.archive, { params: { id: product.id } });
    expect(await lockLines([{ productId: product.id }])).toMatchObject([{ isAvailable: false }]);
  });

  it('marks a product of a paused shop as unavailable', async () => {
    const pausedTrader = await createAccount(server, { roles: ['trader'] });
    const product = await createProduct(pausedTrader);
    await pausedTrader.call(shopEndpoints.update, { body: { paused: true } });
    expect(await lockLines([{ productId: product.id }])).toMatchObject([{ isAvailable: false }]);
  });
});

describe('reserveStock and releaseStock', () => {
  it('takes from one option and from the total', async () => {
    const product = await createProduct(trader, { options: SIZES });
    await takeUnits(product, 2, product.options[1]);
    expect(await server.call(productEndpoints.get, { params: { id: product.id } })).toMatchObject({
      stock: 5,
      options: [{ stock: 3 }, { stock: 2 }],
    });
  });

  it('cannot make the stock of an option negative', async () => {
    const product = await createProduct(trader, { options: SIZES });
    await expect(takeUnits(product, 4, product.options[0])).rejects.toMatchObject({
      cause: { constraint: 'products_stock_not_negative' },
    });
  });

  it('puts taken units back', async () => {
    const product = await createProduct(trader, { stock: 10 });
    await takeUnits(product, 4);
    await returnUnits(product, 3);
    expect(await getStock(trader, product)).toBe(9);
  });

  it('skips an option that was removed after the order', async () => {
    const product = await createProduct(trader, { options: SIZES });
    await takeUnits(product, 1, product.options[1]);
    await editProduct(product, { options: [product.options[0]] });
    await returnUnits(product, 1, product.options[1]);
    expect(await getStock(trader, product)).toBe(3);
  });
});

describe('a stock edit', () => {
  it('keeps a sale made since the trader read the product', async () => {
    const product = await createProduct(trader, { stock: 10 });
    await takeUnits(product, 3);
    expect(
      await editProduct(product, { stock: 15, orderedCount: product.orderedCount })
    ).toMatchObject({ stock: 12 });
  });

  it('keeps a sale of an option made since the trader read the product', async () => {
    const product = await createProduct(trader, { options: SIZES });
    await takeUnits(product, 2, product.options[0]);
    expect(await editProduct(product, { options: product.options })).toMatchObject({
      options: [{ stock: 1 }, { stock: 4 }],
    });
  });

  it('keeps a cancellation made since the trader read the product', async () => {
    const product = await createProduct(trader, { stock: 10 });
    await takeUnits(product, 3);
    await returnUnits(product, 3);
    expect(await editProduct(product, { stock: 7, orderedCount: 3 })).toMatchObject({ stock: 10 });
  });

  it('gives the same stock when it is sent twice', async () => {
    const product = await createProduct(trader, { stock: 10 });
    await takeUnits(product, 3);
    await editProduct(product, { stock: 15, orderedCount: 0 });
    expect(await editProduct(product, { stock: 15, orderedCount: 0 })).toMatchObject({ stock: 12 });
  });

  it('stops at zero when more was sold than the new stock', async () => {
    const product = await createProduct(trader, { stock: 10 });
    await takeUnits(product, 3);
    expect(await editProduct(product, { stock: 1, orderedCount: 0 })).toMatchObject({ stock: 0 });
  });
});
