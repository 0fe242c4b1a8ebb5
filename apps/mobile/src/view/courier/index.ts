export { CourierPage } from './ui/CourierPage';
