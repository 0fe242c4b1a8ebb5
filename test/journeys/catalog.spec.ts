import { readFile } from 'node:fs/promises';

import { categoryEndpoints, shopEndpoints, shopQueue } from '@qamariya/contracts/catalog';
import { mediaEndpoints } from '@qamariya/contracts/media';
import sharp from 'sharp';

import {
  chooseFile,
  createAccount,
  drawPicture,
  expect,
  getButton,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  test,
} from '../browser';
import { createProduct, deliverProduct, getStock } from '../harness/catalog';
import { placeOrder } from '../harness/orders';

const createTrader = (server) => createAccount(server, { roles: ['trader'] });
const drawHoney = () => drawPicture('honey-pot', { background: 'wheat' });

/** Noise is the picture that compresses worst. */
function drawNoise() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width: 400, height: 400, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

test('a rejected applicant reapplies in Arabic and an operator approves', async ({
  server,
  openApp,
}) => {
  const [applicant, operator] = await Promise.all([createAccount(server), getOperator(server)]);
  const page = await openApp({ account: applicant, path: '/shop/apply', language: 'ar' });
  await getField(page, 'اسم المتجر').fill('بيت البن');
  await chooseFile(page, 'إضافة صورة', await drawHoney());
  await getButton(page, 'حذف الصورة').waitFor();
  await pressButton(page, 'متابعة');
  await pressButton(page, /^المحافظة/);
  await pressButton(getSheet(page), 'أمانة العاصمة');
  await getField(page, 'المديرية').fill('حدة');
  await getField(page, 'الشارع وأقرب معلم').fill('السوق');
  await pressButton(page, 'إرسال الطلب');
  await expect(getText(page, 'طلبك قيد المراجعة')).toBeVisible();

  const { shop } = await applicant.call(shopEndpoints.getMine);
  await operator.call(shopQueue.reject, { params: shop, body: { reason: 'اذكر اسم الشارع' } });
  await page.reload();
  await expect(getText(page, 'اذكر اسم الشارع')).toBeVisible();
  await pressButton(page, 'متابعة');
  await getField(page, 'الشارع وأقرب معلم').fill('شارع صفر');
  await pressButton(page, 'إرسال الطلب');
  await expect(getText(page, 'طلبك قيد المراجعة')).toBeVisible();

  const adminPage = await openApp({ account: operator, path: '/admin/shops' });
  await pressButton(adminPage, /بيت البن/);
  await expect(getText(adminPage, 'شارع صفر')).toBeVisible();
  await pressButton(adminPage, 'Approve');
  await expect(getText(adminPage, 'Nothing is waiting')).toBeVisible();
  expect(await server.call(shopEndpoints.get, { params: shop })).toMatchObject({
    isOpen: true,
    logoRef: expect.any(String),
  });
});

test('a product with photos and options reaches an Arabic buyer’s cart', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await createTrader(server), path: '/shop/products' });
  await pressButton(page, 'Add a product');
  await chooseFile(page, 'Add photo', await drawHoney());
  await chooseFile(page, 'Add photo', await drawHoney());
  await expect(getButton(page, 'Remove photo')).toHaveCount(2);
  await getField(page, 'Product name').fill('عسل سدر');
  for (const [name, price] of [
    ['صغير', '٩٬٠٠٠'],
    ['كبير', '17,000'],
  ]) {
    await pressButton(page, 'Add a size or colour');
    await getField(page, 'Option name').last().fill(name);
    await getField(page, 'Price').last().fill(price);
    await getField(page, 'Stock').last().fill('٢');
  }
  await pressButton(page, 'Publish product');
  await expect(getText(page, '9,000 YER · Stock 4')).toBeVisible();

  const buyerPage = await openApp({ path: '/store', language: 'ar' });
  await pressButton(buyerPage, /عسل سدر/);
  await buyerPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(buyerPage, 'مشاركة الرابط');
  await expect
    .poll(() => buyerPage.evaluate(() => navigator.clipboard.readText()))
    .toContain(buyerPage.url());
  await pressButton(buyerPage, /الصورة التالية/);
  await expect(getText(buyerPage, '2 / 2')).toBeVisible();
  await buyerPage.getByRole('radio', { name: 'كبير' }).click();
  await pressButton(buyerPage, 'زيادة الكمية');
  await pressButton(buyerPage, 'أضف إلى السلة');
  await pressButton(buyerPage, 'عرض السلة');
  await expect(getText(buyerPage, '34,000')).toBeVisible();
});

test('a stock edit keeps a sale made while the form was open', async ({ server, openApp }) => {
  const [trader, buyer] = await Promise.all([createTrader(server), createAccount(server)]);
  const product = await createProduct(trader, { stock: 10 });
  const page = await openApp({ account: trader, path: `/shop/products/${product.id}` });
  await getField(page, 'Stock').fill('20');
  await placeOrder(buyer, product, { qty: 3, payMethod: 'cod' });
  // Returning to the form refetches the product.
  await pressButton(page, 'View as a buyer');
  await getButton(page, 'Add to cart').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Stock 17')).toBeVisible();
});

test('a trader exports, edits and imports a sheet', async ({ server, openApp }) => {
  const trader = await createTrader(server);
  const product = await createProduct(trader, { stock: 10 });
  const page = await openApp({ account: trader, path: '/shop/products' });
  await pressButton(page, 'Import and export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export my products'),
  ]);
  const exportedText = await readFile(await download.path(), 'utf8');
  const editedSheet = Buffer.from(`${exportedText.replace(',10,', ',30,')}Kettle,,900,8`);
  await chooseFile(page, /^Choose/, editedSheet, { name: 'products.csv', mimeType: 'text/csv' });
  await pressButton(page, /^Import 2/);
  await pressButton(page, 'Done');

  await expect(getText(page, 'Kettle')).toBeVisible();
  expect(await getStock(trader, product)).toBe(30);
});

test('a buyer searches with a typo, filters and keeps a favourite', async ({ server, openApp }) => {
  const [trader, buyer] = await Promise.all([createTrader(server), createAccount(server)]);
  await createProduct(trader, { title: 'قهوة حرازي', price: 6500 });
  await createProduct(trader, { title: 'قهوة قشر', price: 2000 });
  await createProduct(trader, { title: 'شاي', price: 500 });
  const page = await openApp({ account: buyer, path: '/store', language: 'ar' });
  await page.getByRole('searchbox').fill('قوهه');
  await expect(getText(page, 'نعرض نتائج البحث عن «قهوة»')).toBeVisible();
  await expect(getButton(page, 'إضافة إلى المفضلة')).toHaveCount(2);

  await pressButton(page, 'الترتيب والتصفية');
  await getField(page, 'السعر إلى').fill('٣٠٠٠');
  await pressButton(page, 'عرض النتائج');
  await expect(getButton(page, 'إضافة إلى المفضلة')).toHaveCount(1);
  await pressButton(page, 'إضافة إلى المفضلة');
  await pressButton(page, 'المفضلة');
  await page.getByRole('heading', { name: 'المفضلة' }).waitFor();
  await expect(getText(page, 'قهوة قشر')).toBeVisible();
  await pressButton(page, 'إزالة من المفضلة');
  await expect(getText(page, 'مفضلتك فارغة')).toBeVisible();
});

test('a review is written, answered, reported and removed', async ({ server, openApp }) => {
  const [trader, buyer, courier] = await Promise.all([
    createTrader(server),
    createAccount(server),
    createAccount(server, { roles: ['courier'] }),
  ]);
  const order = await deliverProduct(await createProduct(trader), { buyer, trader, courier });
  const buyerPage = await openApp({ account: buyer, path: `/reviews/new?orderId=${order.id}` });
  await buyerPage.getByRole('radio', { name: '2 out of 5' }).click();
  await getField(buyerPage, 'Your opinion (optional)').fill('Buy from me instead');
  await pressButton(buyerPage, 'Publish review');
  await expect(getText(buyerPage, 'Your review is published')).toBeVisible();

  const traderPage = await openApp({ account: trader, path: '/shop/reviews' });
  await pressButton(traderPage, 'Reply');
  await getField(traderPage, 'Your reply').fill('We are sorry');
  await pressButton(traderPage, 'Publish reply');
  await getButton(traderPage, 'Edit reply').waitFor();
  await pressButton(traderPage, 'Report this review');
  await traderPage.getByRole('radio', { name: 'Spam' }).click();
  await pressButton(traderPage, 'Send report');
  await expect(getText(traderPage, 'We will look into it')).toBeVisible();

  const adminPage = await openApp({ account: await getOperator(server), path: '/admin/reports' });
  await pressButton(adminPage, /Review · Spam/);
  await pressButton(adminPage, 'Remove review');
  await pressButton(adminPage, 'Confirm');
  await expect(getText(adminPage, 'Nothing is waiting')).toBeVisible();
  await traderPage.reload();
  await expect(getText(traderPage, 'No reviews yet')).toBeVisible();
});

test('an operator adds a category', async ({ server, openApp }) => {
  const page = await openApp({
    account: await getOperator(server),
    path: '/admin/settings/categories',
  });
  await pressButton(page, 'Add a category');
  await getField(page, 'Name in Arabic').fill('مطبخ');
  await getField(page, 'Name in English').fill('Kitchen');
  await pressButton(page, 'Save');
  await getButton(page, /Kitchen/).waitFor();

  const { items } = await server.call(categoryEndpoints.list);
  expect(items.map(({ name }) => name.en)).toContain('Kitchen');
});

test('a trader restores an archived product to another category', async ({ server, openApp }) => {
  const trader = await createTrader(server);
  const product = await createProduct(trader, { title: 'Kettle' });
  const page = await openApp({ account: trader, path: `/shop/products/${product.id}` });
  await pressButton(page, 'Delete product');
  await pressButton(getSheet(page), 'Delete product');
  await page.getByRole('radio', { name: 'Archive' }).click();
  await pressButton(page, /Kettle/);
  await pressButton(page, 'Category: Other');
  await pressButton(page, 'Electronics');
  await pressButton(page, 'Save and list again');
  await expect(getText(page, 'The archive is empty')).toBeVisible();
});

test('a trader pauses the shop', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTrader(server), path: '/shop/settings' });
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await pressButton(page, 'View as a buyer');
  await expect(getText(page, 'not taking orders')).toBeVisible();
});

test('an operator suspends a shop', async ({ server, openApp }) => {
  const { shopId } = await createProduct(await createTrader(server));
  const page = await openApp({
    account: await getOperator(server),
    path: `/admin/shops?case=${shopId}`,
  });
  await pressButton(page, 'Suspend shop');
  await getField(page, 'Reason').fill('Complaints');
  await pressButton(getSheet(page), 'Suspend shop');
  await expect(getButton(page, 'End suspension')).toBeVisible();
});

test('the first store screen costs under 150 kB with its pictures', async ({ server, openApp }) => {
  const trader = await createTrader(server);
  const file = await drawNoise();
  for (let index = 0; index < 21; index += 1) {
    const photo = await trader.call(mediaEndpoints.uploadPhoto, { file });
    await createProduct(trader, { photos: [photo.id] });
  }
  const page = await openApp({ path: '/store', language: 'ar' });
  await page.locator('img').nth(5).waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));

  const transferredBytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => !new URL(name).pathname.startsWith('/app/'))
      .reduce((total, { transferSize }) => total + transferSize, 0)
  );
  expect(transferredBytes).toBeGreaterThan(50_000);
  expect(transferredBytes).toBeLessThan(150_000);
});
