export { AdminAdsPage } from './ui/AdminAdsPage';
