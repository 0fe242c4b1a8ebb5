export { RefundRequestPage } from './ui/RefundRequestPage';
