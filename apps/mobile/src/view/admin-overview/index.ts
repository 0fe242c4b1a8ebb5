export { AdminOverviewPage } from './ui/AdminOverviewPage';
