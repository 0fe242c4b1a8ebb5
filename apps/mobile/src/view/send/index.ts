export { SendPage } from './ui/SendPage';
