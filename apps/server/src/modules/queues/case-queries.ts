import type { QueueQuery } from '@qamariya/contracts/queues';
import { and, asc, count, desc, gt, lt, not, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { type Executor, type Queue, requireRow } from '#platform';

/** Describes the table that holds a queue's cases. */
export interface CaseColumns {
  id: PgColumn;
  createdAt: PgColumn;
  isOpen: SQL;
}

/** Applies `state` and `cursor`. Open cases are paged oldest first, decided ones newest first. */
export function buildCaseFilter(
  { id, isOpen }: CaseColumns,
  { state, cursor }: QueueQuery
): SQL | undefined {
  return state === 'open'
    ? and(isOpen, cursor ? gt(id, cursor) : undefined)
    : and(not(isOpen), cursor ? lt(id, cursor) : undefined);
}

export function buildCaseOrder({ id }: CaseColumns, { state }: QueueQuery): SQL {
  return state === 'open' ? asc(id) : desc(id);
}

export async function summarizeCases(
  executor: Executor,
  { id, createdAt, isOpen }: CaseColumns
): ReturnType<Queue['summarize']> {
  return requireRow(
    await executor
      .select({
        openCount: count(),
        oldestAt: sql`min(${createdAt})`.mapWith((text: string) => new Date(text)),
      })
      .from(id.table)
      .where(isOpen)
  );
}
