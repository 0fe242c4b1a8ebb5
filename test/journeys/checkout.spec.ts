import { productEndpoints } from '@qamariya/contracts/catalog';
import { addressEndpoints } from '@qamariya/contracts/orders';

import {
  createAccount,
  enterPin,
  expect,
  getBalance,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  readSignInCode,
  test,
  waitForPersistedCache,
} from '../browser';
import { addAddress, startCheckout } from '../browser/checkout';
import { createProduct } from '../harness/catalog';
import { placeOrder, TEST_ADDRESS } from '../harness/orders';

let buyer;
let trader;
let product;

test.beforeEach(async ({ server }) => {
  [buyer, trader] = await Promise.all([
    createAccount(server, { balances: { YER: 100_000 } }),
    createAccount(server, { roles: ['trader'] }),
  ]);
  product = await createProduct(trader, { price: 10_000, stock: 10 });
});

async function openCheckout(openApp, qty) {
  await buyer.call(addressEndpoints.create, { body: TEST_ADDRESS });
  const page = await openApp({ account: buyer, path: `/products/${product.id}` });
  await startCheckout(page, { qty });
  return page;
}

async function payFromWallet(page) {
  await pressButton(page, 'Place order');
  await enterPin(page);
}

test('a visitor’s cart is kept through sign-in, and the hand-over code is readable offline', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ path: `/products/${product.id}` });
  await startCheckout(page, { qty: 2 });
  await getField(page, 'Phone number').fill(buyer.phone);
  await pressButton(page, 'Send code');
  await expect(getField(page, 'Verification code')).toBeFocused();
  await page.keyboard.insertText(await readSignInCode(server, buyer.phone));
  await enterPin(page);

  await addAddress(page);
  await payFromWallet(page);
  await pressButton(page, 'Track order');
  // The URL changes after the screen does, and the reload below opens the URL.
  await expect(page).toHaveURL(/\/orders\//);
  expect(await getBalance(buyer)).toBe(80_000);

  await waitForPersistedCache(page, 'handoverCode');
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort()
  );
  await page.reload();
  await expect(page.getByRole('group', { name: 'Hand-over code' })).toContainText(/\d{4}/);
});

test('a shortage and a new price each need the buyer’s consent', async ({ openApp }) => {
  const page = await openCheckout(openApp, 3);
  await pressButton(page, 'Place order');
  await trader.call(productEndpoints.update, {
    params: product,
    body: { price: 12_000, stock: 2 },
  });
  await enterPin(page);

  await expect(getText(page, 'Only 2 left')).toBeVisible();
  await pressButton(page, 'Take what is left');
  await expect(getText(page, 'The price changed from 10,000 YER to 12,000 YER')).toBeVisible();
  await expect(getButton(page, 'Place order')).toBeDisabled();
  await pressButton(page, 'Accept the new price');
  await payFromWallet(page);
  await expect(getText(page, 'Your order is placed')).toBeVisible();
  expect(await getBalance(buyer)).toBe(76_000);
});

test('a checkout that is resolved after a restart empties the cart', async ({ openApp }) => {
  const page = await openCheckout(openApp, 1);
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()));
  await page.route('**/payments/*', (route) => route.abort());
  await payFromWallet(page);
  await expect(getText(page, 'Checking your payment')).toBeVisible();

  await page.goto('./store');
  await page.unrouteAll();
  await pressButton(page, 'Continue shopping');
  await pressButton(page, 'Cart');
  await expect(getText(page, 'Your cart is empty')).toBeVisible();
  expect(await getBalance(buyer)).toBe(90_000);
});

test('a buyer cancels an order and orders it again', async ({ openApp }) => {
  await placeOrder(buyer, product, { qty: 3 });
  const page = await openApp({ account: buyer, path: '/orders' });
  await pressButton(page, /30,000 YER/);
  await pressButton(page, 'Cancel order');
  await pressButton(getSheet(page), 'Cancel order');
  await expect(getText(page, '30,000 YER is back in your wallet')).toBeVisible();

  await pressButton(page, 'Order again');
  await expect(page.getByRole('group', { name: product.title })).toHaveText('3');
});
