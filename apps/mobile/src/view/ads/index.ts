export { AdsPage } from './ui/AdsPage';
