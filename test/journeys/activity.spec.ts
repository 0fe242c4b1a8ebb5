import {
  createAccount,
  expect,
  getButton,
  getField,
  pressButton,
  test,
  waitForPersistedCache,
} from '../browser';
import { payBill } from '../harness/billing';
import { runConcurrently } from '../harness/concurrency';
import { sendTransfer } from '../harness/transfers';

const TRANSFER_COUNT = 25;

let account;

test.beforeEach(async ({ server }) => {
  account = await createAccount(server, { balances: { YER: 50_000 } });
  const recipient = await createAccount(server);
  await Promise.all(runConcurrently(TRANSFER_COUNT, () => sendTransfer(account, recipient)));
});

async function scrollUntilVisible(page, locator, deltaY) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

test('a failed bill is found with the filters and started again', async ({ server, openApp }) => {
  await payBill(account);
  server.biller.outcome = 'failed';
  await payBill(account, { accountNo: '771234560', amount: 1500 });
  const page = await openApp({ account, path: '/activity' });

  await page.getByRole('radio', { name: 'Bills' }).click();
  await expect(getButton(page, /YER/)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(getButton(page, /YER/)).toHaveCount(1);

  await pressButton(page, /Yemen Mobile bill/);
  await pressButton(page, 'Do it again');
  await expect(getField(page, 'Amount')).toHaveValue('1,500');
});

test('scrolling during a slow refresh shows both the oldest and the newest movement', async ({
  openApp,
}) => {
  const page = await openApp({ account, path: '/activity' });
  await waitForPersistedCache(page, 'transfer_sent');
  await payBill(account);

  let releaseRefresh;
  const release = new Promise((resolve) => (releaseRefresh = resolve));
  await page.route(
    (url) => url.pathname === '/activity' && !url.searchParams.has('cursor'),
    (route) => release.then(() => route.continue())
  );
  await page.reload();
  await getButton(page, /Transfer to/)
    .first()
    .hover();
  await page.mouse.wheel(0, 5000);
  releaseRefresh();

  await scrollUntilVisible(page, getButton(page, /deposit/i), 5000);
  await scrollUntilVisible(page, getButton(page, /Yemen Mobile bill/), -5000);
});
