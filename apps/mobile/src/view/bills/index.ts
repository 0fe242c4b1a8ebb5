export { BillsPage } from './ui/BillsPage';
