import type { Account, EntryKind } from '@qamariya/contracts/ledger';
import type { Currency } from '@qamariya/contracts/money';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '#platform';
import { ledgerDayTotals } from '#schema/books';
import { ledgerEntries } from '#schema/ledger';

interface Dimensions {
  account: Account;
  ownerId: string | null;
  date: string;
  currency: Currency;
  kind: EntryKind;
}

/** `amount` is `credits` minus `debits`. */
type Sums = Record<'amount' | 'credits' | 'debits' | 'entryCount', number>;

interface TotalsFilter {
  account?: Account;
  ownerId?: string;
  currency?: Currency;
  /** Inclusive, like `to`. */
  from?: string;
  to?: string;
}

const DIMENSION_COLUMNS: Record<keyof Dimensions, SQL> = {
  account: sql`account`,
  ownerId: sql`owner_id`,
  date: sql`date`,
  currency: sql`currency`,
  kind: sql`kind`,
};

export const DAY_TOTAL_COLUMNS = sql`account, owner_id, date, currency, kind, credits, debits, entry_count, last_entry_id`;
export const LAST_SUMMED_ENTRY_ID = sql`(select coalesce(max(last_entry_id), 0) from ${ledgerDayTotals})`;
export const LAST_ENTRY_ID = sql`(select coalesce(max(id), 0) from ${ledgerEntries})`;

export const ENTRY_DATE = sql`(created_at at time zone 'Asia/Aden')::date as date`;
export const ENTRY_SUMS = sql`sum(greatest(amount, 0))::bigint as credits,
  sum(greatest(-amount, 0))::bigint as debits, count(*) as entry_count`;

export async function selectNumber(executor: Executor, expression: SQL): Promise<number> {
  const { rows } = await executor.execute(sql`select ${expression} as value`);
  return Number(rows[0]?.value);
}

/** Builds a query that yields `DAY_TOTAL_COLUMNS` for the entries with ids in (afterId, lastId]. */
export function buildDayTotalsQuery(afterId: SQL | number, lastId: SQL | number): SQL {
  return sql`
    select account, case when account in ('till', 'partner') then owner_id end as owner_id,
      ${ENTRY_DATE}, currency, kind, ${ENTRY_SUMS}, max(id) as last_entry_id
    from ${ledgerEntries} where id > ${afterId} and id <= ${lastId}
    group by 1, 2, 3, 4, 5`;
}

/**
 * Sums the whole ledger by `dimensions`. One statement reads the stored day totals and the entries
 * posted since, so the result is exact and its cost does not grow with the number of entries.
 */
export async function sumLedger<Dimension extends keyof Dimensions>(
  executor: Executor,
  dimensions: readonly Dimension[],
  { account, ownerId, currency, from, to }: TotalsFilter = {}
): Promise<(Pick<Dimensions, Dimension> & Sums)[]> {
  const groupColumns = dimensions.map((name) => DIMENSION_COLUMNS[name]);
  const rows = await executor
    .select({
      ...Object.fromEntries(dimensions.map((name) => [name, DIMENSION_COLUMNS[name]])),
      amount: sql`sum(credits - debits)`.mapWith(Number),
      credits: sql`sum(credits)`.mapWith(Number),
      debits: sql`sum(debits)`.mapWith(Number),
      entryCount: sql`sum(entry_count)`.mapWith(Number),
    })
    .from(
      sql`(select ${DAY_TOTAL_COLUMNS} from ${ledgerDayTotals}
        union all ${buildDayTotalsQuery(LAST_SUMMED_ENTRY_ID, LAST_ENTRY_ID)}) totals`
    )
    .where(
      and(
        account ? eq(DIMENSION_COLUMNS.account, account) : undefined,
        ownerId ? eq(DIMENSION_COLUMNS.ownerId, ownerId) : undefined,
        currency ? eq(DIMENSION_COLUMNS.currency, currency) : undefined,
        from ? gte(DIMENSION_COLUMNS.date, from) : undefined,
        to ? lte(DIMENSION_COLUMNS.date, to) : undefined
      )
    )
    .groupBy(...groupColumns)
    .orderBy(...groupColumns);
  return rows as (Pick<Dimensions, Dimension> & Sums)[];
}
