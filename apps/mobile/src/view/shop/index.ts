export { ShopPage } from './ui/ShopPage';
