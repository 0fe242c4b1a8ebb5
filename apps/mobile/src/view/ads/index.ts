export { AdPage } from './ui/AdPage';
export { AdsPage } from './ui/AdsPage';
