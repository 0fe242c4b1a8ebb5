export { MyOrdersPage } from './ui/MyOrdersPage';
