export { ReceivePage } from './ui/ReceivePage';
