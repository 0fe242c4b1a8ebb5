export { DevicesPage } from './ui/DevicesPage';
