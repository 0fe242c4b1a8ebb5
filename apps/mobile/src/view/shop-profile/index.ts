export { ShopApplicationPage } from './ui/ShopApplicationPage';
export { ShopSettingsPage } from './ui/ShopSettingsPage';
