import { type Account, type EntryKind, ledgerRefusals } from '@qamariya/contracts/ledger';
import type { Currency } from '@qamariya/contracts/money';
import { and, eq } from 'drizzle-orm';

import { buildSum, createId, type Executor, requireRow, type Transaction } from '#platform';
import { ledgerEntries } from '#schema/ledger';

export interface Entry {
  account: Account;
  /** The user, branch or partner of the account. See `ACCOUNTS`. */
  ownerId?: string;
  /** Positive credits the account and negative debits it. An entry of zero is skipped. */
  amount: number;
  /** Defaults to the posting's `kind`. */
  kind?: EntryKind;
  /** Defaults to the posting's `currency`. */
  currency?: Currency;
}

interface Posting {
  kind: EntryKind;
  /** The id of the transfer, remittance, order or other record that moves the money. */
  refId: string;
  currency: Currency;
  entries: readonly Entry[];
}

const WALLET_REFUSALS = {
  wallets_balance_non_negative: ledgerRefusals.insufficientBalance,
  wallets_not_frozen: ledgerRefusals.walletFrozen,
  wallets_closed_is_empty: ledgerRefusals.accountClosed,
};

/**
 * The only function that moves money. PostgreSQL updates the wallets, in a fixed lock order, and
 * rejects an unbalanced posting. An overdraft or a debit of a frozen wallet makes `tx` roll back
 * with the matching refusal.
 */
export function postEntries(tx: Transaction, { kind, refId, currency, entries }: Posting): void {
  const postingId = createId();
  const rows = entries
    .filter(({ amount }) => amount !== 0)
    .map((entry) => ({ postingId, kind, refId, currency, createdAt: tx.now, ...entry }));
  if (rows.length > 0) tx.deferInsert(ledgerEntries, rows, WALLET_REFUSALS);
}

/** Sums the entries of one owner's company account, such as a branch till. */
export async function sumAccount(
  executor: Executor,
  { account, ownerId, currency }: { account: Account; ownerId: string; currency: Currency }
): Promise<number> {
  const { balance } = requireRow(
    await executor
      .select({ balance: buildSum(ledgerEntries.amount) })
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.ownerId, ownerId),
          eq(ledgerEntries.account, account),
          eq(ledgerEntries.currency, currency)
        )
      )
  );
  return balance;
}
