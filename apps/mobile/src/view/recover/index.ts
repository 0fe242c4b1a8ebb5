export { RecoverPage } from './ui/RecoverPage';
