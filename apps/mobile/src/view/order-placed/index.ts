export { OrderPlacedPage } from './ui/OrderPlacedPage';
