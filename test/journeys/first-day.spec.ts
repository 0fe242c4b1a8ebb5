import {
  createAccount,
  enterPin,
  expect,
  getBalance,
  getBalances,
  getField,
  getOperator,
  getText,
  pressButton,
  test,
} from '../browser';
import {
  chooseBranch,
  enterNumber,
  registerAccount,
  startRemittance,
  startTransfer,
  submitClaim,
  submitDeposit,
} from '../browser/wallet';
import { sendRemittance } from '../harness/remittances';

const CUSTOMER = { fullName: 'Huda Salem Omar', phone: '+967771234567' };
const PIN = '13579';
/** Longer than the interval at which Home polls for notices. */
const POLL_TIMEOUT_MS = 40_000;

async function closeReceipt(page, { text, expectedBalance }) {
  await expect(getText(page, text)).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalances(page)).toContainText(expectedBalance);
}

test('a new customer’s first day, by tapping alone', async ({ server, openApp }) => {
  test.slow();
  const relative = await createAccount(server, {
    fullName: 'Salem Nasser Ahmed',
    balances: { YER: 30_000 },
  });
  const page = await openApp();
  const operatorPage = await openApp({ account: await getOperator(server) });

  await test.step('the customer registers', async () => {
    await registerAccount(page, server, { ...CUSTOMER, pin: PIN });
    await expect(getText(page, 'No activity yet')).toBeVisible();
  });

  await test.step('an operator approves the identity', async () => {
    for (const name of ['Back office', /^Identity/, /Huda Salem Omar/, 'Approve'])
      await pressButton(operatorPage, name);
    await expect(getText(operatorPage, 'Approved')).toBeVisible();
  });

  await test.step('the operator deposits cash', async () => {
    await pressButton(operatorPage, 'Back');
    await chooseBranch(operatorPage);
    await submitDeposit(operatorPage, CUSTOMER, '100000');
    await expect(getBalances(page)).toContainText('100,000 YER', { timeout: POLL_TIMEOUT_MS });
  });

  await test.step('the customer sends a remittance', async () => {
    await startRemittance(page, relative, '50000');
    await pressButton(page, 'Send remittance');
    await enterPin(page, PIN);
    await closeReceipt(page, { text: 'Tracking code', expectedBalance: '49,750 YER' });
  });

  await test.step('the customer receives a remittance', async () => {
    const remittance = await sendRemittance(relative, {
      receiverName: CUSTOMER.fullName,
      receiverPhone: CUSTOMER.phone,
      amount: 20_000,
    });
    await submitClaim(page, remittance);
    await closeReceipt(page, { text: /^Paid$/, expectedBalance: '69,750 YER' });
  });

  await test.step('the customer transfers', async () => {
    await startTransfer(page, relative, '9750');
    await enterPin(page, PIN);
    await closeReceipt(page, { text: 'Transferred to Sal*** A***', expectedBalance: '60,000 YER' });
    expect(await getBalance(relative)).toBe(19_650);
  });

  await test.step('the customer pays a bill', async () => {
    await enterNumber(page, 'Bills', '771234560');
    await getField(page, 'Amount').fill('5000');
    await pressButton(page, 'Continue');
    await enterPin(page, PIN);
    await closeReceipt(page, { text: 'Share receipt', expectedBalance: '55,000 YER' });
  });

  await test.step('the customer buys a bundle', async () => {
    await enterNumber(page, 'Bundles', '711234560');
    await page.getByRole('radio', { name: 'Yabalash Monthly' }).click();
    await pressButton(page, 'Activate for 2,200 YER');
    await enterPin(page, PIN);
    await closeReceipt(page, { text: 'Yabalash Monthly is active', expectedBalance: '52,800 YER' });
  });
});
