import { productEndpoints, productSheetEndpoints } from '@qamariya/contracts/catalog';
import { MAX_SHEET_ROWS } from '@qamariya/contracts/sheets';
import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import { createAccount, createProduct, getStock, setUpTestServer } from '#test';

import { reserveStock } from '../stock';

const ARABIC_SHEET = [
  'الصنف;المقاس;السعر;الكمية;القسم',
  'ثوب;صغير;٩٬٠٠٠;٣;ملابس',
  'ثوب;كبير;9,500;4;',
  'شال;;2500;0;',
].join('\n');

const server = setUpTestServer();
let trader;

beforeEach(async () => {
  trader = await createAccount(server, { roles: ['trader'] });
});

function importSheet(text, mode = 'import', account = trader) {
  return account.call(productSheetEndpoints.import, { file: Buffer.from(text), body: { mode } });
}

async function exportSheet(language) {
  return Buffer.from(await trader.call(productSheetEndpoints.export, { language })).toString();
}

async function listProducts() {
  return (await trader.call(productEndpoints.listMine)).items;
}

describe('importing', () => {
  it('groups the rows of one title into options', async () => {
    await importSheet(ARABIC_SHEET);
    expect(await listProducts()).toMatchObject([
      { title: 'شال', price: 2500, hasPriceRange: false, stock: 0, options: [] },
      {
        title: 'ثوب',
        price: 9000,
        hasPriceRange: true,
        stock: 7,
        options: [{ name: 'صغير' }, { name: 'كبير' }],
      },
    ]);
  });

  it('makes the products searchable', async () => {
    await importSheet('Name,Price,Stock\nThermos,900,1');
    const { items } = await server.call(productEndpoints.list, { query: { q: 'therm' } });
    expect(items).toMatchObject([{ title: 'Thermos' }]);
  });

  it('saves nothing in a preview', async () => {
    await importSheet(ARABIC_SHEET, 'preview');
    expect(await listProducts()).toEqual([]);
  });

  it('adds nothing the second time', async () => {
    await importSheet(ARABIC_SHEET);
    expect((await importSheet(ARABIC_SHEET)).counts).toEqual({
      create: 0,
      update: 0,
      skip: 3,
      invalid: 0,
    });
  });

  it('adds no stock when a copied row is imported twice', async () => {
    const sheet = 'Name,Price,Stock,Ordered at export\nCup,100,5,40';
    await importSheet(sheet);
    await importSheet(sheet);
    expect(await listProducts()).toMatchObject([{ stock: 5 }]);
  });

  it.each([
    ['first', 'Honey,250 g,5000,5,6000\nHoney,1 kg,18000,5,20000'],
    ['last', 'Honey,1 kg,18000,5,20000\nHoney,250 g,5000,5,6000'],
  ])('takes the earlier price of the cheapest option when it is %s', async (_position, rows) => {
    await importSheet(`Name,Size,Price,Stock,Old price\n${rows}`);
    expect(await listProducts()).toMatchObject([{ price: 5000, previousPrice: 6000 }]);
  });

  it.each([
    ['removes', '0', null],
    ['keeps', '', 6000],
  ])('%s the earlier price for the cell "%s"', async (_effect, cell, previousPrice) => {
    await importSheet('Name,Price,Stock,Old price\nHoney,5000,5,6000');
    await importSheet(`Name,Price,Stock,Old price\nHoney,5000,5,${cell}`);
    expect(await listProducts()).toMatchObject([{ previousPrice }]);
  });

  it('takes a sheet of the maximum size', async () => {
    const rows = Array.from({ length: MAX_SHEET_ROWS }, (_, index) => `Cup ${index},100,1`);
    expect((await importSheet(['Name,Price,Stock', ...rows].join('\n'))).counts.create).toBe(
      MAX_SHEET_ROWS
    );
  });

  it.each([
    ['an ambiguous price', 'Pot,1.500,1,', /thousands or a fraction/],
    ['a fractional stock', 'Pot,100,1.5,', /whole number/],
    ['an unknown category', 'Pot,100,1,Cars', /Use one of/],
    ['a repeated product', 'CUP,200,1,', /Row 2 already/],
  ])('reports %s and imports the other rows', async (_problem, row, expectedMessage) => {
    expect(await importSheet(`Name,Price,Stock,Category\nCup,100,1,\n${row}`)).toMatchObject({
      counts: { create: 1 },
      errors: [{ line: 3, message: expect.stringMatching(expectedMessage) }],
    });
  });

  it('reports a title that two products have', async () => {
    await createProduct(trader, { title: 'Cup' });
    await createProduct(trader, { title: 'Cup' });
    expect((await importSheet('Name,Price,Stock\nCup,100,1')).errors[0].message).toMatch(/Several/);
  });

  it('does not reach the products of another shop', async () => {
    await createProduct(trader);
    const otherTrader = await createAccount(server, { roles: ['trader'] });
    const { errors } = await importSheet(await exportSheet(), 'import', otherTrader);
    expect(errors[0].message).toMatch(/no product with this Qamariya ID/);
  });
});

describe('an exported sheet', () => {
  it.each(['ar', 'en'])('imports without a change in %s', async (language) => {
    await importSheet(ARABIC_SHEET);
    await createProduct(trader, {
      title: '=1+1',
      description: 'Two,\n"quoted" lines',
      previousPrice: 20_000,
    });
    expect((await importSheet(await exportSheet(language))).counts).toEqual({
      create: 0,
      update: 0,
      skip: 4,
      invalid: 0,
    });
  });

  it('renames a product whose title was edited', async () => {
    const { id } = await createProduct(trader, { title: 'Kettle' });
    await importSheet((await exportSheet()).replace('Kettle', 'Teapot'));
    expect(await listProducts()).toMatchObject([{ id, title: 'Teapot' }]);
  });

  it('keeps a sale made between the export and the import', async () => {
    const product = await createProduct(trader, { stock: 10 });
    const sheet = await exportSheet();
    await runTransaction(server.context, (tx) =>
      reserveStock(tx, [{ productId: product.id, qty: 4 }])
    );
    await importSheet(sheet.replace(',10,', ',30,'));
    expect(await getStock(trader, product)).toBe(26);
  });
});
