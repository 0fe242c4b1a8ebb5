import {
  createAccount,
  drawCameraFrame,
  enterPin,
  expect,
  getBalance,
  getBalances,
  getButton,
  getSheet,
  getText,
  pressButton,
  test,
  waitForPersistedCache,
} from '../browser';
import { startTransfer } from '../browser/wallet';

let sender;
let recipient;

test.beforeEach(async ({ server }) => {
  sender = await createAccount(server, { fullName: 'Huda Omar', balances: { YER: 49_750 } });
  recipient = await createAccount(server, { fullName: 'Salem Nasser Ahmed' });
});

test('a transfer ends in a receipt and a new balance', async ({ openApp }) => {
  const page = await openApp({ account: sender });
  await startTransfer(page, recipient, '٩٬٧٥٠');
  await enterPin(page);

  await expect(getText(page, 'Transferred to Sal*** A***')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalances(page)).toContainText('40,000 YER');
});

test('a receipt is shared as an image', async ({ openApp }) => {
  const page = await openApp({ account: sender });
  await startTransfer(page, recipient, '100');
  await enterPin(page);
  await pressButton(page, 'Share receipt');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'As an image'),
  ]);
  expect(download.suggestedFilename()).toBe('qamariya-receipt.png');
});

test('scanning the code on My QR selects its owner', async ({ openApp }) => {
  const recipientPage = await openApp({ account: recipient, path: '/my-qr' });
  const cameraImage = await drawCameraFrame(
    await recipientPage.getByRole('img', { name: 'My QR' }).screenshot()
  );
  const page = await openApp({ account: sender, cameraImage });
  await pressButton(page, 'Scan a QR code');
  await expect(getText(page, 'Sal*** A***')).toBeVisible();
});

test('Acceptance check 6: a transfer above the balance is refused', async ({ openApp }) => {
  const page = await openApp({ account: sender });
  await startTransfer(page, recipient, '200000');
  await enterPin(page);

  await expect(page.getByRole('alert')).toHaveText('Insufficient balance');
  expect(await getBalance(sender)).toBe(49_750);
});

test('Acceptance check 7: five wrong PINs lock debits for 30 minutes', async ({ openApp }) => {
  const page = await openApp({ account: sender });
  await startTransfer(page, recipient, '100');
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await enterPin(page, '1111');
    await expect(getText(page, `Attempts left: ${attemptsLeft}`)).toBeVisible();
  }
  await enterPin(page, '1111');
  await expect(getText(page, 'locked for 30 minutes')).toBeVisible();

  await pressButton(page, 'Continue');
  await enterPin(page);
  await expect(getSheet(page)).toBeHidden();
  await expect(getText(page, 'locked for 30 minutes')).toBeVisible();
  expect(await getBalance(sender)).toBe(49_750);
});

test('Acceptance check 12: offline, Home shows cached balances and disables Send', async ({
  openApp,
}) => {
  const page = await openApp({ account: sender });
  await expect(getBalances(page)).toContainText('49,750 YER');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getText(page, 'Last updated')).toBeVisible();
  await expect(getBalances(page)).toContainText('49,750 YER');
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('cached balances survive a restart while the server is unreachable', async ({ openApp }) => {
  const page = await openApp({ account: sender });
  await waitForPersistedCache(page, '"balance":49750');
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort()
  );
  await page.reload();

  await expect(getText(page, 'Last updated')).toBeVisible();
  await expect(getBalances(page)).toContainText('49,750 YER');
});

test.describe('a payment whose outcome is unknown', () => {
  test('ends in one debit and a receipt when the reply is lost after commit', async ({
    openApp,
  }) => {
    const page = await openApp({ account: sender });
    await page.route('**/transfers', (route) => route.fetch().then(() => route.abort()));
    await page.route('**/payments/*', (route) => route.abort());
    await startTransfer(page, recipient, '750');
    await enterPin(page);

    await expect(getText(page, 'Checking your payment')).toBeVisible();
    await page.unroute('**/payments/*');
    await expect(getText(page, 'Transferred to Sal*** A***')).toBeVisible();
    expect(await getBalance(sender)).toBe(49_000);
  });

  test('ends in a receipt when no reply comes within 20 seconds', async ({ openApp }) => {
    const page = await openApp({ account: sender });
    await page.route('**/transfers', (route) => route.fetch());
    await startTransfer(page, recipient, '750');
    await enterPin(page);

    await expect(getText(page, 'Transferred to Sal*** A***')).toBeVisible({ timeout: 45_000 });
    expect(await getBalance(sender)).toBe(49_000);
  });

  test('can be retried after a restart when it never arrived', async ({ openApp }) => {
    const page = await openApp({ account: sender });
    await page.route('**/transfers', (route) => route.abort(), { times: 1 });
    await startTransfer(page, recipient, '750');
    await enterPin(page);
    await expect(getText(page, 'Your payment has not reached us')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(
      sender.pinDigest
    );

    await page.goto('.');
    await pressButton(page, 'Try again');
    await enterPin(page);
    await expect(getText(page, 'Transferred to Sal*** A***')).toBeVisible();
    expect(await getBalance(sender)).toBe(49_000);
  });

  test('cannot pay late once the user has given up', async ({ openApp }) => {
    const page = await openApp({ account: sender });
    await page.route('**/transfers', (route) => route.abort());
    await startTransfer(page, recipient, '750');
    const [lostRequest] = await Promise.all([page.waitForRequest('**/transfers'), enterPin(page)]);
    await pressButton(page, 'Cancel this payment');
    await expect(getText(page, 'Cancelled. Nothing was paid')).toBeVisible();

    const lateReply = await page.request.fetch(lostRequest);
    expect(await lateReply.json()).toMatchObject({ code: 'payment_voided' });
  });
});
