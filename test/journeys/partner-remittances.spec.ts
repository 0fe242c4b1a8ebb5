import { partnerRemittanceQueue } from '@qamariya/contracts/partner-network';
import { partnerEndpoints } from '@qamariya/contracts/partners';

import {
  chooseFile,
  createAccount,
  enterPin,
  expect,
  getBalance,
  getButton,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  test,
  waitForJobs,
} from '../browser';
import { getManualPartner, sendRemittance } from '../harness/remittances';

const QUEUE_PATH = '/admin/partner-remittances';

let customer;
let operator;

test.beforeEach(async ({ server }) => {
  customer = await createAccount(server, { balances: { SAR: 100_000 } });
  operator = await getOperator(server);
});

async function selectOption(page, fieldName, optionName) {
  await pressButton(page, new RegExp(`^${fieldName}:`));
  await pressButton(getSheet(page), optionName);
}

async function sendToSaudiArabia(page, { partnerName, expectedTotal }) {
  await pressButton(page, 'Send');
  await selectOption(page, 'Country', 'Saudi Arabia');
  await pressButton(page, 'Continue');
  await getField(page, 'Receiver’s name').fill('Yusuf Saleh Alamri');
  await getField(page, 'Receiver’s phone').fill('0551234503');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'SAR' }).click();
  await getField(page, 'Amount').fill('400');

  const partnerOption = page.getByRole('radio', { name: partnerName });
  await expect(partnerOption).toContainText(expectedTotal);
  await partnerOption.click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send remittance');
  await enterPin(page);
  await expect(getButton(page, 'Share receipt')).toBeVisible();
}

test('an operator moves an outbound remittance to paid', async ({ openApp }) => {
  const page = await openApp({ account: customer });
  await sendToSaudiArabia(page, { partnerName: 'Al Bun Exchange', expectedTotal: '406.00 SAR' });

  const queuePage = await openApp({ account: operator, path: QUEUE_PATH });
  for (const step of ['Mark as sent', 'Mark as ready to collect', 'Mark as paid']) {
    await pressButton(queuePage, /Yusuf Saleh Alamri/);
    await pressButton(queuePage, step);
  }
  await expect(getText(queuePage, 'Nothing is waiting')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Remittance to Yusuf collected')).toBeVisible();
  expect(await getBalance(customer, 'SAR')).toBe(59_400);
});

test('callbacks move an outbound remittance to paid', async ({ server, openApp }) => {
  const page = await openApp({ account: customer });
  await sendToSaudiArabia(page, { partnerName: 'Gulf Bridge', expectedTotal: '407.00 SAR' });
  await waitForJobs(server);

  const [remittanceId] = server.partner.remittances.keys();
  await server.partner.reportStatus(remittanceId, 'available');
  await server.partner.reportStatus(remittanceId, 'paid');
  await page.reload();
  await expect(getText(page, 'Remittance to Yusuf collected')).toBeVisible();
});

test('a cancellation request is refunded when an operator confirms it', async ({ openApp }) => {
  const partnerId = (await getManualPartner(customer)).id;
  const { id } = await sendRemittance(customer, { partnerId, currency: 'SAR' });
  await operator.call(partnerRemittanceQueue.approve, { params: { id } });

  const page = await openApp({ account: customer, path: `/remittances/${id}` });
  await pressButton(page, 'Cancel it');
  await pressButton(getSheet(page), 'Request cancellation');
  await expect(getText(page, 'You asked to cancel it')).toBeVisible();

  const queuePage = await openApp({ account: operator, path: `${QUEUE_PATH}?case=${id}` });
  await pressButton(queuePage, 'Cancel and refund');
  await getField(queuePage, 'Reason').fill('The partner confirmed by phone');
  await pressButton(getSheet(queuePage), /^(Reject|Cancel and refund)$/);
  await expect(getText(queuePage, 'Nothing is waiting')).toBeVisible();
  expect(await getBalance(customer, 'SAR')).toBe(100_000);
});

test('an inbound remittance is recorded by form and collected', async ({ server, openApp }) => {
  const receiver = await createAccount(server);
  const formPage = await openApp({ account: operator, path: QUEUE_PATH });
  await pressButton(formPage, /Inbound remittances/);
  await pressButton(formPage, 'Record one');
  await selectOption(formPage, 'Partner', 'Al Bun Exchange');
  await getField(formPage, 'Partner’s reference').fill('bn-١٠٠١');
  await getField(formPage, 'Sender’s name').fill('Ali Ahmed Alamri');
  await getField(formPage, 'Receiver’s name').fill(receiver.fullName);
  await getField(formPage, 'Receiver’s phone').fill(receiver.phone);
  await selectOption(formPage, 'Currency', 'Saudi riyal');
  await getField(formPage, 'Amount').fill('500');
  await pressButton(formPage, 'Record and text the receiver');
  await expect(getText(formPage, 'BN-1001')).toBeVisible();

  const page = await openApp({ account: receiver });
  await pressButton(page, 'Receive');
  await pressButton(page, /^From Al/);
  await getField(page, 'Sender’s name').fill('Ali Alamri');
  await pressButton(page, 'Collect');
  await pressButton(page, 'Done');
  expect(await getBalance(receiver, 'SAR')).toBe(50_000);
});

test('a sheet is previewed with its errors, and imported once', async ({ openApp }) => {
  const sheet = Buffer.from(
    [
      'كشف حوالات اليوم',
      'رقم الحوالة;المرسل;المستفيد;الجوال;المبلغ;العملة',
      '١٠٠١;علي أحمد العمري;آمنة محمد العمري;٧١٢٣٤٥٦٠١;٥٠٠;ريال سعودي',
      '١٠٠٢;علي أحمد العمري;سعيد محمد العمري;712345602;٣٠٠;ريال',
    ].join('\r\n')
  );
  const fileOptions = { name: 'today.csv', mimeType: 'text/csv' };
  const page = await openApp({ account: operator, path: `${QUEUE_PATH}/import` });
  await pressButton(page, 'Al Bun Exchange');
  await chooseFile(page, 'Choose a file', sheet, fileOptions);
  await expect(getText(page, 'Say which currency this is')).toBeVisible();

  await pressButton(page, /^Import 1/);
  await expect(getButton(page, 'Done')).toBeVisible();
  await chooseFile(page, 'Choose another file', sheet, fileOptions);
  await expect(getButton(page, /^Nothing/)).toBeDisabled();
});

test('an operator adds a connected partner', async ({ server, openApp }) => {
  const page = await openApp({ account: operator, path: '/admin/settings/partners' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'Add a partner');
  await getField(page, 'Name in Arabic').fill('عدن لينك');
  await getField(page, 'Name in English').fill('Aden Link');
  await getField(page, 'Fee').fill('١٫٢٥');
  await pressButton(page, '+ Add a country');
  await pressButton(getSheet(page), 'Oman');
  await page.getByRole('switch', { name: 'Connected' }).click();
  await getField(page, 'The partner’s address').fill(server.url);
  await pressButton(page, 'Generate and copy a secret');
  await pressButton(page, 'Save');

  await expect(getButton(page, /Aden Link.*Connected/)).toBeVisible();
  const { items } = await customer.call(partnerEndpoints.list);
  expect(items.at(-1)).toMatchObject({ name: 'Aden Link', countries: ['OM'], feePercent: 1.25 });
});
