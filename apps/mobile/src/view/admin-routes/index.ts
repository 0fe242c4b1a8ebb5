export { AdminRoutesPage } from './ui/AdminRoutesPage';
