export { PayoutPage } from './ui/PayoutPage';
