export { AdminDispatchPage } from './ui/AdminDispatchPage';
