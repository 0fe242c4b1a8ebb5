export { RatesPage } from './ui/RatesPage';
