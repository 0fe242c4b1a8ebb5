import { and, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

const BATCH_SIZE = 1000;

interface DynamicQuery<Row> extends PromiseLike<Row[]> {
  where(filter: SQL | undefined): DynamicQuery<Row>;
  orderBy(...columns: PgColumn[]): DynamicQuery<Row>;
  limit(limit: number): DynamicQuery<Row>;
}

/** The columns that order the rows uniquely, each under the name by which it is selected. */
type SortKey<Row> = { [Name in keyof Row]?: PgColumn };

type CreationKey = Record<'createdAt' | 'id', PgColumn>;

export function getCreationKey({ createdAt, id }: CreationKey): CreationKey {
  return { createdAt, id };
}

/**
 * Yields the rows of `query` that match each of `filters` in turn, holding one batch in memory.
 * Each filter needs an index that ends with the columns of `sortKey`.
 */
export async function* streamRows<Row>(
  query: { $dynamic(): DynamicQuery<Row> },
  sortKey: NoInfer<SortKey<Row>>,
  ...filters: (SQL | undefined)[]
): AsyncGenerator<Row> {
  const keyEntries = Object.entries(sortKey) as [keyof Row, PgColumn][];
  const columns = keyEntries.map(([, column]) => column);
  const buildAfterFilter = (row: Row): SQL =>
    sql`${columns} > ${keyEntries.map(([name, column]) => sql.param(row[name], column))}`;

  for (const filter of filters) {
    let batch: Row[] = [];
    do {
      const lastRow = batch.at(-1);
      batch = await query
        .$dynamic()
        .where(and(filter, lastRow ? buildAfterFilter(lastRow) : undefined))
        .orderBy(...columns)
        .limit(BATCH_SIZE);
      yield* batch;
    } while (batch.length === BATCH_SIZE);
  }
}
