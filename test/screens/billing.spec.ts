import { activityEndpoints } from '@qamariya/contracts/activity';
import { bundleEndpoints, pendingBillsQueue } from '@qamariya/contracts/billing';

import { getField, getText, pressButton } from '../browser';
import { defineScreen } from './capture';

function findReceiptPath(route, type, status) {
  return async ({ account }) => {
    const { items } = await account.call(activityEndpoints.list, { query: { type, status } });
    return `/${route}/${items[0].refId}`;
  };
}

defineScreen('bills-number', {
  as: 'regular',
  path: '/bills',
  prepare: ({ page, selectText }) =>
    getField(page, selectText('Phone or account number', 'رقم الهاتف أو الاشتراك')).fill('7712'),
});
defineScreen('bills-amount-due', {
  as: 'regular',
  path: '/bills?provider=fixed-line&accountNo=01445870',
});
defineScreen('bills-pending', {
  as: 'regular',
  path: '/bills?provider=sabafon&accountNo=711630452',
});
defineScreen('bills-top-up', {
  as: 'unverified',
  path: '/bills?provider=yemen-mobile&accountNo=771234564&amount=1000',
});
defineScreen('bills-no-answer', {
  as: 'regular',
  path: '/bills',
  async prepare({ page, selectText, server }) {
    server.biller.outcome = 'timeout';
    await pressButton(page, /^الوالدة/);
    await getText(page, selectText('Try again', 'أعد المحاولة')).waitFor();
    server.biller.outcome = 'success';
  },
});
defineScreen('bills-saved-number', {
  as: 'regular',
  path: '/bills',
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText('Edit الوالدة', 'تعديل اسم «الوالدة»')),
});
for (const status of ['completed', 'pending', 'failed']) {
  defineScreen(`bill-receipt-${status}`, {
    as: 'regular',
    path: findReceiptPath('bills', 'bill', status),
  });
}

defineScreen('bundles-choice', {
  as: 'regular',
  path: '/bundles?provider=yemen-mobile&accountNo=771234564',
  prepare: ({ page }) => page.getByRole('radio').nth(1).click(),
});

defineScreen('exchange-amount', { as: 'regular', path: '/exchange?from=SAR&amount=50000' });
defineScreen('exchange-quote', {
  as: 'regular',
  path: '/exchange?from=USD&to=SAR&amount=25000',
  prepare: ({ page, selectText }) => pressButton(page, selectText('Continue', 'متابعة')),
});

defineScreen('admin-pending-bill', {
  as: 'operator',
  async path({ account }) {
    const { items } = await account.call(pendingBillsQueue.list);
    return `/admin/pending-bills?case=${items[0].id}`;
  },
  wide: true,
});
defineScreen('admin-provider', {
  as: 'operator',
  path: '/admin/settings/providers?record=yemen-mobile',
  wide: true,
});
defineScreen('admin-bundle', {
  as: 'operator',
  async path({ account }) {
    const { items } = await account.call(bundleEndpoints.listManaged);
    return `/admin/settings/bundles?record=${items[0].id}`;
  },
  wide: true,
});
