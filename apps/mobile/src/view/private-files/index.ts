export { PrivateFilesPage } from './ui/PrivateFilesPage';
