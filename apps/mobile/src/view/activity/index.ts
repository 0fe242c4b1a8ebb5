export { ActivityPage } from './ui/ActivityPage';
