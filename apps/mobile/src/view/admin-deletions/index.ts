export { AdminDeletionsPage } from './ui/AdminDeletionsPage';
