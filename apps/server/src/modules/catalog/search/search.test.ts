import { productEndpoints } from '@qamariya/contracts/catalog';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAccount, createProduct, placeOrder, setUpTestServer } from '#test';

const COFFEE = 'قهوة يمنية محمّصة';
const SHAWL = 'شال أحمر';
const HONEY = 'العسل الدوعني 500جم';
const HEADPHONES = 'سماعات لاسلكية';
const WATCH = 'ساعة ذكية';
const TOYS = 'ألعاب خشبية للأطفال';
const NUTS = 'زبيب ولوز';
const BATTERY = 'Solar Battery Box';
const SHOES = 'Men’s shoes';
const TITLES = [COFFEE, SHAWL, HONEY, HEADPHONES, WATCH, TOYS, NUTS, BATTERY, SHOES];

const server = setUpTestServer();
let trader;

beforeAll(async () => {
  trader = await createAccount(server, { roles: ['trader'] });
  for (const title of TITLES) await createProduct(trader, { title });
});

function searchStore(q, query = {}) {
  return server.call(productEndpoints.list, { query: { q, ...query } });
}

async function searchTitles(q, query) {
  const { items } = await searchStore(q, query);
  return items.map((product) => product.title);
}

describe('matching', () => {
  it.each([
    ['a final ه for ة', 'قهوه', COFFEE],
    ['a missing hamza', 'احمر', SHAWL],
    ['diacritics and tatweel', 'قَهـــوَة', COFFEE],
    ['Persian letter forms', 'یمنیه', COFFEE],
    ['an added article', 'القهوة', COFFEE],
    ['an omitted article', 'عسل دوعني', HONEY],
    ['an article before a word that starts with ال', 'الألعاب', TOYS],
    ['an omitted preposition', 'أطفال', TOYS],
    ['an omitted conjunction', 'لوز', NUTS],
    ['a prefix', 'سما', HEADPHONES],
    ['a prefix after the article', 'السما', HEADPHONES],
    ['the singular of a plural', 'سماعة', HEADPHONES],
    ['the plural of a singular', 'ساعات', WATCH],
    ['Arabic digits', '٥٠٠ جم', HONEY],
    ['words in another order', 'محمصة قهوة', COFFEE],
    ['English plurals', 'batteries boxes', BATTERY],
    ['an English singular', 'mens shoe', SHOES],
    ['query operators', "شال & !(أحمر:*')", SHAWL],
  ])('finds a product despite %s', async (_difference, q, title) => {
    expect(await searchStore(q)).toMatchObject({ items: [{ title }], correction: null });
  });

  it('requires every word', async () => {
    expect(await searchTitles('قهوة خشبية')).toEqual([]);
  });

  it('finds nothing for punctuation alone', async () => {
    expect(await searchTitles('%_*')).toEqual([]);
  });

  it('finds a product by an option name', async () => {
    await createProduct(trader, {
      title: 'ستارة',
      options: [{ name: 'فيروزي', price: 900, stock: 1 }],
    });
    expect(await searchTitles('فيروزي')).toEqual(['ستارة']);
  });

  it('finds a renamed product by its new title only', async () => {
    const { id } = await createProduct(trader, { title: 'مقلاة' });
    await trader.call(productEndpoints.update, { params: { id }, body: { title: 'طنجرة' } });
    expect([await searchTitles('مقلاة'), await searchTitles('طنجرة')]).toEqual([[], ['طنجرة']]);
  });

  it('shows current stock when a search is repeated', async () => {
    const buyer = await createAccount(server);
    const product = await createProduct(trader, { title: 'مروحة', stock: 1 });
    await searchStore('مروحة');
    await placeOrder(buyer, product, { payMethod: 'cod' });
    expect(await searchStore('مروحة')).toMatchObject({ items: [{ stock: 0 }] });
  });

  it('finds a product that was added since the same search', async () => {
    await searchStore('ثلاجة');
    await createProduct(trader, { title: 'ثلاجة' });
    expect(await searchTitles('ثلاجة')).toEqual(['ثلاجة']);
  });

  it('finds a shop by its name', async () => {
    expect(await searchStore('وادي')).toMatchObject({ shops: [{ name: 'مناحل الوادي' }] });
  });

  it('indexes a description that is one very long word', async () => {
    await createProduct(trader, { title: 'مزهرية', description: 'ظ'.repeat(2000) });
    expect(await searchTitles('مزهرية')).toEqual(['مزهرية']);
  });

  it('finds any title by its own text', async () => {
    const suffixes = fc.string({ unit: 'grapheme', maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(suffixes, async (suffix) => {
        const { title } = await createProduct(trader, { title: `generated ${suffix}` });
        expect(await searchTitles(title, { limit: 100 })).toContain(title);
      }),
      { seed: 4, numRuns: 25 }
    );
  });
});

describe('correction', () => {
  it.each([
    ['a wrong letter', 'قهزة', 'قهوة', COFFEE],
    ['a missing letter', 'سمعات', 'سماعات', HEADPHONES],
    ['an extra letter', 'زبييب', 'زبيب', NUTS],
    ['a swapped pair', 'قوهة', 'قهوة', COFFEE],
    ['one wrong word of two', 'شال احمز', 'شال أحمر', SHAWL],
    ['an English typo', 'batetry', 'Battery', BATTERY],
  ])('corrects %s', async (_typo, q, correction, title) => {
    expect(await searchStore(q)).toMatchObject({ items: [{ title }], correction });
  });

  it('corrects the name of a shop', async () => {
    expect(await searchStore('مناخل')).toMatchObject({
      correction: 'مناحل',
      shops: [{ name: 'مناحل الوادي' }],
    });
  });

  it('does not correct two typos in one word', async () => {
    expect(await searchStore('صمعات')).toMatchObject({ items: [], correction: null });
  });

  it('does not correct a number', async () => {
    expect(await searchStore('600')).toMatchObject({ items: [], correction: null });
  });

  it('does not correct a word whose products a filter excludes', async () => {
    await createProduct(trader, { title: 'سكين', price: 9000 });
    await createProduct(trader, { title: 'سمين', price: 100 });
    expect(await searchStore('سكين', { maxPrice: 500 })).toMatchObject({
      items: [],
      correction: null,
    });
  });

  it('prefers the correction that more products have', async () => {
    for (const title of ['فنجال', 'فنجان زجاج', 'فنجان فخار'])
      await createProduct(trader, { title });
    expect(await searchStore('فنجاظ')).toMatchObject({ correction: 'فنجان' });
  });

  it('does not correct to an archived product', async () => {
    const { id } = await createProduct(trader, { title: 'تلفزيون' });
    await trader.call(productEndpoints.archive, { params: { id } });
    expect(await searchStore('تلفريون')).toMatchObject({ items: [], correction: null });
  });
});

describe('ranking', () => {
  const RANKED_TITLES = ['بخور', 'البخور العدني الفاخر', 'بخورات', 'مبخرة'];

  beforeAll(async () => {
    for (const [index, title] of RANKED_TITLES.entries()) {
      await createProduct(trader, { title, description: 'بخور', price: 900 - index });
    }
  });

  it('orders exact words, then other title matches, then description matches', async () => {
    expect(await searchTitles('بخور')).toEqual(RANKED_TITLES);
  });

  it('keeps that order on the next page of a corrected search', async () => {
    const { nextCursor } = await searchStore('بخوز', { limit: 2 });
    expect(await searchTitles('بخوز', { cursor: nextCursor })).toEqual(RANKED_TITLES.slice(2));
  });

  it('gives way to a chosen sort', async () => {
    expect(await searchTitles('بخور', { sort: 'price_asc' })).toEqual(RANKED_TITLES.toReversed());
  });
});
