export { AdminBooksPage } from './ui/AdminBooksPage';
