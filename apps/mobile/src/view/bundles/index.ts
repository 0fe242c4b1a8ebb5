export { BundlesPage } from './ui/BundlesPage';
