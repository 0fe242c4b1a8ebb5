export { type BillAccount } from './model/billAccount';
export { useInquiry } from './model/useInquiry';
export { AccountCard } from './ui/AccountCard';
export { AccountFlow } from './ui/AccountFlow';
