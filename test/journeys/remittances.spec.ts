import {
  createAccount,
  drawCameraFrame,
  enterPin,
  expect,
  getBalance,
  getBalances,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  test,
} from '../browser';
import { startRemittance, submitClaim } from '../browser/wallet';
import { receiveRemittance, sendRemittance } from '../harness/remittances';

const TRACKING_CODE = /^[2-9A-HJ-NP-Z]{5} [2-9A-HJ-NP-Z]{5}$/;

let sender;
let receiver;

test.beforeEach(async ({ server }) => {
  sender = await createAccount(server, {
    fullName: 'صالح أحمد العمري',
    balances: { YER: 100_000 },
  });
  receiver = await createAccount(server, { fullName: 'Fatima Ali Hassan', verified: false });
});

/** Chromium on Linux has no share sheet, so the app copies the text instead. */
async function readSharedText(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'مشاركة الإيصال');
  await pressButton(page, 'كنص');
  await expect(getText(page, 'تم النسخ')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('Acceptance check 2: an unverified user who taps Send is asked to verify', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server, { verified: false, balances: { YER: 5000 } });
  const page = await openApp({ account });
  await pressButton(page, 'Send');

  await expect(getButton(page, 'Complete verification')).toBeVisible();
  expect(await getBalance(account)).toBe(5000);
});

test('Acceptance check 3: sending 50,000 YER leaves 49,750 and shows a code with its QR', async ({
  openApp,
}) => {
  const page = await openApp({ account: sender });
  await startRemittance(page, receiver, '50000');
  await expect(getText(page, '50,250 YER')).toBeVisible();
  await pressButton(page, 'Send remittance');
  await enterPin(page);

  await expect(getText(page, TRACKING_CODE)).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code of the remittance' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalances(page)).toContainText('49,750 YER');
});

test('Acceptance check 4: the code and the name of the sender credit 50,000 YER', async ({
  openApp,
}) => {
  const remittance = await sendRemittance(sender, { receiverPhone: receiver.phone });
  const page = await openApp({ account: receiver });
  await submitClaim(page, remittance);

  await expect(getText(page, /^Paid$/)).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBalances(page)).toContainText('50,000 YER');
});

test('Acceptance check 5: the same code again is "Already paid"', async ({ openApp }) => {
  const remittance = await sendRemittance(sender, { receiverPhone: receiver.phone });
  await receiveRemittance(receiver, remittance);
  const page = await openApp({ account: receiver });
  await submitClaim(page, remittance);

  await expect(page.getByRole('alert')).toHaveText('Already paid');
  expect(await getBalance(receiver)).toBe(50_000);
});

test('a remittance is sent and collected in Arabic, with a scanned QR code', async ({
  openApp,
}) => {
  const senderPage = await openApp({ account: sender, language: 'ar' });
  await pressButton(senderPage, 'إرسال حوالة');
  await pressButton(senderPage, 'متابعة');
  await getField(senderPage, 'اسم المستلم').fill('فاطمة علي حسن');
  await getField(senderPage, 'هاتف المستلم').fill(receiver.phone);
  await pressButton(senderPage, 'متابعة');
  await getField(senderPage, 'المبلغ').fill('٥٠٠٠٠');
  await pressButton(senderPage, 'متابعة');
  await pressButton(senderPage, 'أرسل الحوالة');
  await enterPin(senderPage);
  await expect(getSheet(senderPage)).toBeHidden();

  const sharedText = await readSharedText(senderPage);
  expect(sharedText).toContain('صال*** ع***');
  expect(sharedText).not.toContain('صالح');

  const qrImage = await senderPage.getByRole('img', { name: 'رمز QR للحوالة' }).screenshot();
  const page = await openApp({
    account: receiver,
    language: 'ar',
    cameraImage: await drawCameraFrame(qrImage),
  });
  await pressButton(page, 'استلام حوالة');
  await pressButton(page, 'مسح رمز QR');
  await expect(getField(page, 'رقم الحوالة')).toHaveValue(/^\w{10}$/);
  await getField(page, 'اسم المرسل').fill('صالح العمرى');
  await pressButton(page, 'استلم الحوالة');

  await expect(getText(page, 'مصروفة')).toBeVisible();
  expect([await getBalance(sender), await getBalance(receiver)]).toEqual([49_750, 50_000]);
});
