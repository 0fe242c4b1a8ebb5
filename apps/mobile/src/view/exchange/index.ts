export { ExchangePage } from './ui/ExchangePage';
