import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { transferEndpoints } from '@qamariya/contracts/transfers';
import { strFromU8, unzipSync } from 'fflate';

import {
  advanceClock,
  createAccount,
  enterPhoneAndCode,
  enterPin,
  expect,
  getButton,
  getOperator,
  getSheet,
  getText,
  pressButton,
  readSms,
  signIn,
  test,
} from '../browser';

test('a user signs out a device and downloads their data', async ({ server, openApp }) => {
  const account = await createAccount(server);
  await signIn(server, account, {
    installationId: randomUUID(),
    model: 'Pixel 8',
    system: 'Android 15',
    appVersion: '1.0.0',
  });
  const page = await openApp({ account, path: '/my-data' });

  await pressButton(page, /2 devices/);
  await pressButton(page, 'Sign out');
  await pressButton(getSheet(page), 'Sign out');
  await expect(getText(page, 'Signed out')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /Download my data/);
  const [download] = await Promise.all([page.waitForEvent('download'), enterPin(page)]);
  const entries = unzipSync(await readFile(await download.path()));
  expect(strFromU8(entries['data/profile.json'])).toContain('Pixel 8');
  expect(Object.keys(entries)).toContainEqual(expect.stringMatching(/^files\/.+\.jpg$/));
});

test('a deletion requested at the public address completes once the balance is zero', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server, { balances: { YER: 3500 } });
  const operator = await getOperator(server);
  const page = await openApp({ path: '/delete-account' });
  await pressButton(page, 'Sign in to continue');
  await enterPhoneAndCode(page, server, account.phone);
  await enterPin(page);
  await expect(getButton(page, 'Withdraw or send your balance of 3,500 YER')).toBeVisible();
  await pressButton(page, 'Request deletion');
  await enterPin(page);
  await expect(getButton(page, 'Keep my account')).toBeVisible();

  const operatorPage = await openApp({ account: operator, path: '/admin/deletion-requests' });
  await pressButton(operatorPage, /Salem Nasser Ahmed/);
  await pressButton(operatorPage, 'Approve deletion');
  await expect(getText(operatorPage, 'Nothing is waiting')).toBeVisible();

  await account.call(transferEndpoints.create, {
    body: { phone: operator.phone, amount: 3500, currency: 'YER', pinDigest: account.pinDigest },
  });
  await advanceClock(server, 300);
  await page.reload();
  await expect(getButton(page, 'Sign in to continue')).toBeVisible();
  expect((await readSms(server, account.phone))[0]).toContain('حُذفت بياناتك');
});
