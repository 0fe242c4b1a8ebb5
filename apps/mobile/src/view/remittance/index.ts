export { RemittancePage } from './ui/RemittancePage';
