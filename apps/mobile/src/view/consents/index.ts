export { ConsentsPage } from './ui/ConsentsPage';
