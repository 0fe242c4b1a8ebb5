import { createAccount, getField, pressButton } from '../browser';
import { defineScreen } from './capture';

const transferPath = '/transfer?phone=%2B966500000009&amount=50000';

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
defineScreen('home-long-values', {
  as: ({ server }) =>
    createAccount(server, {
      fullName: 'عبدالرحمن محمد عبدالكريم الشميري',
      balances: { YER: 987_654_321, USD: 12_345_678 },
    }),
  path: '/',
});
defineScreen('transfer-unverified', { as: 'unverified', path: '/transfer' });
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
