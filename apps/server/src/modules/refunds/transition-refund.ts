import {
  isRefundOpen,
  REFUND_TRANSITIONS,
  type RefundAction,
  type RefundActor,
  refundRefusals,
} from '@qamariya/contracts/refunds';
import { getNextState } from '@qamariya/contracts/state-machine';
import { eq } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import { addTraderDebt } from '#modules/orders';
import { requireRow, type Transaction } from '#platform';
import { orders } from '#schema/orders';
import { refunds } from '#schema/refunds';

import { notifyRefundStatus } from './refund-notices';
import type { RefundRow } from './refund-rows';

interface RefundTransition {
  action: RefundAction;
  actor: RefundActor;
  /** The trader's or the operator's explanation. */
  note?: string | null;
}

/** Pays the buyer. The trader's share comes from their wallet if they agreed, or else becomes debt. */
async function payRefund(tx: Transaction, refund: RefundRow): Promise<void> {
  const { amount, traderShare, traderId } = refund;
  const { settledAt } = requireRow(
    await tx
      .select({ settledAt: orders.settledAt })
      .from(orders)
      .where(eq(orders.id, refund.orderId))
  );
  if (settledAt === null) throw refundRefusals.orderUnsettled();

  const isDebt = refund.decidedBy === 'operator';
  if (isDebt) addTraderDebt(tx, traderId, traderShare);
  postEntries(tx, {
    kind: 'refund',
    refId: refund.id,
    currency: 'YER',
    entries: [
      { account: isDebt ? 'trader_debt' : 'wallet', ownerId: traderId, amount: -traderShare },
      { account: 'fees', amount: traderShare - amount, kind: 'commission' },
      { account: 'wallet', ownerId: refund.buyerId, amount },
    ],
  });
}

/** The only function that changes a refund's status. `refund` must be locked. */
export async function transitionRefund(
  tx: Transaction,
  refund: RefundRow,
  { action, actor, note = null }: RefundTransition
): Promise<RefundRow> {
  const status = getNextState(REFUND_TRANSITIONS, { from: refund.status, action, actor });
  const changes: Partial<RefundRow> = {
    status,
    escalatesAt: null,
    closedAt: isRefundOpen({ status }) ? null : tx.now,
    ...(action === 'agree' && { decidedBy: 'trader' }),
    ...(action === 'dispute' && { isEscalated: true, traderNote: note }),
    ...(actor === 'operator' && { isEscalated: true, decidedBy: 'operator', operatorNote: note }),
  };
  tx.defer(tx.update(refunds).set(changes).where(eq(refunds.id, refund.id)));

  const changedRefund = { ...refund, ...changes };
  if (status === 'refunded') await payRefund(tx, changedRefund);
  notifyRefundStatus(tx, changedRefund, actor);
  return changedRefund;
}
