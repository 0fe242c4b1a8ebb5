export { AdminRatesPage } from './ui/AdminRatesPage';
