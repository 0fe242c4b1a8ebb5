export { NoticesPage } from './ui/NoticesPage';
