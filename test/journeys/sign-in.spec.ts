import {
  chooseNewPin,
  createAccount,
  enterPin,
  expect,
  getBalances,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  requestSignInCode,
  test,
} from '../browser';
import { registerAccount } from '../browser/wallet';

test('Acceptance check 1: a new user registers and sees an empty Home', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await registerAccount(page, server, {
    phone: '+967771234567',
    fullName: 'Huda Salem Omar',
    pin: '13579',
  });

  await expect(getBalances(page)).toContainText(/0 YER.*0.00 USD.*0.00 SAR/);
  await expect(getText(page, 'No activity yet')).toBeVisible();
});

test('a returning user signs in with a code pasted in Arabic digits', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server, { balances: { YER: 7000 } });
  const page = await openApp({ path: '/sign-in' });
  const code = await requestSignInCode(page, server, account.phone);
  await page.keyboard.insertText(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await enterPin(page);
  await expect(getBalances(page)).toContainText('7,000 YER');
});

test('a user changes their PIN', async ({ server, openApp }) => {
  const page = await openApp({ account: await createAccount(server), path: '/profile' });
  await pressButton(page, 'Change PIN');
  await chooseNewPin(page, '975310');
  await expect(getText(page, 'Your current PIN')).toBeVisible();
  await enterPin(page);
  await expect(getText(page, 'Your PIN has been changed')).toBeVisible();
});

test('signing out clears the cache', async ({ server, openApp }) => {
  const page = await openApp({
    account: await createAccount(server, { balances: { YER: 765_432 } }),
  });
  const readStorage = () =>
    page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
  await expect.poll(readStorage).toContain('765432');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(getSheet(page), 'Sign out');

  await expect(getButton(page, 'Sign in or register')).toBeVisible();
  await expect.poll(readStorage).not.toContain('765432');
});

test('choosing Arabic switches the layout to right-to-left', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(getButton(page, 'تصفّح المتجر')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('a code keeps its order when the caret is reset after the first digit', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ path: '/sign-in' });
  const code = await requestSignInCode(page, server, '+967771234567');
  await getField(page, 'Verification code').evaluate((field) =>
    field.addEventListener('input', () => field.setSelectionRange(0, 0), { once: true })
  );
  await page.keyboard.type(code);

  await expect(getText(page, 'Choose a new PIN')).toBeVisible();
});

test('going back to check the number keeps the code that was sent', async ({ server, openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  const code = await requestSignInCode(page, server, '+967771234567');
  await pressButton(page, 'Back');
  await pressButton(page, 'Send code');
  await getField(page, 'Verification code').fill(code);

  await expect(getText(page, 'Choose a new PIN')).toBeVisible();
});
