import type { ActivityKind, ActivityStatus } from '@qamariya/contracts/activity';
import type { Language } from '@qamariya/contracts/language';
import type { Currency } from '@qamariya/contracts/money';
import { and, type SQL, sql } from 'drizzle-orm';

import { type ActivitySource, type Executor, prepareStatement } from '#platform';

export interface ActivityRow {
  id: string;
  refId: string;
  kind: ActivityKind;
  status: ActivityStatus;
  amount: number;
  currency: Currency;
  counterparty: string | null;
  createdAt: Date;
}

export type ActivityQuery = (
  executor: Executor,
  values: {
    userId: string;
    beforeTime: string;
    beforeId: string;
    limit: number;
  }
) => Promise<ActivityRow[]>;

/** The parts of a request that determine the SQL text. */
export interface ActivityVariant {
  language: Language;
  status?: ActivityStatus;
}

const limit = sql.placeholder('limit');

function buildSourceSelect(source: ActivitySource, variant: ActivityVariant): SQL {
  const { id, createdAt, status = sql`'completed'` } = source;
  const condition = and(
    sql`${source.userId} = ${sql.placeholder('userId')}`,
    sql`(${createdAt}, ${id}) < (${sql.placeholder('beforeTime')}::timestamptz, ${sql.placeholder('beforeId')}::uuid)`,
    variant.status && sql`(${status}) = ${variant.status}`,
    source.filter
  );
  return sql`(
    select ${id} as id, ${source.refId ?? id} as ref_id, ${source.kind}::text as kind,
      (${status})::text as status, (${source.amount})::bigint as amount, (${source.currency})::text as currency,
      (${source.selectCounterparty?.(variant.language) ?? sql`null`})::text as counterparty, ${createdAt} as created_at
    from ${source.table} where ${condition}
    order by ${createdAt} desc, ${id} desc limit ${limit})`;
}

/** Prepares a query that merges the newest rows of each source, using one index scan for each. */
export function prepareActivityQuery(
  sources: readonly ActivitySource[],
  variant: ActivityVariant
): ActivityQuery {
  // The constants become literals, which lets a generic plan use the partial indexes on the status.
  const union = sql
    .join(
      sources.map((source) => buildSourceSelect(source, variant)),
      sql` union all `
    )
    .inlineParams();
  return prepareStatement((db) =>
    db
      .select({
        id: sql<string>`id`,
        refId: sql<string>`ref_id`,
        kind: sql<ActivityKind>`kind`,
        status: sql<ActivityStatus>`status`,
        amount: sql`amount`.mapWith(Number),
        currency: sql<Currency>`currency`,
        counterparty: sql<string | null>`counterparty`,
        createdAt: sql`created_at`.mapWith((text: string) => new Date(text)),
      })
      .from(sql`(${union}) activity`)
      .orderBy(sql`created_at desc, id desc`)
      .limit(limit)
  );
}
