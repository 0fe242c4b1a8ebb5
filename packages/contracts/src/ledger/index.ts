export { type Account, ACCOUNTS, ENTRY_KINDS, type EntryKind } from './accounts';
export { ledgerEndpoints, paymentFields, type Wallet, walletSchema } from './endpoints';
export { ledgerRefusals, UNVERIFIED_DAILY_LIMIT_YER } from './refusals';
