import {
  createAccount,
  expect,
  getButton,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  test,
} from '../browser';

test('an operator finds and manages a customer, and the audit log records it', async ({
  openApp,
  server,
}) => {
  await createAccount(server, {
    phone: '+967711234567',
    fullName: 'Huda Omar',
    balances: { YER: 7500 },
  });
  const page = await openApp({
    account: await getOperator(server),
    path: '/admin/customers',
    width: 1280,
  });

  await page.getByRole('searchbox').fill('٧١١ ٢٣٤');
  await pressButton(page, /^Huda Omar/);
  await expect(getText(page, '7,500 YER')).toBeVisible();
  await pressButton(page, 'Freeze the wallets');
  await getField(page, 'Reason').fill('Phone reported stolen');
  await pressButton(getSheet(page), 'Confirm');
  await expect(getText(page, 'The wallets are frozen')).toBeVisible();

  await page.getByRole('switch', { name: 'Trader' }).click();
  await pressButton(getSheet(page), 'Confirm');
  await expect(getText(page, 'A trader needs an approved shop')).toBeVisible();

  await pressButton(page, 'Audit log');
  await page.getByRole('searchbox', { name: /^Action/ }).fill('stolen');
  await expect(getButton(page, /Customer: Huda Omar/)).toHaveText([/^Froze a customer’s wallets/]);
});

test('a changed setting reaches the Help screen', async ({ openApp, server }) => {
  const page = await openApp({ account: await getOperator(server), path: '/admin/settings' });
  await pressButton(page, /^Minimum fee in dollars/);
  await getField(page, 'New value').fill('75');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a value from 0.00 to 20.00');

  await getField(page, 'New value').fill('٠٫٧٥');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Minimum fee in dollars 0.75 USD')).toBeVisible();

  const visitorPage = await openApp({ path: '/help' });
  await expect(getText(visitorPage, '0.75 USD')).toBeVisible();
});

test('the sidebar asks before it discards an edited form', async ({ openApp, server }) => {
  const page = await openApp({
    account: await getOperator(server),
    path: '/admin/settings/categories?record=new',
    width: 1280,
  });
  await getField(page, 'Name in English').fill('Spices');
  await pressButton(page, 'Audit log');
  await pressButton(getSheet(page), 'Not now');
  await expect(getField(page, 'Name in English')).toHaveValue('Spices');

  await pressButton(page, 'Audit log');
  await pressButton(getSheet(page), 'Leave');
  await expect(page).toHaveURL('admin/audit');
});
