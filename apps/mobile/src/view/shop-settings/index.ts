export { ShopSettingsPage } from './ui/ShopSettingsPage';
