import type { Wallet } from '@qamariya/contracts/ledger';
import { CURRENCIES, type Currency } from '@qamariya/contracts/money';
import { and, eq, inArray, sql } from 'drizzle-orm';

import {
  type Context,
  createId,
  defineBatchLoader,
  type Executor,
  prepareStatement,
  type Transaction,
} from '#platform';
import { wallets } from '#schema/ledger';

const selectWallets = prepareStatement((db) =>
  db
    .select()
    .from(wallets)
    .where(sql`${wallets.userId} = any(${sql.placeholder('userIds')})`)
);

const loadWalletRows = defineBatchLoader(
  ({ db }, userIds) => selectWallets(db, { userIds }),
  (row) => row.userId
);

function presentWallets(rows: readonly Wallet[]): Wallet[] {
  return rows
    .map(({ id, userId, currency, balance, frozen }) => ({ id, userId, currency, balance, frozen }))
    .sort(
      (first, second) => CURRENCIES.indexOf(first.currency) - CURRENCIES.indexOf(second.currency)
    );
}

export async function listWallets(executor: Executor, userId: string): Promise<Wallet[]> {
  return presentWallets(await selectWallets(executor, { userIds: [userId] }));
}

/** Like `listWallets`, but shares one query with concurrent requests. */
export async function loadWallets(context: Context, userId: string): Promise<Wallet[]> {
  return presentWallets(await loadWalletRows(context, userId));
}

export function openWallets(tx: Transaction, userId: string): void {
  tx.deferInsert(
    wallets,
    CURRENCIES.map((currency) => ({ id: createId(), userId, currency }))
  );
}

export function setWalletsFrozen(
  tx: Transaction,
  {
    userId,
    frozen,
    currencies = CURRENCIES,
  }: { userId: string; frozen: boolean; currencies?: readonly Currency[] }
): void {
  tx.defer(
    tx
      .update(wallets)
      .set({ frozen })
      .where(and(eq(wallets.userId, userId), inArray(wallets.currency, currencies)))
  );
}

/** Waits for postings in progress and holds back new ones. It locks in the same order as they do. */
export async function lockWallets(tx: Transaction, userId: string): Promise<void> {
  await tx
    .select({ id: wallets.id })
    .from(wallets)
    .where(eq(wallets.userId, userId))
    .orderBy(wallets.currency)
    .for('no key update');
}
