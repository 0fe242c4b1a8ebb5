export { NewAdPage } from './ui/NewAdPage';
