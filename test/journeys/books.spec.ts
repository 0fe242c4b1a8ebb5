import { readFile } from 'node:fs/promises';

import {
  capturePrintedHtml,
  createAccount,
  expect,
  getField,
  getOperator,
  getText,
  pressButton,
  test,
} from '../browser';
import { getManualPartner, sendRemittance } from '../harness/remittances';

let customer;

test.beforeEach(async ({ server }) => {
  customer = await createAccount(server, { fullName: 'هدى سالم عمر', balances: { YER: 100_000 } });
  await sendRemittance(customer, { receiverName: 'فاطمة علي حسن' });
});

test('a statement in Arabic is shown, saved as CSV and printed', async ({ openApp }) => {
  const page = await openApp({ account: customer, path: '/activity', language: 'ar' });
  await pressButton(page, 'كشف حساب');
  await expect(page.getByRole('group', { name: /^من / })).toContainText('رصيد آخر المدة49,750');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'حفظ CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('"إرسال حوالة","فاطمة علي حسن"');

  expect(await capturePrintedHtml(page, 'طباعة')).toContain('هدى سالم عمر');
});

test('an operator reads the books, settles with a partner and checks the ledger', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await getOperator(server), path: '/admin' });
  const selectReport = (name) => page.getByRole('radio', { name }).click();
  await expect(page.getByRole('group', { name: 'Today’s volume' })).toContainText('150,250 YER');

  await pressButton(page, 'Books');
  await expect(page.getByRole('group', { name: 'Credit balances' })).toContainText('Total100,000');
  await selectReport('Income');
  await expect(getText(page, 'Remittance fees250 YER')).toBeVisible();

  await selectReport('Partners');
  await pressButton(page, (await getManualPartner(customer)).name);
  await pressButton(page, 'Record a settlement');
  await page.getByRole('radio', { name: 'SAR' }).click();
  await getField(page, 'Amount').fill('1,200.50');
  await getField(page, 'Reference').fill('TRF-9');
  await pressButton(page, 'Record');
  await expect(getText(page, 'They owe us1,200.50 SAR')).toBeVisible();

  await pressButton(page, 'Back');
  await selectReport('Checks');
  await pressButton(page, 'Check now');
  await expect(getText(page, 'The books balance')).toBeVisible();
});
