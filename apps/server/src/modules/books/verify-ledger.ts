import type { LedgerDifference } from '@qamariya/contracts/books';
import type { Account } from '@qamariya/contracts/ledger';
import { type Currency, sumBy } from '@qamariya/contracts/money';
import { and, gt, lte, ne, sql, sum } from 'drizzle-orm';

import { type Database, type Executor, type Feature, readSnapshot } from '#platform';
import { ledgerEntries, wallets } from '#schema/ledger';

import { buildDayTotalsQuery, LAST_ENTRY_ID, selectNumber, sumLedger } from './day-totals';
import { CURRENT_WALLET_TOTALS } from './wallet-day-totals';

const DEFAULT_BATCH_SIZE = 50_000;

export interface LedgerReport {
  entryCount: number;
  walletCount: number;
  differences: LedgerDifference[];
}

/** A part of the amount that an invariant compares. Parts with the same keys are added up. */
type Subtotal = Partial<Pick<LedgerDifference, 'account' | 'subjectId'>> & {
  currency: Currency;
  amount: number;
};

function compareSubtotals(
  invariant: LedgerDifference['invariant'],
  sides: Record<'expected' | 'actual', readonly Subtotal[]>
): LedgerDifference[] {
  const totalsByKey = new Map<string, LedgerDifference>();
  for (const side of ['expected', 'actual'] as const) {
    for (const { account = null, subjectId = null, currency, amount } of sides[side]) {
      const key = `${account}:${subjectId}:${currency}`;
      const emptyTotals = { invariant, account, subjectId, currency, expected: 0, actual: 0 };
      const totals = totalsByKey.get(key) ?? emptyTotals;
      totals[side] += amount;
      totalsByKey.set(key, totals);
    }
  }
  return [...totalsByKey.values()].filter(({ expected, actual }) => expected !== actual);
}

/** A posting that straddles two batches yields two subtotals, which cancel out. */
function sumUnbalancedPostings(
  snapshot: Executor,
  afterId: number,
  lastId: number
): Promise<Subtotal[]> {
  const { id, postingId, currency, amount } = ledgerEntries;
  return snapshot
    .select({ subjectId: postingId, currency, amount: sum(amount).mapWith(Number) })
    .from(ledgerEntries)
    .where(and(gt(id, afterId), lte(id, lastId)))
    .groupBy(postingId, currency)
    .having(ne(sum(amount), 0));
}

function sumAccounts(
  snapshot: Executor,
  afterId: number,
  lastId: number
): Promise<(Subtotal & { entryCount: number })[]> {
  return snapshot
    .select({
      account: sql<Account>`account`,
      subjectId: sql<string | null>`owner_id`,
      currency: sql<Currency>`currency`,
      amount: sql`credits - debits`.mapWith(Number),
      entryCount: sql`entry_count`.mapWith(Number),
    })
    .from(sql`(${buildDayTotalsQuery(afterId, lastId)}) totals`);
}

async function scanEntries(
  snapshot: Executor,
  batchSize: number
): Promise<{ postings: Subtotal[]; accounts: Subtotal[]; entryCount: number }> {
  const lastEntryId = await selectNumber(snapshot, LAST_ENTRY_ID);
  const postingBatches = [];
  const accountBatches = [];
  for (let afterId = 0; afterId < lastEntryId; afterId += batchSize) {
    postingBatches.push(await sumUnbalancedPostings(snapshot, afterId, afterId + batchSize));
    accountBatches.push(await sumAccounts(snapshot, afterId, afterId + batchSize));
  }
  const accounts = accountBatches.flat();
  const entryCount = sumBy(accounts, (subtotal) => subtotal.entryCount);
  return { postings: postingBatches.flat(), accounts, entryCount };
}

type WalletComparison = Pick<LedgerDifference, 'subjectId' | 'currency' | 'expected' | 'actual'>;

function compareWalletBatch(
  snapshot: Executor,
  after: WalletComparison | undefined,
  batchSize: number
): Promise<WalletComparison[]> {
  const { userId, currency, balance } = wallets;
  const entriesTotal = sql`(select coalesce(sum(entry.amount), 0) from ${ledgerEntries} entry
    where entry.owner_id = wallets.user_id and entry.account = 'wallet' and entry.currency = wallets.currency)`;
  return snapshot
    .select({
      subjectId: userId,
      currency,
      expected: entriesTotal.mapWith(Number),
      actual: balance,
    })
    .from(wallets)
    .where(after && sql`(${userId}, ${currency}) > (${after.subjectId}::uuid, ${after.currency})`)
    .orderBy(userId, currency)
    .limit(batchSize);
}

async function scanWallets(
  snapshot: Executor,
  batchSize: number
): Promise<Pick<LedgerReport, 'walletCount' | 'differences'>> {
  const differences: LedgerDifference[] = [];
  let walletCount = 0;
  let batch: WalletComparison[] = [];
  do {
    batch = await compareWalletBatch(snapshot, batch.at(-1), batchSize);
    walletCount += batch.length;
    for (const wallet of batch) {
      if (wallet.expected !== wallet.actual)
        differences.push({ invariant: 'wallet', account: 'wallet', ...wallet });
    }
  } while (batch.length === batchSize);
  return { walletCount, differences };
}

async function compareHoldings(
  snapshot: Executor,
  features: readonly Feature[],
  accounts: readonly Subtotal[]
): Promise<LedgerDifference[]> {
  const holdings = features.flatMap((feature) => feature.holdings ?? []);
  const openItems: Subtotal[] = [];
  for (const holding of holdings) {
    for (const money of await holding.sumOpenItems(snapshot))
      openItems.push({ ...money, account: holding.account });
  }
  const balances = accounts
    .filter(({ account }) => holdings.some((holding) => holding.account === account))
    .map((subtotal) => ({ ...subtotal, subjectId: null }));
  return compareSubtotals('holding', { expected: openItems, actual: balances });
}

async function compareWalletDayTotals(
  snapshot: Executor,
  accounts: readonly Subtotal[]
): Promise<LedgerDifference[]> {
  const totals = await snapshot
    .select({
      account: sql<Account>`'wallet'`,
      currency: sql<Currency>`currency`,
      amount: sql`sum(credits - debits)`.mapWith(Number),
    })
    .from(sql`${CURRENT_WALLET_TOTALS} totals`)
    .groupBy(sql`currency`);
  const entryTotals = accounts.filter(({ account }) => account === 'wallet');
  return compareSubtotals('day_totals', { expected: entryTotals, actual: totals });
}

/**
 * Recomputes the ledger from its entries in one snapshot, so payments can continue meanwhile.
 * `batchSize` is the number of entry ids, or of wallets, that one query reads.
 */
export function verifyLedger(
  db: Database,
  features: readonly Feature[],
  batchSize = DEFAULT_BATCH_SIZE
): Promise<LedgerReport> {
  return readSnapshot(db, async (snapshot) => {
    const { postings, accounts, entryCount } = await scanEntries(snapshot, batchSize);
    const walletScan = await scanWallets(snapshot, batchSize);
    const dayTotals = await sumLedger(snapshot, ['account', 'ownerId', 'currency']);

    return {
      entryCount,
      walletCount: walletScan.walletCount,
      differences: [
        ...compareSubtotals('posting', { expected: [], actual: postings }),
        ...walletScan.differences,
        ...(await compareHoldings(snapshot, features, accounts)),
        ...(await compareWalletDayTotals(snapshot, accounts)),
        ...compareSubtotals('day_totals', {
          expected: accounts,
          actual: dayTotals.map((total) => ({ ...total, subjectId: total.ownerId })),
        }),
      ],
    };
  });
}
