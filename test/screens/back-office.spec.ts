import { pressButton } from '../browser';
import { defineScreen } from './capture';

function getCustomerPath({ people }) {
  return `/admin/customers?customer=${people.regular.id}`;
}

defineScreen('help', { path: '/help' });
defineScreen('admin-settings', { as: 'operator', path: '/admin/settings', wide: true });
defineScreen('admin-setting-sheet', {
  as: 'operator',
  path: '/admin/settings',
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText(/^Minimum fee in dollars/, /^أقل رسوم بالدولار/)),
});
defineScreen('admin-contacts', { as: 'operator', path: '/admin/settings/contacts' });
defineScreen('admin-audit', { as: 'operator', path: '/admin/audit', wide: true });
defineScreen('admin-customers', { as: 'operator', path: '/admin/customers' });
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
