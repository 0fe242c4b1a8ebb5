import {
  capturePrintedHtml,
  createAccount,
  drawQrFrame,
  enterPin,
  expect,
  getBalance,
  getBalances,
  getButton,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  test,
  waitForPersistedCache,
} from '../browser';
import { chooseBranch, submitDeposit } from '../browser/wallet';
import { createWithdrawal } from '../harness/cash-desk';
import { sendRemittance } from '../harness/remittances';

async function openCashDesk(server, openApp, options = {}) {
  const page = await openApp({ account: await getOperator(server), path: '/admin', ...options });
  await chooseBranch(page);
  return page;
}

async function approveOldestCase(page) {
  await page.goto('./admin/cash-approvals');
  await pressButton(page, /Huda Omar/);
  await pressButton(page, /^Approve/);
  await expect(getText(page, 'Approved')).toBeVisible();
}

test('a large deposit and its reversal each wait for a second operator', async ({
  server,
  openApp,
}) => {
  const customer = await createAccount(server, { fullName: 'Huda Omar' });
  const page = await openCashDesk(server, openApp);
  await submitDeposit(page, customer, '١٬٥٠٠٬٠٠٠');
  await expect(getText(page, 'Awaiting approval')).toBeVisible();
  expect(await getBalance(customer)).toBe(0);

  const approverPage = await openApp({ account: await getOperator(server, 'secondOperator') });
  await approveOldestCase(approverPage);
  expect(await getBalance(customer)).toBe(1_500_000);

  await page.reload();
  await pressButton(page, 'Reverse deposit');
  await getField(page, 'Reason').fill('Wrong customer');
  await pressButton(page, 'Request reversal');
  await expect(getText(page, 'Deposit reversal')).toBeVisible();
  await approveOldestCase(approverPage);
  expect(await getBalance(customer)).toBe(0);
});

test('a scanned remittance is paid in cash and shows in the till’s report', async ({
  server,
  openApp,
}) => {
  const sender = await createAccount(server, { balances: { YER: 100_000 } });
  const { trackingCode } = await sendRemittance(sender);
  const cameraImage = await drawQrFrame(`qamariya://receive?code=${trackingCode}`);
  const page = await openCashDesk(server, openApp, { cameraImage });

  await pressButton(page, 'Pay out');
  await pressButton(page, 'Scan QR');
  await expect(getText(page, 'Fatima Ali Hassan')).toBeVisible();
  await getField(page, 'ID number').fill('٠١٠١٠٤٨٢٩١٣');
  await pressButton(page, 'Pay 50,000 YER');
  await expect(getText(page, 'Remittance paid in cash')).toBeVisible();
  expect(await capturePrintedHtml(page, 'Print')).toContain('•••• 2913');

  await pressButton(page, 'Done');
  await pressButton(page, 'Day report');
  await pressButton(page, 'Treasury transfer');
  await getField(page, 'Amount').fill('80000');
  await getField(page, 'Reference').fill('V-17');
  await pressButton(page, 'Record');
  await expect(page.getByRole('group', { name: 'Hadda branch' })).toContainText(
    'Closing balance30,000 YER'
  );
});

test('a withdrawal voucher holds the money until a teller pays it', async ({ server, openApp }) => {
  const customer = await createAccount(server, { balances: { YER: 30_000 } });
  const page = await openApp({ account: customer });
  await pressButton(page, 'Add money');
  await pressButton(page, /^Withdraw cash/);
  await getField(page, 'Amount').fill('12000');
  await pressButton(page, 'Continue');
  await enterPin(page);
  const code = await getText(page, /\d{4} \d{4} \d{4}/).innerText();
  expect(await getBalance(customer)).toBe(18_000);

  const tellerPage = await openCashDesk(server, openApp);
  await pressButton(tellerPage, 'Pay out');
  await getField(tellerPage, 'Voucher or tracking code').fill(code);
  await pressButton(tellerPage, 'Continue');
  await getField(tellerPage, 'ID number').fill('01010482913');
  await pressButton(tellerPage, 'Pay 12,000 YER');
  await expect(getText(page, 'Cash withdrawn')).toBeVisible();
});

test('a cancelled voucher returns the whole balance', async ({ server, openApp }) => {
  const customer = await createAccount(server, { verified: false, balances: { YER: 30_000 } });
  const page = await openApp({ account: customer, path: '/cash/withdraw' });
  await pressButton(page, 'Withdraw all');
  await pressButton(page, 'Continue');
  await enterPin(page);
  await expect(getButton(page, 'Cancel voucher')).toBeVisible();
  expect(await getBalance(customer)).toBe(0);

  await pressButton(page, 'Cancel voucher');
  await pressButton(getSheet(page), 'Cancel voucher');
  await expect(getText(page, 'The amount is back in your wallet')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalances(page)).toContainText('30,000 YER');
});

test('an open voucher is shown after a restart without a connection', async ({
  server,
  openApp,
}) => {
  const customer = await createAccount(server, { balances: { YER: 30_000 } });
  const { voucher } = await createWithdrawal(customer, 12_000);
  const page = await openApp({ account: customer, path: '/cash' });
  await waitForPersistedCache(page, voucher.code);
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort()
  );
  await page.reload();

  await pressButton(page, /^12,000 YER/);
  await expect(getText(page, voucher.code.match(/\d{4}/g).join(' '))).toBeVisible();
});

test('a branch that an operator adds is listed under Add money', async ({ server, openApp }) => {
  const page = await openApp({
    account: await getOperator(server),
    path: '/admin/settings/branches',
  });
  await pressButton(page, 'Add a branch');
  const texts = ['فرع إب', 'Ibb branch', 'شارع العدين', 'Al Udayn Street', 'يومياً', 'Every day'];
  for (const [index, text] of texts.entries())
    await page.getByRole('textbox').nth(index).fill(text);
  await pressButton(page, /^Governorate/);
  await pressButton(page, 'Ibb');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Saved')).toBeVisible();

  await page.goto('./cash');
  await expect(getText(page, 'Al Udayn Street')).toBeVisible();
});
