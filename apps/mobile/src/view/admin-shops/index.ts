export { AdminShopsPage } from './ui/AdminShopsPage';
