import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { transferEndpoints } from '@qamariya/contracts/transfers';

import { createAccount, expect, getButton, getText, pressButton, test } from '../browser';

let sender;
let reader;

test.beforeEach(async ({ server }) => {
  sender = await createAccount(server, { fullName: 'Huda Omar', balances: { YER: 10_000 } });
  reader = await createAccount(server);
});

test('the bell leads to a notice, its subject and the preferences', async ({ openApp }) => {
  await sender.call(transferEndpoints.create, {
    body: {
      phone: reader.phone,
      amount: 750,
      currency: 'YER',
      note: 'For lunch',
      pinDigest: sender.pinDigest,
    },
  });
  const page = await openApp({ account: reader });

  // The other unread notice is the approval of the reader's identity.
  await pressButton(page, 'Notifications (2)');
  await pressButton(page, /^Huda Omar sent you 750 YER/);
  await expect(getText(page, 'For lunch')).toBeVisible();

  await page.goBack();
  await pressButton(page, 'Notification settings');
  await expect(page.getByRole('switch', { name: 'Security' })).toBeDisabled();
  await page.getByRole('switch', { name: 'Wallet' }).click();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Your identity is verified/)).toBeVisible();
  await expect(getButton(page, /^Huda Omar sent you/)).toHaveCount(0);

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('the notifier raises a remittance’s new status while the app is open', async ({
  server,
  openApp,
}) => {
  const { id, trackingCode } = await sender.call(remittanceEndpoints.create, {
    body: {
      channel: 'own',
      country: 'YE',
      receiverName: reader.fullName,
      receiverPhone: reader.phone,
      amount: 5000,
      currency: 'YER',
      purpose: 'family_support',
      pinDigest: sender.pinDigest,
    },
  });
  // The notifier raises only what changes after its first poll.
  let firstPoll;
  const page = await openApp({
    account: sender,
    beforeLoad(newPage) {
      firstPoll = newPage.waitForResponse(`${server.url}/notices`);
    },
  });
  await firstPoll;
  await expect(getText(page, 'In progress')).toBeVisible();
  await reader.call(remittanceEndpoints.receive, {
    body: { trackingCode, senderName: sender.fullName },
  });

  await pressButton(
    page.getByRole('status').filter({ hasText: 'collected your remittance' }),
    'Open'
  );
  await expect(page).toHaveURL(`remittances/${id}`);
});
