export { DocumentViewsPage } from './ui/DocumentViewsPage';
