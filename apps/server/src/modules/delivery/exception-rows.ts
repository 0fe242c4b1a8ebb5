import { type ExceptionKind, type Resolution, RESOLUTIONS } from '@qamariya/contracts/delivery';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { createId, type Transaction } from '#platform';
import { deliveryExceptions as exceptions } from '#schema/delivery';

export type ExceptionRow = typeof exceptions.$inferSelect;

export const IS_PENDING = sql`${exceptions.status} = 'pending'`;

export function matchOpenException(orderId: string, kind: ExceptionKind): SQL | undefined {
  return and(eq(exceptions.orderId, orderId), eq(exceptions.kind, kind), IS_PENDING);
}

export function matchReportedDelivery(orderId: string, courierId: string): SQL | undefined {
  return and(
    eq(exceptions.orderId, orderId),
    eq(exceptions.courierId, courierId),
    eq(exceptions.reportedAction, 'deliver')
  );
}

/** Opens an exception, or updates the open one of the same courier, kind and order. */
export function saveException(
  tx: Transaction,
  exception: Pick<
    typeof exceptions.$inferInsert,
    'kind' | 'orderId' | 'courierId' | 'amount' | 'reportedAction' | 'attemptReason' | 'photoRef'
  >
): void {
  tx.defer(
    tx
      .insert(exceptions)
      .values({ ...exception, id: createId(), createdAt: tx.now })
      .onConflictDoUpdate({
        target: [exceptions.courierId, exceptions.kind, exceptions.orderId],
        targetWhere: IS_PENDING,
        set: exception,
      })
  );
}

export function updateExceptions(
  tx: Transaction,
  filter: SQL | undefined,
  changes: Partial<ExceptionRow>
): void {
  tx.defer(tx.update(exceptions).set(changes).where(filter));
}

export function closeExceptions(
  tx: Transaction,
  filter: SQL | undefined,
  resolution: Resolution,
  reason: string | null = null
): void {
  updateExceptions(tx, filter, {
    status: RESOLUTIONS[resolution].status,
    resolution,
    reason,
    decidedAt: tx.now,
  });
}
