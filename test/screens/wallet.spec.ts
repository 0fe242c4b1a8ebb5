import { activityEndpoints } from '@qamariya/contracts/activity';

import { createAccount, getField, pressButton } from '../browser';
import { defineScreen } from './capture';

const transferPath = '/transfer?phone=%2B966500000009&amount=50000';

async function getTransferReceiptPath({ account }) {
  const { items } = await account.call(activityEndpoints.list, { query: { type: 'transfer' } });
  return `/transfers/${items.find((item) => item.kind === 'transfer_sent').id}`;
}

defineScreen('welcome', { path: '/welcome' });
defineScreen('sign-in', { path: '/sign-in' });
defineScreen('sign-in-code', {
  path: '/sign-in',
  async prepare({ page, selectText }) {
    await getField(page, selectText('Phone number', 'رقم الهاتف')).fill(
      selectText('711000001', '711000002')
    );
    await pressButton(page, selectText('Send code', 'أرسل الرمز'));
    await getField(page, selectText('Verification code', 'رمز التحقق')).first().fill('48');
  },
});
defineScreen('home', { as: 'regular', path: '/' });
defineScreen('home-empty', { as: ({ server }) => createAccount(server), path: '/' });
defineScreen('home-long-values', {
  as: ({ server }) =>
    createAccount(server, {
      fullName: 'عبدالرحمن محمد عبدالكريم الشميري',
      balances: { YER: 987_654_321, USD: 12_345_678 },
    }),
  path: '/',
});
defineScreen('activity', { as: 'regular', path: '/activity' });
defineScreen('activity-error', { as: 'regular', path: '/activity', state: 'error' });
defineScreen('activity-offline', { as: 'regular', path: '/activity', state: 'offline' });
defineScreen('profile', { as: 'regular', path: '/profile' });
defineScreen('change-pin', { as: 'regular', path: '/change-pin' });
defineScreen('my-qr', { as: 'regular', path: '/my-qr' });
defineScreen('not-found', { path: '/missing' });
defineScreen('transfer-unverified', { as: 'unverified', path: '/transfer' });
defineScreen('transfer-recipient', { as: 'regular', path: '/transfer' });
defineScreen('transfer-amount', { as: 'regular', path: transferPath });
defineScreen('transfer-pin', {
  as: 'regular',
  path: transferPath,
  async prepare({ page, selectText }) {
    await getField(page, selectText('Amount', 'المبلغ')).waitFor();
    await pressButton(page, selectText('Continue', 'متابعة'));
    await page.keyboard.type('2580');
  },
});
defineScreen('transfer-receipt', { as: 'regular', path: getTransferReceiptPath });
