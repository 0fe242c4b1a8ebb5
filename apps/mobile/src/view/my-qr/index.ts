export { MyQrPage } from './ui/MyQrPage';
