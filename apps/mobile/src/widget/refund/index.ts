export { RefundActions } from './ui/RefundActions';
export { RefundCard } from './ui/RefundCard';
