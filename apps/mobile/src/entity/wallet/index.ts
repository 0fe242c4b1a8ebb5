export { useBalance, useWallets } from './api/useWallets';
export { AmountEntry } from './ui/AmountEntry';
export { BalanceCard } from './ui/BalanceCard';
