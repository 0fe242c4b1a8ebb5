import { pressButton } from '../browser';
import { defineScreen } from './capture';

function getCustomerPath({ people }) {
  return `/admin/customers?customer=${people.regular.id}`;
}

defineScreen('help', { path: '/help' });
defineScreen('admin-setting-sheet', {
  as: 'operator',
  path: '/admin/settings',
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText(/^Minimum fee in dollars/, /^الحد الأدنى للرسوم بالدولار/)),
});
defineScreen('admin-customer', { as: 'operator', path: getCustomerPath, wide: true });
defineScreen('admin-customer-activity', {
  as: 'operator',
  path: getCustomerPath,
  prepare: ({ page, selectText }) =>
    page.getByRole('radio', { name: selectText('Activity', 'العمليات') }).click(),
});
defineScreen('admin-customer-devices', {
  as: 'operator',
  path: getCustomerPath,
  prepare: ({ page, selectText }) =>
    page.getByRole('radio', { name: selectText('Devices', 'الأجهزة') }).click(),
});
