import type { statementEndpoints, StatementQuery } from '@qamariya/contracts/books';
import type { Page } from '@qamariya/contracts/http';
import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { maskName } from '@qamariya/contracts/text';
import { addDays, getAdenDayStart } from '@qamariya/contracts/time';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import {
  type ActivitySource,
  buildPage,
  type Database,
  decodeCursor,
  encodeCursor,
  requireRow,
  type RouteReply,
} from '#platform';
import { ledgerEntries, wallets } from '#schema/ledger';

import { CURRENT_WALLET_TOTALS } from './wallet-day-totals';

export type StatementSummary = RouteReply<typeof statementEndpoints.getSummary>;
export type Line = RouteReply<typeof statementEndpoints.listLines>['items'][number];

export interface StatementScope extends StatementQuery {
  db: Database;
  userId: string;
  language: Language;
  /** They name the counterparty of each line. */
  sources: readonly ActivitySource[];
}

const STREAM_BATCH_SIZE = 1000;

/** The time, id and balance of the previous line. */
const cursorSchema = z.tuple([z.iso.datetime().startsWith('2'), z.int(), z.int()]);

const { id, account, ownerId, currency, amount, kind, refId, createdAt } = ledgerEntries;

function buildPeriodFilter(scope: StatementScope): SQL | undefined {
  return and(
    eq(ownerId, scope.userId),
    eq(account, 'wallet'),
    eq(currency, scope.currency),
    gte(createdAt, getAdenDayStart(scope.from)),
    lt(createdAt, getAdenDayStart(addDays(scope.to, 1)))
  );
}

/** Works back from the current balance by day totals, so its cost does not grow with the entries. */
export async function getStatementSummary(scope: StatementScope): Promise<StatementSummary> {
  const sumPeriod = (column: SQL): SQL<number> =>
    sql`coalesce(sum(${column}) filter (where totals.date <= ${scope.to}), 0)`.mapWith(Number);
  const totals = requireRow(
    await scope.db
      .select({
        openingBalance: sql`${wallets.balance} - coalesce(sum(credits - debits), 0)`.mapWith(
          Number
        ),
        moneyIn: sumPeriod(sql`credits`),
        moneyOut: sumPeriod(sql`debits`),
        lineCount: sumPeriod(sql`entry_count`),
      })
      .from(wallets)
      .leftJoin(
        sql`${CURRENT_WALLET_TOTALS} totals`,
        sql`totals.owner_id = ${scope.userId} and totals.currency = ${scope.currency} and totals.date >= ${scope.from}`
      )
      .where(and(eq(wallets.userId, scope.userId), eq(wallets.currency, scope.currency)))
      .groupBy(wallets.balance)
  );
  return { ...totals, closingBalance: totals.openingBalance + totals.moneyIn - totals.moneyOut };
}

/** Maps each of `refIds` to the counterparty that the user's activity list shows for it. */
async function findCounterparties(
  { db, userId, language, sources }: StatementScope,
  refIds: string[]
): Promise<Map<string, string>> {
  const selects = sources.flatMap((source) => {
    const name = source.selectCounterparty?.(language);
    if (!name) return [];
    const isReferenced = sql`${source.id} = any((select ids from refs)::uuid[])`;
    const condition = and(eq(source.userId, userId), isReferenced, source.filter);
    return sql`select ${source.id} as id, (${name})::text as name, ${source.masksCounterparty ?? false}::boolean as masked
      from ${source.table} where ${condition}`;
  });
  const { rows } = await db.execute<{ id: string; name: string; masked: boolean }>(
    sql`with refs as materialized (select ${sql.param(refIds)}::uuid[] as ids)
      select * from (${sql.join(selects, sql` union all `)}) counterparties where name <> ''`
  );
  return new Map(
    rows.map((row) => [
      row.id,
      row.masked && row.name !== CLOSED_ACCOUNT_NAME[language] ? maskName(row.name) : row.name,
    ])
  );
}

export async function listStatementLines(
  scope: StatementScope,
  { cursor, limit }: { cursor?: string; limit: number }
): Promise<Page<Line>> {
  const [afterTime, afterId, startBalance] = cursor
    ? decodeCursor(cursor, cursorSchema)
    : ['-infinity', 0, (await getStatementSummary(scope)).openingBalance];
  const isAfterCursor = sql`(${createdAt}, ${id}) > (${afterTime}::timestamptz, ${afterId})`;
  const entries = await scope.db
    .select({ id, kind, refId, amount, createdAt })
    .from(ledgerEntries)
    .where(and(buildPeriodFilter(scope), isAfterCursor))
    .orderBy(createdAt, id)
    .limit(limit + 1);
  const counterparties = await findCounterparties(
    scope,
    entries.map((entry) => entry.refId)
  );

  let balance = startBalance;
  const lines = entries.map((entry) => {
    balance += entry.amount;
    return { ...entry, balance, counterparty: counterparties.get(entry.refId) ?? null };
  });
  return buildPage(lines, limit, (line) => encodeCursor([line.createdAt, line.id, line.balance]));
}

export async function* streamStatementLines(scope: StatementScope): AsyncGenerator<Line> {
  let cursor: string | undefined;
  do {
    const page = await listStatementLines(scope, { cursor, limit: STREAM_BATCH_SIZE });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
