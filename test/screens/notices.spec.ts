import { defineScreen } from './capture';

defineScreen('notices', { as: 'regular', path: '/notices' });
defineScreen('notice-settings', { as: 'regular', path: '/notices/settings' });
