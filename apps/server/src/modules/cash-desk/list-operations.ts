import type { cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import { and, desc, eq } from 'drizzle-orm';

import {
  buildDateFilter,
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
        query.date ? buildDateFilter(effectiveAt, query.date) : undefined,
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
