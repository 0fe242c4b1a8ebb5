import { courierQueue } from '@qamariya/contracts/delivery';

import {
  capturePrintedHtml,
  createAccount,
  drawCameraFrame,
  drawIdCard,
  enterPin,
  expect,
  getBalance,
  getBalances,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  test,
} from '../browser';
import { getStock } from '../harness/catalog';
import {
  callWithId,
  createDeliveryFixture,
  getCourier,
  getTracking,
  setDuty,
} from '../harness/delivery';
import { setOrderStatus } from '../harness/orders';

let operator, buyer, trader, courier, fixture;

test.beforeEach(async ({ server }) => {
  fixture = await createDeliveryFixture(server, { courierPay: 500 });
  ({ operator, buyer, trader, courier } = fixture);
});

function getCashCard(page) {
  return page.getByRole('group', { name: 'Cash in hand' });
}

async function pickUpAndDeliver(page) {
  await pressButton(page, 'Picked up');
  await pressButton(page, 'Confirm delivery');
  await pressButton(getSheet(page), 'Confirm delivery');
}

async function recordAttempt(page, reason) {
  await pressButton(page, "Couldn't deliver");
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Record the attempt');
}

async function resolveException(page, caseTitle, resolution) {
  await pressButton(page, caseTitle);
  await pressButton(page, resolution);
  await getField(page, 'Reason').fill('Checked with the buyer');
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Nothing is waiting')).toBeVisible();
}

/** Only API calls fail, so that the app itself can restart as it does on a phone. */
function disconnectApi(page) {
  return page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort()
  );
}

test('Acceptance check 10: the full cash pays the trader the total minus 3%', async ({
  openApp,
}) => {
  await fixture.createReadyOrder('cod', { qty: 2 });
  const page = await openApp({ account: courier, path: '/courier' });
  await pickUpAndDeliver(page);
  await expect(getText(page, 'No jobs right now')).toBeVisible();
  await expect(getCashCard(page)).toContainText('20,000 YER');

  await expect(getBalances(await openApp({ account: trader }))).toContainText('19,400 YER');
});

test('a wallet order is assigned, scanned, delivered with its code and rated', async ({
  openApp,
}) => {
  await setDuty(courier, false);
  const order = await fixture.createReadyOrder('wallet');
  const board = await openApp({ account: operator, path: '/admin/dispatch' });
  await board.getByRole('radio', { name: 'Unassigned · 1' }).click();
  await pressButton(board, /^Order \d+/);
  await pressButton(board, 'Assign a courier');
  await pressButton(board, /^Nabil Qasim Ali/);
  await pressButton(board, 'Confirm');
  await expect(board.getByRole('radio', { name: 'Active · 1' })).toBeVisible();

  const traderPage = await openApp({ account: trader, path: `/orders/${order.id}` });
  await pressButton(traderPage, 'Parcel slip');
  const slipImage = await traderPage.getByRole('img', { name: 'Parcel slip' }).screenshot();
  expect(await capturePrintedHtml(traderPage, 'Print')).toContain('data:image/png');
  const courierPage = await openApp({
    account: courier,
    path: '/courier',
    language: 'ar',
    cameraImage: await drawCameraFrame(slipImage),
  });
  await pressButton(courierPage, 'امسح ملصق الطرد');
  await pressButton(courierPage, 'تأكيد التسليم');

  const buyerPage = await openApp({ account: buyer, path: `/orders/${order.id}` });
  await expect(getButton(buyerPage, 'Call the courier')).toBeVisible();
  const [code] = /\d{4}/.exec(
    await buyerPage.getByRole('group', { name: 'Hand-over code' }).innerText()
  );
  await expect(getField(courierPage, 'رمز التسليم')).toBeFocused();
  await courierPage.keyboard.type(code);
  await pressButton(getSheet(courierPage), 'تأكيد التسليم');
  await expect(getText(courierPage, 'لا توجد مهام حالياً')).toBeVisible();

  await buyerPage.reload();
  await buyerPage.getByRole('radio', { name: '5 out of 5' }).click();
  await expect(getText(buyerPage, 'Thank you for your rating')).toBeVisible();
  expect(await getBalance(trader)).toBe(9700);
});

test('short cash is settled by an operator and then handed in', async ({ openApp }) => {
  const order = await fixture.createPickedUpOrder();
  const courierPage = await openApp({ account: courier, path: '/courier' });
  await pressButton(courierPage, 'Confirm delivery');
  await getField(courierPage, 'Cash collected').fill('٧٠٠٠');
  await pressButton(getSheet(courierPage), 'Confirm delivery');
  await pressButton(courierPage, 'Record 7,000 YER');
  await expect(getText(courierPage, 'No jobs right now')).toBeVisible();
  const traderPage = await openApp({ account: trader, path: `/orders/${order.id}` });
  await expect(getText(traderPage, 'Short by 3,000 YER')).toBeVisible();

  const operatorPage = await openApp({ account: operator, path: '/admin/delivery-exceptions' });
  await resolveException(operatorPage, /^Short cash/, /^Charge the courier/);
  expect(await getBalance(trader)).toBe(9700);

  await pressButton(courierPage, 'Cash and hand-in');
  await pressButton(courierPage, 'Pay from my wallet');
  await getField(courierPage, 'Amount').fill('500');
  await pressButton(courierPage, 'Continue');
  await enterPin(courierPage);
  await expect(getButton(courierPage, 'Share receipt')).toBeVisible();

  await operatorPage.goto(`./admin/couriers?case=${courier.id}`);
  await pressButton(operatorPage, 'Receive cash');
  await pressButton(operatorPage, /^Branch/);
  await getSheet(operatorPage)
    .getByRole('button', { name: /Sana’a City/ })
    .first()
    .click();
  await pressButton(operatorPage, 'Confirm');
  await expect(getText(operatorPage, 'Handed in at a branch')).toBeVisible();
  expect(await getCourier(courier)).toMatchObject({ cashInHand: 0 });
});

test('a failed delivery is returned, restocked and refunded', async ({ openApp }) => {
  const order = await fixture.createPickedUpOrder('wallet');
  const courierPage = await openApp({ account: courier, path: '/courier' });
  await recordAttempt(courierPage, 'Nobody at the address');
  const buyerPage = await openApp({ account: buyer, path: `/orders/${order.id}` });
  await expect(getText(buyerPage, 'Next attempt:')).toBeVisible();

  await recordAttempt(courierPage, 'The parcel was refused');
  const board = await openApp({ account: operator, path: '/admin/dispatch' });
  await board.getByRole('radio', { name: 'Failed · 1' }).click();
  await expect(getText(board, 'Going back')).toBeVisible();

  const traderPage = await openApp({ account: trader, path: `/orders/${order.id}` });
  await pressButton(traderPage, 'I have the parcel back');
  await pressButton(traderPage, 'Confirm');
  await expect(getText(traderPage, 'Order cancelled')).toBeVisible();
  expect([await getStock(trader, fixture.product), await getBalance(buyer)]).toEqual([
    100, 900_000,
  ]);
});

test('an offline courier keeps working, and each report is sent once after a restart', async ({
  openApp,
}) => {
  const failedOrder = await fixture.createPickedUpOrder();
  await fixture.createReadyOrder();
  const cancelledOrder = await fixture.createReadyOrder('cod', { qty: 2 });
  const page = await openApp({ account: courier, path: '/courier' });
  await expect(getText(page, 'Next jobs')).toBeVisible();

  // The connection drops once the first report is sent: it reaches the server, but its reply is lost.
  await page.route('**/attempts', async (route) => {
    await disconnectApi(page);
    await route.fetch();
    await route.abort();
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/attempts')),
    recordAttempt(page, 'No answer on the phone'),
  ]);
  await pickUpAndDeliver(page);
  await pickUpAndDeliver(page);
  await expect(getText(page, '5 updates are saved on this phone')).toBeVisible();
  await setOrderStatus(operator, cancelledOrder, 'cancelled');

  await page.reload();
  await expect(page.getByText('Waiting to send')).toHaveCount(3);
  await expect(getCashCard(page)).toContainText('30,000 YER');

  await page.unrouteAll();
  await expect(getText(page, `Order ${cancelledOrder.number} · Cash delivery`)).toBeVisible();
  expect((await getTracking(buyer, failedOrder)).attempts).toHaveLength(1);
  expect([await getBalance(trader), (await getCourier(courier)).cashInHand]).toEqual([
    9700, 30_000,
  ]);

  const operatorPage = await openApp({ account: operator, path: '/admin/delivery-exceptions' });
  await resolveException(operatorPage, /^Late report/, /^Pay the cash to the trader/);
  expect(await getBalance(trader)).toBe(29_100);
});

test('a new courier applies, goes on duty and delivers with a photo', async ({
  server,
  openApp,
}) => {
  await setDuty(courier, false);
  const order = await fixture.createReadyOrder('wallet');
  const applicant = await createAccount(server);
  const cameraImage = await drawCameraFrame(await drawIdCard('1'));
  const page = await openApp({ account: applicant, path: '/courier', cameraImage });
  await page.getByRole('checkbox', { name: 'Sana’a City' }).click();
  await pressButton(page, 'Send application');
  await expect(getText(page, 'We are reviewing your application')).toBeVisible();

  await callWithId(operator, courierQueue.approve, applicant);
  await page.reload();
  await page.getByRole('switch', { name: 'On duty' }).click();
  await pressButton(page, 'Picked up');
  await pressButton(page, 'Confirm delivery');
  await pressButton(page, 'The buyer has no code');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Send the photo');
  await expect(getText(page, 'To be confirmed')).toBeVisible();

  const buyerPage = await openApp({ account: buyer, path: `/orders/${order.id}` });
  await pressButton(buyerPage, 'Yes, I have it');
  await expect(getText(buyerPage, 'Your order has arrived')).toBeVisible();
  expect(await getBalance(applicant)).toBe(500);
});

test("a route's new terms apply to the next order", async ({ openApp }) => {
  const page = await openApp({ account: operator, path: '/admin/settings/routes' });
  await pressButton(page, /^Sana’a City Free/);
  await getField(page, 'Fee that the buyer pays').fill('١٬٢٠٠');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Sana’a City 1,200 YER/)).toBeVisible();

  expect(await fixture.createReadyOrder()).toMatchObject({ deliveryFee: 1200, total: 11_200 });
});
