export { CourierCashPage } from './ui/CourierCashPage';
