export { AdminBranchesPage } from './ui/AdminBranchesPage';
