export { ShopDashboardPage } from './ui/ShopDashboardPage';
export { ShopOrdersPage } from './ui/ShopOrdersPage';
export { ShopSalesPage } from './ui/ShopSalesPage';
