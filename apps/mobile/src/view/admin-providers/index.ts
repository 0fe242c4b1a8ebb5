export { AdminProvidersPage } from './ui/AdminProvidersPage';
