export { AdPage } from './ui/AdPage';
