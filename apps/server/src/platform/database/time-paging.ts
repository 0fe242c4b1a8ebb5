import { idSchema, type Page } from '@qamariya/contracts/http';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { buildPage, decodeCursor, encodeCursor } from './paging';

/** The `createdAt` and `id` of the last row of the previous page. */
export const timeCursorSchema = z.tuple([z.iso.datetime().startsWith('2'), idSchema]);

/** Selects the rows after `cursor` in a list ordered by `createdAt` and `id`, both descending. */
export function buildTimeCursorFilter(
  columns: { createdAt: SQLWrapper; id: SQLWrapper },
  cursor: string | undefined
): SQL | undefined {
  if (!cursor) return undefined;
  const [createdAt, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`(${columns.createdAt}, ${columns.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** Builds a page of such a list from a query that selected `limit + 1` rows. */
export function buildTimePage<Row extends { createdAt: Date; id: string }>(
  rows: Row[],
  limit: number
): Page<Row> {
  return buildPage(rows, limit, (row) => encodeCursor([row.createdAt, row.id]));
}
