export { ShopDashboardPage } from './ui/ShopDashboardPage';
