import type { cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import { addDays, getAdenDayStart } from '@qamariya/contracts/time';
import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';

import {
  buildPage,
  buildTimeCursorFilter,
  encodeCursor,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { cashOperations } from '#schema/cash-desk';

import { presentOperation, selectCustomerName } from './receipts';

type ListOperations = typeof cashDeskEndpoints.listOperations;

const { id, branchId, currency, effectiveAt } = cashOperations;

function buildDateFilter(date: string): SQL | undefined {
  return and(
    gte(effectiveAt, getAdenDayStart(date)),
    lt(effectiveAt, getAdenDayStart(addDays(date, 1)))
  );
}

export async function listOperations({
  context,
  query,
  language,
}: RouteRequest<ListOperations>): Promise<RouteReply<ListOperations>> {
  const rows = await context.db
    .select({ operation: cashOperations, customerName: selectCustomerName(language) })
    .from(cashOperations)
    .where(
      and(
        eq(branchId, query.branchId),
        query.currency && eq(currency, query.currency),
        query.date ? buildDateFilter(query.date) : undefined,
        buildTimeCursorFilter({ createdAt: effectiveAt, id }, query.cursor)
      )
    )
    .orderBy(desc(effectiveAt), desc(id))
    .limit(query.limit + 1);
  const items = rows.map(({ operation, customerName }) => ({
    ...presentOperation(operation),
    customerName,
  }));
  return buildPage(items, query.limit, (item) => encodeCursor([item.effectiveAt, item.id]));
}
