import { type SQL, sql } from 'drizzle-orm';
import { type ExtraConfigColumn, index, type IndexBuilder } from 'drizzle-orm/pg-core';

/**
 * Serves the activity list's filter for every status but `completed`, which most rows have.
 * `status` must be the expression of the table's `ActivitySource`.
 */
export function buildActivityStatusIndex(
  name: string,
  ownerColumns: [ExtraConfigColumn, ...ExtraConfigColumn[]],
  status: SQL,
  { createdAt, id }: Record<'createdAt' | 'id', ExtraConfigColumn>
): IndexBuilder {
  return index(name)
    .on(...ownerColumns, sql`(${status})`, createdAt, id)
    .where(sql`(${status}) <> 'completed'`);
}
