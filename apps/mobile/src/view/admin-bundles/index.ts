export { AdminBundlesPage } from './ui/AdminBundlesPage';
