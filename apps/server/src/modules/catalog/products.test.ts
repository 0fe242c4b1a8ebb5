import { randomUUID } from 'node:crypto';

import { categoryEndpoints, OTHER_CATEGORY, productEndpoints } from '@qamariya/contracts/catalog';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createAccount,
  createProduct,
  drawIdCard,
  getOperator,
  runConcurrently,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let trader;
let otherTrader;
let operator;

beforeAll(async () => {
  trader = await createAccount(server, { roles: ['trader'] });
  otherTrader = await createAccount(server, { roles: ['trader'] });
  operator = await getOperator(server);
});

const editProduct = ({ id }, body) =>
  trader.call(productEndpoints.update, { params: { id }, body });
const getPublicProduct = ({ id }) => server.call(productEndpoints.get, { params: { id } });
const getPhoto = (id) =>
  server.call(mediaEndpoints.getPhoto, { params: { id, size: 'thumbnail' } });

async function uploadPhoto(account) {
  const { id } = await account.call(mediaEndpoints.uploadPhoto, { file: await drawIdCard('1') });
  return id;
}

describe('POST /products', () => {
  it('needs only a title, price and stock', async () => {
    const product = await trader.call(productEndpoints.create, {
      body: { title: 'Lamp', price: 500, stock: 2 },
    });
    expect(await getPublicProduct(product)).toMatchObject({
      title: 'Lamp',
      price: 500,
      stock: 2,
      photos: [],
      active: true,
      categoryId: OTHER_CATEGORY.id,
    });
  });

  it('takes the lowest price and the total stock from the options', async () => {
    const options = [
      { name: 'L', price: 900, stock: 2 },
      { name: 'S', price: 700, stock: 3 },
    ];
    expect(await createProduct(trader, { options })).toMatchObject({ price: 700, stock: 5 });
  });

  it('adds one product for concurrent retries of a request', async () => {
    const requestId = randomUUID();
    const replies = await Promise.all(
      runConcurrently(5, () => createProduct(trader, { requestId }))
    );
    expect(new Set(replies.map((product) => product.id)).size).toBe(1);
  });

  it.each([
    ['a zero price', { price: 0 }, 'invalid_input'],
    ['a negative stock', { stock: -1 }, 'invalid_input'],
    ['six photos', { photos: Array.from({ length: 6 }, () => randomUUID()) }, 'invalid_input'],
    [
      'equal option names',
      { options: ['أحمر', 'احمر'].map((name) => ({ name, price: 1, stock: 1 })) },
      'invalid_input',
    ],
    ['an unknown category', { categoryId: randomUUID() }, 'unknown_category'],
    [
      'an earlier price that is no discount',
      { price: 500, previousPrice: 500 },
      'previous_price_too_low',
    ],
  ])('refuses %s', async (_problem, overrides, code) => {
    await expect(createProduct(trader, overrides)).rejects.toMatchObject({ code });
  });

  it('refuses a photo that another user uploaded', async () => {
    const photos = [await uploadPhoto(otherTrader)];
    await expect(createProduct(trader, { photos })).rejects.toMatchObject({ code: 'file_missing' });
  });
});

describe('editing a product', () => {
  it('keeps the fields that are not sent', async () => {
    const product = await createProduct(trader, { description: 'Pure', previousPrice: 20_000 });
    expect(await editProduct(product, { title: 'Honey' })).toEqual({ ...product, title: 'Honey' });
  });

  it('drops the earlier price once the price reaches it', async () => {
    const product = await createProduct(trader, { price: 500, previousPrice: 600 });
    expect(await editProduct(product, { price: 600 })).toMatchObject({ previousPrice: null });
  });

  it('deletes a photo that is removed', async () => {
    const photo = await uploadPhoto(trader);
    await editProduct(await createProduct(trader, { photos: [photo] }), { photos: [] });
    await expect(getPhoto(photo)).rejects.toMatchObject({ status: 404 });
  });

  it('keeps a removed photo that another product shows', async () => {
    const photo = await uploadPhoto(trader);
    await createProduct(trader, { photos: [photo] });
    await editProduct(await createProduct(trader, { photos: [photo] }), { photos: [] });
    expect((await getPhoto(photo)).byteLength).toBeGreaterThan(0);
  });

  it('hides an archived product from buyers', async () => {
    const product = await createProduct(trader);
    await trader.call(productEndpoints.archive, { params: { id: product.id } });
    await expect(getPublicProduct(product)).rejects.toMatchObject({ status: 404 });
  });

  it('restores an archived product', async () => {
    const product = await createProduct(trader);
    await trader.call(productEndpoints.archive, { params: { id: product.id } });
    await editProduct(product, { active: true });
    expect(await getPublicProduct(product)).toMatchObject({ active: true });
  });

  it.each(['getMine', 'update', 'archive'])(
    'answers %s by another trader with 404',
    async (name) => {
      const { id } = await createProduct(trader);
      const body = name === 'update' ? { price: 1 } : undefined;
      await expect(
        otherTrader.call(productEndpoints[name], { params: { id }, body })
      ).rejects.toMatchObject({ status: 404 });
    }
  );
});

describe('GET /shop/products', () => {
  beforeAll(async () => {
    const options = [
      { name: 'S', price: 1, stock: 1 },
      { name: 'L', price: 1, stock: 50 },
    ];
    await createProduct(otherTrader, { title: 'Shirt', options });
    await createProduct(otherTrader, { title: 'Kettle', stock: 50 });
    const { id } = await createProduct(otherTrader, { title: 'Radio' });
    await otherTrader.call(productEndpoints.archive, { params: { id } });
  });

  it.each([
    [{}, ['Kettle', 'Shirt']],
    [{ filter: 'low_stock' }, ['Shirt']],
    [{ filter: 'archived' }, ['Radio']],
    [{ q: 'ket' }, ['Kettle']],
  ])('lists %j', async (query, expectedTitles) => {
    const { items } = await otherTrader.call(productEndpoints.listMine, { query });
    expect(items.map((product) => product.title)).toEqual(expectedTitles);
  });
});

describe('categories', () => {
  const createCategory = (en) =>
    operator.call(categoryEndpoints.create, { body: { name: { en, ar: en } } });
  const hideCategory = ({ id, name }) =>
    operator.call(categoryEndpoints.update, { params: { id }, body: { name, active: false } });

  it('lists them by position, with Other last', async () => {
    const { id } = await createCategory('Books');
    const { items } = await server.call(categoryEndpoints.list);
    expect([items[0].id, items.at(-1).id]).toEqual([id, OTHER_CATEGORY.id]);
  });

  it('refuses a name that is in use', async () => {
    await expect(createCategory('other')).rejects.toMatchObject({ code: 'duplicate_category' });
  });

  it('refuses a hidden category for a new product', async () => {
    const { id } = await hideCategory(await createCategory('Tools'));
    await expect(createProduct(trader, { categoryId: id })).rejects.toMatchObject({
      code: 'unknown_category',
    });
  });

  it('lets a product keep a category that was hidden later', async () => {
    const category = await createCategory('Garden');
    const product = await createProduct(trader, { categoryId: category.id });
    await hideCategory(category);
    expect(await editProduct(product, { categoryId: category.id, price: 5 })).toMatchObject({
      price: 5,
    });
  });
});
