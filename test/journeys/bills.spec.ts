import { bundleEndpoints } from '@qamariya/contracts/billing';

import {
  advanceClock,
  createAccount,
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
} from '../browser';
import { enterNumber } from '../browser/wallet';
import { payBill } from '../harness/billing';
import { DAY_SECONDS } from '../harness/time';

let payer;

test.beforeEach(async ({ server }) => {
  payer = await createAccount(server, { balances: { YER: 20_000 } });
});

test('Acceptance check 8: a failed bill payment restores the balance', async ({
  openApp,
  server,
  request,
}) => {
  await request.post(`${server.url}/dev/biller`, { data: { outcome: 'failed' } });
  const page = await openApp({ account: payer });
  await enterNumber(page, 'Bills', '771234560');
  await getField(page, 'Amount').fill('5000');
  await pressButton(page, 'Continue');
  await enterPin(page);

  await expect(getText(page, /^Failed$/)).toBeVisible();
  await expect(getText(page, 'We returned 5,000 YER to your wallet')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getButton(page, /Yemen Mobile bill/)).toContainText('Failed');
  await expect(getBalances(page)).toContainText('20,000 YER');
  expect(await getBalance(payer)).toBe(20_000);
});

test('a fixed line is saved and its amount due is paid, in Arabic', async ({ openApp }) => {
  const page = await openApp({ account: payer, language: 'ar' });
  await pressButton(page, 'الفواتير');
  await getField(page, 'رقم الهاتف أو الاشتراك').fill('٠١ ٢٣٤ ١٠٠');
  await pressButton(page, 'متابعة');
  await expect(page.getByRole('alert')).toHaveText('اختر الشركة التي يتبعها الرقم');
  await page.getByRole('radio', { name: 'الهاتف الثابت' }).click();
  await pressButton(page, 'متابعة');

  await expect(getField(page, 'المبلغ')).toHaveValue('2,500');
  await pressButton(page, 'حفظ الرقم');
  await getField(page, 'الاسم').fill('بيت الوالد');
  await pressButton(page, 'حفظ');
  await pressButton(page, 'متابعة');
  await enterPin(page);
  await expect(getText(page, 'تم سداد الهاتف الثابت')).toBeVisible();
  expect(await getBalance(payer)).toBe(17_500);

  await pressButton(page, 'تم');
  await pressButton(page, 'الفواتير');
  await pressButton(page, /^بيت الوالد/);
  await expect(getText(page, 'لا توجد مستحقات')).toBeVisible();
});

test('a pending payment is left out of the suggested amount', async ({ openApp, server }) => {
  server.biller.outcome = 'pending';
  await payBill(payer, { accountNo: '771234101', amount: 2000 });
  const page = await openApp({ account: payer });
  await enterNumber(page, 'Bills', '771234101');

  await expect(getText(page, 'Your payment of 2,000 YER is in progress')).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('510');
});

test('a pending bundle becomes active after the re-check', async ({ openApp, server }) => {
  server.biller.outcome = 'pending';
  const page = await openApp({ account: payer });
  await enterNumber(page, 'Bundles', '711234564');
  await expect(getText(page, 'A loan of 200 YER')).toBeVisible();
  await page.getByRole('radio', { name: 'Yabalash Monthly' }).click();
  await pressButton(page, 'Activate for 2,200 YER');
  await enterPin(page);
  await expect(getText(page, 'Activating Yabalash Monthly')).toBeVisible();

  server.biller.outcome = 'success';
  await advanceClock(server, 660);
  await expect(getText(page, /^Yabalash Monthly is active/)).toBeVisible();
  expect(await getBalance(payer)).toBe(17_800);
});

test('an operator refunds a payment that has been pending for a day', async ({
  openApp,
  server,
}) => {
  server.biller.outcome = 'pending';
  await payBill(payer);
  await advanceClock(server, DAY_SECONDS);

  const page = await openApp({ account: await getOperator(server), path: '/admin/pending-bills' });
  await pressButton(page, /Yemen Mobile/);
  await pressButton(page, 'Refund the customer');
  await getField(page, 'Reason').fill('The provider never received it');
  await pressButton(getSheet(page), 'Refund the customer');
  await expect.poll(() => getBalance(payer)).toBe(20_000);
});

test('a provider and bundle that an operator adds go on sale', async ({ openApp, server }) => {
  const page = await openApp({
    account: await getOperator(server),
    path: '/admin/settings/providers',
  });
  async function saveFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await getField(page, label).fill(value);
    await pressButton(page, 'Save');
  }

  await pressButton(page, 'Add a provider');
  await saveFields({
    'Name in Arabic': 'فايبر',
    'Name in English': 'Fibre',
    'Code at the biller': 'fibre',
    'Number formats': '55***',
    'Smallest payment': '100',
    'Largest payment': '50,000',
  });
  await expect(page.getByRole('alert')).toContainText('an x for each remaining digit');
  await saveFields({ 'Number formats': '55XXX، ٥٦xxx' });
  await expect(getButton(page, /^Fibre/)).toBeVisible();

  await page.goto('./admin/settings/bundles');
  await pressButton(page, 'Add a bundle');
  await pressButton(page, /^Provider:/);
  await pressButton(getSheet(page), 'Fibre');
  await saveFields({
    'Name in Arabic': 'السريعة',
    'Name in English': 'Fast',
    Price: '9000',
    'Code at the biller': 'F1',
  });
  await expect(getText(page, 'Saved')).toBeVisible();

  const customerPage = await openApp({ account: payer });
  await enterNumber(customerPage, 'Bundles', '56120');
  await expect(customerPage.getByRole('radio', { name: 'Fast' })).toContainText('9,000 YER');
});

test('the editor of a bundle opens with a price that changed after the list loaded', async ({
  openApp,
  server,
}) => {
  const operator = await getOperator(server);
  const [bundle] = (await operator.call(bundleEndpoints.listManaged)).items;
  const page = await openApp({ account: operator, path: '/admin/settings/bundles' });
  await expect(getText(page, bundle.name.en)).toBeVisible();

  await operator.call(bundleEndpoints.update, {
    params: { id: bundle.id },
    body: { ...bundle, price: 777 },
  });
  await getText(page, bundle.name.en).click();

  await expect(getField(page, 'Price')).toHaveValue('777');
});
