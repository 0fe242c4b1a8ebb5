export { CourierHistoryPage } from './ui/CourierHistoryPage';
