export { TransferPage } from './ui/TransferPage';
