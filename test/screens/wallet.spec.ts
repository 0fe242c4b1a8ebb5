import { createAccount, enterPin, getButton, getField, getSheet, pressButton } from '../browser';
import { defineScreen } from './capture';

const transferPath = '/transfer?phone=%2B966500000009&amount=50000';

defineScreen('sign-in-code', {
  path: '/sign-in',
  async prepare({ page, selectText }) {
    await getField(page, selectText('Phone number', 'رقم الهاتف')).fill(
      selectText('711000001', '711000002')
    );
    await pressButton(page, selectText('Send code', 'أرسل الرمز'));
    await getField(page, selectText('Verification code', 'رمز التحقق')).fill('48');
  },
});
defineScreen('change-pin-unconfirmed', {
  as: 'regular',
  path: '/change-pin',
  async prepare({ page, selectText }) {
    await page.route('**/me/pin', (route) => route.fulfill({ status: 502 }));
    await enterPin(page, '1357');
    await page.getByRole('img', { name: selectText('Step 2 of 2', 'الخطوة 2 من 2') }).waitFor();
    await enterPin(page, '1357');
    await getSheet(page).waitFor();
    await enterPin(page);
    await getButton(page, selectText('Done', 'تم')).waitFor();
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
