export { AdminLayout } from './ui/AdminLayout';
