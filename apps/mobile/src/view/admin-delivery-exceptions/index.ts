export { AdminDeliveryExceptionsPage } from './ui/AdminDeliveryExceptionsPage';
