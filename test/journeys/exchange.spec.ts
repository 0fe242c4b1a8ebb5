import { inboundEndpoints } from '@qamariya/contracts/partner-network';

import {
  advanceClock,
  createAccount,
  enterPin,
  expect,
  getBalance,
  getBalances,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  test,
} from '../browser';
import { getManualPartner } from '../harness/remittances';

test('an inbound SAR remittance exchanged to YER and spent on a bill', async ({
  openApp,
  server,
}) => {
  const receiver = await createAccount(server);
  const operator = await getOperator(server);
  const remittance = await operator.call(inboundEndpoints.create, {
    body: {
      partnerId: (await getManualPartner(operator)).id,
      reference: 'RY-1042',
      senderName: 'Nasser Ahmed Saleh',
      receiverName: receiver.fullName,
      receiverPhone: receiver.phone,
      amount: 50_000,
      currency: 'SAR',
    },
  });

  const page = await openApp({ account: receiver });
  await pressButton(page, 'Receive');
  await getField(page, 'Tracking code').fill(remittance.trackingCode);
  await getField(page, 'Sender’s name').fill(remittance.senderName);
  await pressButton(page, 'Collect');
  await pressButton(page, 'Done');
  await expect(getBalances(page)).toContainText('500.00 SAR');

  await pressButton(page, 'Exchange');
  await getField(page, 'Amount').fill('200');
  await expect(getText(page, '27,960 YER')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm');
  await enterPin(page);
  await expect(getText(page, 'Exchange complete')).toBeVisible();
  await pressButton(page, 'Done');

  await pressButton(page, 'Bills');
  await getField(page, 'Phone or account number').fill('771234101');
  await pressButton(page, 'Continue');
  await expect(getField(page, 'Amount')).toHaveValue('2,510');
  await pressButton(page, 'Continue');
  await enterPin(page);
  await expect(getText(page, 'Paid to Yemen Mobile')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(getBalances(page)).toContainText('25,450 YER');
  await expect(getBalances(page)).toContainText('300.00 SAR');
});

test('a confirmed large rate change makes an open quote ask again', async ({ openApp, server }) => {
  const customer = await createAccount(server, { balances: { SAR: 10_000 } });
  const office = await openApp({
    account: await getOperator(server),
    path: '/admin/settings/rates',
  });
  const buyRate = getField(office.getByRole('group', { name: 'Saudi riyal' }), 'Buy rate');
  await buyRate.fill('150');
  await pressButton(office, 'Publish rates');
  await expect(office.getByRole('alert')).toHaveText('The buy rate cannot be above the sell rate');
  await buyRate.fill('١٣٠');
  await pressButton(office, 'Publish rates');
  await expect(getSheet(office)).toContainText('the buy rate goes from 139.8 to 130');

  const page = await openApp({ account: customer, path: '/exchange' });
  await pressButton(page, 'Whole balance');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Check the quote')).toBeVisible();
  await pressButton(office, 'It is correct, publish');
  await expect(getText(office, 'Rates published')).toBeVisible();

  await pressButton(page, 'Confirm');
  await enterPin(page);
  await expect(page.getByRole('alert')).toContainText('you would now get 13,000 YER');
  await pressButton(page, 'Get a new quote');
  await pressButton(page, 'Confirm');
  await enterPin(page);
  await expect.poll(() => getBalance(customer)).toBe(13_000);
});

test('stale rates and a missing biller are announced before any PIN', async ({
  openApp,
  server,
}) => {
  await advanceClock(server, 90_000);
  server.context.biller = undefined;
  const page = await openApp({ account: await createAccount(server) });

  await pressButton(page, 'Exchange');
  await expect(getText(page, 'Exchange is paused until we publish new rates')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Bills');
  await expect(getText(page, 'Bills are unavailable right now')).toBeVisible();
});
