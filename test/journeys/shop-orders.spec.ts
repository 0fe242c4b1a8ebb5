import { shopEndpoints, shopQueue } from '@qamariya/contracts/catalog';

import {
  chooseFile,
  createAccount,
  drawPicture,
  enterPin,
  expect,
  getBalance,
  getButton,
  getField,
  getOperator,
  getText,
  pressButton,
  test,
} from '../browser';
import { addAddress, fillAddress, startCheckout } from '../browser/checkout';
import { createProduct } from '../harness/catalog';
import { deliverOrder, placeOrder, requestRefund } from '../harness/orders';

async function applyForShop(page, selectText) {
  await getField(page, selectText('Shop name', 'اسم المتجر')).fill('بيت البن');
  await pressButton(page, selectText('Continue', 'متابعة'));
  await fillAddress(page, selectText);
  await pressButton(page, selectText('Send application', 'إرسال الطلب'));
  await expect(getText(page, selectText('We are reviewing', 'طلبك قيد المراجعة'))).toBeVisible();
}

async function addProduct(page, selectText) {
  await pressButton(page, selectText('Add a product', 'إضافة منتج'));
  await getField(page, selectText('Product name', 'اسم المنتج')).fill('بن حرازي');
  await getField(page, selectText('Price', 'السعر')).fill(selectText('6500', '٦٥٠٠'));
  await getField(page, selectText('Stock', 'الكمية')).fill(selectText('2', '٢'));
  await Promise.all([
    page.waitForResponse('**/products'),
    pressButton(page, selectText('Publish product', 'نشر المنتج')),
  ]);
}

/** Delivers two units at 10,000 YER, which pays the trader 19,400. */
async function createDeliveredOrder(server) {
  const [buyer, trader, courier] = await Promise.all(
    ['subscriber', 'trader', 'courier'].map((role) => createAccount(server, { roles: [role] }))
  );
  const order = await placeOrder(buyer, await createProduct(trader), { qty: 2, payMethod: 'cod' });
  await deliverOrder({ trader, courier }, order);
  return { buyer, trader, order };
}

for (const [language, languageName] of Object.entries({ en: 'English', ar: 'Arabic' })) {
  const selectText = (english, arabic) => (language === 'ar' ? arabic : english);

  test(`Acceptance check 9: a new shop sells its stock of 2 for cash and readies the order, in ${languageName}`, async ({
    server,
    openApp,
  }) => {
    const [trader, buyer, operator] = await Promise.all([
      createAccount(server),
      createAccount(server),
      getOperator(server),
    ]);
    const traderPage = await openApp({ account: trader, path: '/shop', language });
    await applyForShop(traderPage, selectText);
    const { shop } = await trader.call(shopEndpoints.getMine);
    await operator.call(shopQueue.approve, { params: shop });
    await traderPage.reload();
    await addProduct(traderPage, selectText);

    const buyerPage = await openApp({ account: buyer, path: '/store', language });
    await pressButton(buyerPage, /بن حرازي/);
    await startCheckout(buyerPage, { qty: 2, selectText });
    await addAddress(buyerPage, selectText);
    await expect(
      getText(buyerPage, selectText('In cash on delivery', 'نقداً عند الاستلام'))
    ).toBeVisible();
    await pressButton(buyerPage, selectText('Place order', 'تأكيد الطلب'));
    await pressButton(buyerPage, selectText('Continue shopping', 'متابعة التسوّق'));
    await expect(getText(buyerPage, selectText('Out of stock', 'نفدت الكمية'))).toBeVisible();

    await traderPage.goto('./shop');
    await pressButton(traderPage, selectText('Accept', 'قبول'));
    await traderPage
      .getByRole('radio', { name: selectText('Preparing · 1', 'قيد التجهيز · 1') })
      .click();
    await pressButton(traderPage, selectText('Mark ready', 'جاهز للتوصيل'));
    // The buyer's toast lasts three seconds, so it is awaited before the trader's refetch.
    await getText(buyerPage, selectText('ready for the courier', 'ينتظر المندوب')).waitFor();
    await expect(getText(traderPage, selectText('Ready · 1', 'جاهزة · 1'))).toBeVisible();

    await pressButton(buyerPage, selectText('My orders', 'طلباتي'));
    await pressButton(buyerPage, /13,000/);
    await expect(
      getText(buyerPage, selectText('Your order is ready to go', 'طلبك جاهز للتوصيل'))
    ).toBeVisible();
  });
}

test('a buyer asks for a part refund and the trader pays it', async ({ server, openApp }) => {
  const { buyer, trader, order } = await createDeliveredOrder(server);
  const buyerPage = await openApp({ account: buyer, path: `/orders/${order.id}` });
  await pressButton(buyerPage, /Ask for a refund/);
  await getField(buyerPage, 'What is wrong?').fill('One jar is broken');
  await chooseFile(buyerPage, 'Add photo', await drawPicture('jar', { background: 'wheat' }));
  await getButton(buyerPage, 'Remove photo').waitFor();
  await pressButton(buyerPage, 'Send the request');
  await expect(getText(buyerPage, 'Refund of 10,000 YER')).toBeVisible();

  const traderPage = await openApp({ account: trader, path: '/shop' });
  await pressButton(traderPage, /Waiting for your answer/);
  await expect(getButton(traderPage, 'Photo 1')).toBeVisible();
  await pressButton(traderPage, 'Refund');
  await enterPin(traderPage);
  await expect(getText(traderPage, /^Refunded$/)).toBeVisible();
  expect([await getBalance(buyer), await getBalance(trader)]).toEqual([10_000, 9700]);
});

test('an operator refunds a disputed order and the trader repays the debt', async ({
  server,
  openApp,
}) => {
  const { buyer, trader, order } = await createDeliveredOrder(server);
  await requestRefund(buyer, order);
  const traderPage = await openApp({ account: trader, path: '/shop' });
  await pressButton(traderPage, /Waiting for your answer/);
  await pressButton(traderPage, 'Dispute');
  await getField(traderPage, 'Reason').fill('It left the shop sealed');
  await pressButton(traderPage, 'Send to our staff');
  await expect(getText(traderPage, 'With our staff')).toBeVisible();

  const adminPage = await openApp({ account: await getOperator(server), path: '/admin/refunds' });
  await pressButton(adminPage, /20,000 YER/);
  await expect(getText(adminPage, 'It left the shop sealed')).toBeVisible();
  await pressButton(adminPage, 'Refund the buyer');
  await pressButton(adminPage, 'Confirm');
  await expect.poll(() => getBalance(buyer)).toBe(20_000);

  await pressButton(traderPage, 'Back');
  await expect(getText(traderPage, '19,400 YER that we refunded')).toBeVisible();
  await pressButton(traderPage, 'Pay it now');
  await enterPin(traderPage);
  await expect(getText(traderPage, 'Your shop owes nothing now')).toBeVisible();
  expect(await getBalance(trader)).toBe(0);
});

test('an operator finds an order by its buyer’s phone and cancels it', async ({
  server,
  openApp,
}) => {
  const buyer = await createAccount(server, { balances: { YER: 10_000 } });
  const trader = await createAccount(server, { roles: ['trader'] });
  const order = await placeOrder(buyer, await createProduct(trader), { payMethod: 'wallet' });
  const page = await openApp({ account: await getOperator(server), path: '/admin/orders' });

  await page.getByRole('searchbox').fill(trader.phone);
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').fill(buyer.phone.replace('+967', ''));
  await pressButton(page, new RegExp(String(order.number)));
  await pressButton(page, 'Cancel the order');
  await getField(page, 'Reason').fill('The shop does not answer');
  await pressButton(page.getByRole('dialog'), 'Cancel the order');

  await expect.poll(() => getBalance(buyer)).toBe(10_000);
});
