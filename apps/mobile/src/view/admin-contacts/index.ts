export { AdminContactsPage } from './ui/AdminContactsPage';
