export { BillsPage } from './ui/BillsPage';
export { BundlesPage } from './ui/BundlesPage';
