import {
  REFUND_TRANSITIONS,
  type RefundActor,
  type refundSchema,
} from '@qamariya/contracts/refunds';
import { listActions } from '@qamariya/contracts/state-machine';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import { type Executor, requireRow, type Transaction } from '#platform';
import { refunds } from '#schema/refunds';

export type RefundRow = typeof refunds.$inferSelect;
export type RefundReply = z.output<typeof refundSchema>;

/** Throws `not_found` unless the refund also matches `partyFilter`. */
export async function lockRefund(
  tx: Transaction,
  refundId: string,
  partyFilter?: SQL
): Promise<RefundRow> {
  return requireRow(
    await tx
      .select()
      .from(refunds)
      .where(and(eq(refunds.id, refundId), partyFilter))
      .for('update')
  );
}

export function selectOrderRefunds(executor: Executor, orderId: string): Promise<RefundRow[]> {
  return executor
    .select()
    .from(refunds)
    .where(eq(refunds.orderId, orderId))
    .orderBy(desc(refunds.id));
}

export function presentRefund(refund: RefundRow, viewer: RefundActor): RefundReply {
  return {
    id: refund.id,
    orderId: refund.orderId,
    orderNumber: refund.orderNumber,
    status: refund.status,
    actions: listActions(REFUND_TRANSITIONS, { from: refund.status, actor: viewer }),
    items: refund.items,
    amount: refund.amount,
    traderShare: viewer === 'buyer' ? null : refund.traderShare,
    reason: refund.reason,
    photos: refund.photos,
    traderNote: refund.traderNote,
    operatorNote: refund.operatorNote,
    decidedBy: refund.decidedBy,
    escalatesAt: refund.escalatesAt,
    createdAt: refund.createdAt,
    closedAt: refund.closedAt,
  };
}
