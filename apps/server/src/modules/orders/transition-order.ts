import {
  type CancelCause,
  ORDER_TRANSITIONS,
  type OrderAction,
  type OrderActor,
} from '@qamariya/contracts/orders';
import { getNextState } from '@qamariya/contracts/state-machine';
import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';

import { recordDeliveredOrder, releaseStock } from '#modules/catalog';
import { getSettings } from '#modules/settings';
import type { Transaction } from '#platform';

import { payTraderIfDue, refundEscrow } from './escrow';
import { notifyOrderStatus } from './order-notices';
import { type OrderRow, updateOrder } from './order-rows';

interface OrderTransition {
  action: OrderAction;
  actor: OrderActor;
  /** Stored with a cancellation and shown to the buyer and the trader. */
  reason?: string;
}

function getCancelCause(order: OrderRow, { action, actor }: OrderTransition): CancelCause {
  if (action === 'return') return 'returned';
  if (action === 'expire') return order.status === 'placed' ? 'not_accepted' : 'not_picked_up';
  if (action === 'decline') return 'trader';
  return actor === 'buyer' ? 'buyer' : 'operator';
}

async function buildChanges(
  tx: Transaction,
  order: OrderRow,
  transition: OrderTransition
): Promise<Partial<OrderRow>> {
  const status = getNextState(ORDER_TRANSITIONS, { ...transition, from: order.status });
  switch (status) {
    case 'accepted': {
      const { orderPickupDays } = await getSettings(tx);
      return {
        status,
        acceptedAt: tx.now,
        expiresAt: addMilliseconds(tx.now, orderPickupDays * DAY_MS),
      };
    }
    case 'ready':
      return { status, readyAt: tx.now };
    case 'picked_up':
      return { status, pickedUpAt: tx.now, expiresAt: null };
    case 'delivered':
      return { status, deliveredAt: tx.now, handoverCode: null };
    default:
      return {
        status,
        cancelledAt: tx.now,
        cancelCause: getCancelCause(order, transition),
        cancelReason: transition.reason ?? null,
        expiresAt: null,
        handoverCode: null,
      };
  }
}

/**
 * The only function that changes an order's status. It notifies the other parties. A cancellation
 * restocks and refunds the escrow. A delivery pays the trader if the escrow holds the total.
 */
export async function transitionOrder(
  tx: Transaction,
  order: OrderRow,
  transition: OrderTransition
): Promise<OrderRow> {
  const changedOrder = updateOrder(tx, order, await buildChanges(tx, order, transition));
  notifyOrderStatus(tx, changedOrder, transition.actor);

  if (changedOrder.status === 'cancelled') {
    // Products are locked before the buyer's wallet, as in a checkout.
    releaseStock(tx, order.items);
    return refundEscrow(tx, changedOrder);
  }
  if (changedOrder.status === 'delivered') recordDeliveredOrder(tx, order.shopId);
  return payTraderIfDue(tx, changedOrder);
}
