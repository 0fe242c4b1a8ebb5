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

async function confirmAndSend(page) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send remittance');
  await enterPin(page);
  await expect(getButton(page, 'Share receipt')).toBeVisible();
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
  await confirmAndSend(page);
}

test('an outbound remittance is cancelled, sent again and moved to paid by an operator', async ({
  openApp,
}) => {
  const page = await openApp({ account: customer });
  await sendToSaudiArabia(page, { partnerName: 'Al Bun Exchange', expectedTotal: '406.00 SAR' });
  await pressButton(page, 'Cancel remittance');
  await pressButton(getSheet(page), 'Cancel remittance');
  await expect(getText(page, 'Remittance to Yusuf cancelled')).toBeVisible();
  await pressButton(page, 'Do it again');
  await confirmAndSend(page);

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

test('an outbound remittance is sent at an edited fee and moved to paid by callbacks', async ({
  server,
  openApp,
}) => {
  const editorPage = await openApp({ account: operator, path: '/admin/settings/partners' });
  await pressButton(editorPage, /Gulf Bridge/);
  await getField(editorPage, 'Fee').fill('١٫٢٥');
  await pressButton(editorPage, 'Save');
  await expect(getButton(editorPage, /Gulf Bridge.*1\.25%/)).toBeVisible();

  const page = await openApp({ account: customer });
  await sendToSaudiArabia(page, { partnerName: 'Gulf Bridge', expectedTotal: '405.00 SAR' });
  await waitForJobs(server);

  const [remittanceId] = server.partner.remittances.keys();
  await server.partner.reportStatus(remittanceId, 'available');
  await server.partner.reportStatus(remittanceId, 'paid');
  await page.reload();
  await expect(getText(page, 'Remittance to Yusuf collected')).toBeVisible();
});

test('inbound remittances are recorded by form and by sheet, and collected', async ({
  server,
  openApp,
}) => {
  const receiver = await createAccount(server);
  const formPage = await openApp({ account: operator, path: QUEUE_PATH });
  await pressButton(formPage, /Inbound remittances/);
  await pressButton(formPage, 'Record a remittance');
  await selectOption(formPage, 'Partner', 'Al Bun Exchange');
  await getField(formPage, 'Partner’s reference').fill('bn-١٠٠١');
  await getField(formPage, 'Sender’s name').fill('Ali Ahmed Alamri');
  await getField(formPage, 'Receiver’s name').fill(receiver.fullName);
  await getField(formPage, 'Receiver’s phone').fill(receiver.phone);
  await selectOption(formPage, 'Currency', 'Saudi riyal');
  await getField(formPage, 'Amount').fill('500');
  await pressButton(formPage, 'Record and text the receiver');
  await expect(getText(formPage, 'BN-1001')).toBeVisible();

  const sheet = [
    'كشف حوالات اليوم',
    'رقم الحوالة;المرسل;المستفيد;الجوال;المبلغ;العملة',
    `BN-1001;Ali Ahmed Alamri;${receiver.fullName};${receiver.phone};٥٠٠;سعودي`,
    'BN-1002;علي أحمد العمري;آمنة محمد العمري;٧١٢٣٤٥٦٠١;٥٠٠;ريال سعودي',
    'BN-1003;علي أحمد العمري;سعيد محمد العمري;712345602;٣٠٠;ريال',
  ].join('\r\n');
  await pressButton(formPage, 'Back');
  await pressButton(formPage, 'Import a sheet');
  await pressButton(formPage, 'Al Bun Exchange');
  await chooseFile(formPage, 'Choose a file', Buffer.from(sheet), {
    name: 'today.csv',
    mimeType: 'text/csv',
  });
  await expect(getText(formPage, 'Say which currency this is')).toBeVisible();
  await pressButton(formPage, 'Import 1 row');
  await pressButton(formPage, 'Done');
  await expect(getButton(formPage, /500\.00 SAR/)).toHaveCount(2);

  const page = await openApp({ account: receiver });
  await pressButton(page, 'Receive');
  await pressButton(page, /^From Al/);
  await getField(page, 'Sender’s name').fill('Ali Alamri');
  await pressButton(page, 'Collect');
  await pressButton(page, 'Done');
  expect(await getBalance(receiver, 'SAR')).toBe(50_000);
});
