export { useBalance, useWallets } from './api/useWallets';
export { formatAmountParam } from './model/formatAmountParam';
export { AmountEntry } from './ui/AmountEntry';
export { BalanceCard } from './ui/BalanceCard';
