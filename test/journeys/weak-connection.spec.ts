import { mediaEndpoints } from '@qamariya/contracts/media';
import { addressEndpoints, orderEndpoints } from '@qamariya/contracts/orders';

import {
  chooseNewPin,
  createAccount,
  drawPicture,
  enterPhoneAndCode,
  enterPin,
  expect,
  getButton,
  getField,
  getText,
  pressButton,
  test,
} from '../browser';
import { startCheckout } from '../browser/checkout';
import { registerAccount } from '../browser/wallet';
import { createProduct } from '../harness/catalog';
import { TEST_ADDRESS } from '../harness/orders';

const PHONE = '+967771234567';

/** Lets each request to `urlPattern` reach the server, and discards its reply. */
function dropReplies(page, urlPattern, options) {
  return page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), options);
}

test('a sign-in code can be entered although the reply to its request was lost', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ path: '/sign-in' });
  await dropReplies(page, '**/auth/otp', { times: 1 });
  await getField(page, 'Phone number').fill('771234567');
  await Promise.all([page.waitForEvent('requestfailed'), pressButton(page, 'Send code')]);

  await enterPhoneAndCode(page, server, PHONE);
  await expect(getText(page, 'Choose a new PIN')).toBeVisible();
});

test('a registration whose reply is lost still ends on Home', async ({ server, openApp }) => {
  const page = await openApp();
  await dropReplies(page, `${server.url}/registration`);
  await registerAccount(page, server, { phone: PHONE, fullName: 'Huda Salem Omar', pin: '13579' });

  await expect(getText(page, 'No activity yet')).toBeVisible();
});

test('a PIN change whose reply is lost is not shown as failed', async ({ server, openApp }) => {
  const page = await openApp({ account: await createAccount(server), path: '/change-pin' });
  await dropReplies(page, `${server.url}/me/pin`);
  await chooseNewPin(page, '13579');
  await expect(getText(page, /Your current PIN/)).toBeVisible();
  await enterPin(page);

  await expect(getText(page, 'We could not confirm the change')).toBeVisible();
});

test('a reopened checkout cannot repeat an order that is still being sent', async ({
  server,
  openApp,
}) => {
  const buyer = await createAccount(server);
  const product = await createProduct(await createAccount(server, { roles: ['trader'] }));
  await buyer.call(addressEndpoints.create, { body: TEST_ADDRESS });
  const page = await openApp({ account: buyer, path: `/products/${product.id}` });
  await startCheckout(page, { qty: 1 });
  const heldRoutes = [];
  await page.route(`${server.url}/orders`, (route) => heldRoutes.push(route));

  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
  await pressButton(page, 'Place order');
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await page.goBack();
  await page.goForward();
  await expect(getButton(page, 'Place order')).toHaveAttribute('aria-busy', 'true');

  await heldRoutes[0].continue();
  await expect(getButton(page, 'Continue shopping')).toBeVisible();
  expect((await buyer.call(orderEndpoints.list)).items).toHaveLength(1);
});

test('a photo that fails to load is loaded again', async ({ server, openApp }) => {
  const trader = await createAccount(server, { roles: ['trader'] });
  const photo = await trader.call(mediaEndpoints.uploadPhoto, {
    file: await drawPicture('honey-pot', { background: '#FFF4D6' }),
  });
  await createProduct(trader, { photos: [photo.id] });
  const page = await openApp({
    path: '/store',
    beforeLoad: (newPage) => newPage.route('**/photos/**', (route) => route.abort(), { times: 1 }),
  });

  const image = page.locator(`img[src*="${photo.id}"]`).first();
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
});
