export { DepositPage } from './ui/DepositPage';
