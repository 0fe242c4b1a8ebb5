export { WithdrawPage } from './ui/WithdrawPage';
