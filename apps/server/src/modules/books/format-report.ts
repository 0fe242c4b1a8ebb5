import type { LedgerDifference } from '@qamariya/contracts/books';
import { formatMoney } from '@qamariya/contracts/money';

import type { LedgerReport } from './verify-ledger';

const INVARIANT_DESCRIPTIONS: Record<LedgerDifference['invariant'], string> = {
  posting: 'Posting does not sum to zero',
  wallet: 'Balance differs from the sum of its entries',
  holding: 'Holding account differs from its open items',
  day_totals: 'Day totals differ from the entries',
};

export function formatLedgerDifference(difference: LedgerDifference): string {
  const { invariant, account, subjectId, currency } = difference;
  const subject = [account, subjectId].filter(Boolean).join(' ');
  const expected = formatMoney(difference.expected, currency, 'en');
  const actual = formatMoney(difference.actual, currency, 'en');
  return `${INVARIANT_DESCRIPTIONS[invariant]}: ${subject}, expected ${expected}, actual ${actual}`;
}

/** Formats a report for a terminal: one line per difference, then the counts. */
export function formatLedgerReport({ entryCount, walletCount, differences }: LedgerReport): string {
  const summary = `Entries: ${entryCount}. Wallets: ${walletCount}. Differences: ${differences.length}.`;
  return [...differences.map(formatLedgerDifference), summary].join('\n');
}
