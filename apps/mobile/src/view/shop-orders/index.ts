export { ShopOrdersPage } from './ui/ShopOrdersPage';
