export { ShopSalesPage } from './ui/ShopSalesPage';
