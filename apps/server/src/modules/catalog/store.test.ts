import {
  categoryEndpoints,
  favouriteEndpoints,
  MAX_FAVOURITES,
  productEndpoints,
  shopEndpoints,
} from '@qamariya/contracts/catalog';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createAccount, createProduct, setUpTestServer } from '#test';

import { addFavourite } from './favourites';
import { listOwnProducts } from './inventory';
import { bulkLoadProducts } from './write-products';

const server = setUpTestServer();
let trader;
let category;
let adenShop;

beforeAll(async () => {
  trader = await createAccount(server, { roles: ['trader'] });
  const adenTrader = await createAccount(server, { roles: ['trader'] });
  adenShop = await adenTrader.call(shopEndpoints.update, { body: { governorate: 'YE-AD' } });
  [category] = (await server.call(categoryEndpoints.list)).items;
  await createProduct(trader, { title: 'Honey', price: 300, categoryId: category.id });
  await createProduct(trader, { title: 'Lamp', price: 100, stock: 0 });
  await createProduct(trader, { title: 'Shawl', price: 200 });
  await createProduct(adenTrader, { title: 'Incense', price: 200 });
});

/** Reads every page, one product at a time. */
async function listTitles(query) {
  const titles = [];
  let cursor;
  do {
    const page = await server.call(productEndpoints.list, {
      query: { ...query, cursor, limit: 1 },
    });
    titles.push(...page.items.map((product) => product.title));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

describe('GET /products', () => {
  it.each([
    [{}, ['Incense', 'Shawl', 'Lamp', 'Honey']],
    [{ sort: 'price_asc' }, ['Lamp', 'Shawl', 'Incense', 'Honey']],
    [{ sort: 'price_desc' }, ['Honey', 'Incense', 'Shawl', 'Lamp']],
    [{ minPrice: 200, maxPrice: 200 }, ['Incense', 'Shawl']],
    [{ governorate: 'YE-AD' }, ['Incense']],
    [{ availability: 'in_stock' }, ['Incense', 'Shawl', 'Honey']],
  ])('pages through %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('filters by category', async () => {
    expect(await listTitles({ categoryId: category.id })).toEqual(['Honey']);
  });

  it('filters by shop', async () => {
    expect(await listTitles({ shopId: adenShop.id })).toEqual(['Incense']);
  });

  it('gives each of several concurrent requests its own page', async () => {
    expect(
      await Promise.all([listTitles({ maxPrice: 100 }), listTitles({ minPrice: 300 })])
    ).toEqual([['Lamp'], ['Honey']]);
  });

  it('refuses a malformed cursor', async () => {
    await expect(
      server.call(productEndpoints.list, { query: { cursor: 'abc' } })
    ).rejects.toMatchObject({ status: 400 });
  });
});

describe('favourites', () => {
  let buyer;
  let params;

  beforeEach(async () => {
    buyer = await createAccount(server);
    params = { id: (await createProduct(trader)).id };
    await buyer.call(favouriteEndpoints.add, { params });
  });

  it('lists a product once however often it is added', async () => {
    await buyer.call(favouriteEndpoints.add, { params });
    expect((await buyer.call(favouriteEndpoints.list)).items).toMatchObject([params]);
  });

  it('removes a product', async () => {
    await buyer.call(favouriteEndpoints.remove, { params });
    expect((await buyer.call(favouriteEndpoints.listIds)).items).toEqual([]);
  });

  it('is not changed by another user', async () => {
    await trader.call(favouriteEndpoints.remove, { params });
    expect((await buyer.call(favouriteEndpoints.listIds)).items).toEqual([params.id]);
  });

  it('hides an archived product', async () => {
    await trader.call(productEndpoints.archive, { params });
    expect((await buyer.call(favouriteEndpoints.list)).items).toEqual([]);
  });

  it('refuses more than the maximum', async () => {
    const inputs = Array.from({ length: MAX_FAVOURITES }, () => ({
      title: 'Cup',
      price: 1,
      stock: 1,
    }));
    await bulkLoadProducts(server.context, adenShop.id, inputs);
    const query = { filter: 'active', limit: MAX_FAVOURITES };
    const [extraProduct, ...products] = (
      await listOwnProducts(server.context.db, adenShop.ownerId, query)
    ).items;
    for (const { id } of products) await addFavourite(server.context, buyer.id, id);

    await expect(
      buyer.call(favouriteEndpoints.add, { params: { id: extraProduct.id } })
    ).rejects.toMatchObject({
      code: 'too_many_favourites',
    });
  });
});
