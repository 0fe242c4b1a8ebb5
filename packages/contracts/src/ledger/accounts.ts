/**
 * The chart of accounts. A positive balance is money that the company owes or has earned, and a
 * negative balance is money that it holds or is owed. The comment names the entry's `ownerId`.
 */
export const ACCOUNTS = [
  'wallet', // user
  'till', // branch
  'treasury',
  'partner', // partner
  'courier_cash', // courier's user
  'trader_debt', // trader's user
  'remittances_payable',
  'withdrawals_payable',
  'order_escrow',
  'unmatched_cash',
  'ad_budgets',
  'bills_pending',
  'billers',
  'exchange_position',
  'fees',
  'losses',
] as const;
export type Account = (typeof ACCOUNTS)[number];

export const ENTRY_KINDS = [
  'remit_out',
  'remit_in',
  'bill',
  'bundle',
  'transfer',
  'sale',
  'purchase',
  'refund',
  'fee',
  'commission',
  'deposit',
  'reversal',
  'withdrawal',
  'exchange',
  'settlement',
  'delivery',
  'cash_collection',
  'hand_in',
  'debt',
  'ad',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];
