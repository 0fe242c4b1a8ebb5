import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Unlike Drizzle's `sum`, this yields a number, and 0 for no rows. */
export function buildSum(expression: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith(Number);
}
