export { ShopApplicationPage } from './ui/ShopApplicationPage';
