import { pressButton } from '../browser';
import { defineScreen } from './capture';

defineScreen('help', { path: '/help' });
defineScreen('admin-settings', { as: 'operator', path: '/admin/settings', wide: true });
defineScreen('admin-setting-sheet', {
  as: 'operator',
  path: '/admin/settings',
  prepare: ({ page, pick }) =>
    pressButton(page, pick(/^Minimum fee in dollars/, /^أقل رسوم بالدولار/)),
});
defineScreen('admin-contacts', { as: 'operator', path: '/admin/settings/contacts' });
