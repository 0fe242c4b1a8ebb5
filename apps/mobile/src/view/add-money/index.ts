export { AddMoneyPage } from './ui/AddMoneyPage';
