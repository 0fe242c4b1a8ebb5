export { CashDeskPage } from './ui/CashDeskPage';
