export { OrderPage } from './ui/OrderPage';
