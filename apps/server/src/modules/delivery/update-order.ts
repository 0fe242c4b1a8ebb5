import { deliveryRefusals, listJobActions } from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import { getOrderAction, type orderEndpoints, type OrderViewer } from '@qamariya/contracts/orders';

import { recordAudit } from '#modules/audit';
import { runIdempotent } from '#modules/ledger';
import { getOrderViewer, type OrderRow, presentOrder, transitionOrder } from '#modules/orders';
import type { RouteReply, RouteRequest, Transaction } from '#platform';

import { deliverForCash, getShortfall, recordRemainingCash } from './cash-delivery';
import { createJob } from './dispatch';
import {
  getCourierId,
  getJobStage,
  type JobRows,
  lockOrderWithDelivery,
  notifyCourier,
} from './job-rows';
import { completeDelivery, confirmReturn, pickUpJob, recallParcel } from './job-steps';
import { deliverWithCode } from './wallet-delivery';

type UpdateOrder = typeof orderEndpoints.update;
type OrderChange = RouteRequest<UpdateOrder>['body'];

function requireCash({ codCollected }: OrderChange): number {
  if (codCollected === undefined) throw deliveryRefusals.cashAmountRequired();
  return codCollected;
}

function isShortfallPayment(order: OrderRow, change: OrderChange): boolean {
  return change.status === 'delivered' && getShortfall(order) > 0;
}

async function applyCourierChange(
  tx: Transaction,
  job: JobRows,
  change: OrderChange
): Promise<unknown> {
  const { order } = job;
  if (getOrderAction(change.status, 'courier') === 'pick_up') return pickUpJob(tx, job);
  if (isShortfallPayment(order, change)) return recordRemainingCash(tx, order, requireCash(change));
  if (order.status !== 'picked_up') throw commonRefusals.invalidTransition();
  if (order.payMethod === 'cod') return deliverForCash(tx, order, requireCash(change));

  if (change.codCollected) throw deliveryRefusals.notCashOrder();
  if (change.handoverCode === undefined) throw deliveryRefusals.handoverCodeRequired();
  return deliverWithCode(tx, job, change.handoverCode);
}

async function applyOperatorChange(
  tx: Transaction,
  order: OrderRow,
  change: OrderChange,
  operatorId: string
): Promise<void> {
  const { id: refId, number } = order;
  if (isShortfallPayment(order, change)) {
    const summary = {
      en: `More cash was recorded for order ${number}`,
      ar: `سُجّل تحصيل إضافي للطلب ${number}`,
    };
    await recordRemainingCash(tx, order, requireCash(change));
    notifyCourier(tx, getCourierId(order), summary, '/courier/cash');
    recordAudit(tx, {
      operatorId,
      action: 'orders.record-cash',
      summary,
      subjectUserId: order.courierId,
      refId,
    });
    return;
  }

  const { reason } = change;
  await transitionOrder(tx, order, {
    action: getOrderAction(change.status, 'operator'),
    actor: 'operator',
    reason,
  });
  if (order.status === 'picked_up') recallParcel(tx, order);
  recordAudit(tx, {
    operatorId,
    action: 'orders.cancel',
    summary: { en: `Cancelled order ${number}`, ar: `إلغاء الطلب ${number}` },
    subjectUserId: order.buyerId,
    refId,
    detail: reason,
  });
}

async function applyPartyChange(
  tx: Transaction,
  { order, delivery }: Pick<JobRows, 'order'> & Partial<JobRows>,
  { status, reason }: OrderChange,
  actor: OrderViewer
): Promise<unknown> {
  const jobActions = delivery
    ? listJobActions({ ...order, stage: getJobStage({ order, delivery }) }, actor)
    : [];
  if (status === 'delivered' && jobActions.includes('confirm_proof'))
    return completeDelivery(tx, order);
  if (status === 'cancelled' && jobActions.includes('confirm_return'))
    return confirmReturn(tx, order);

  const changedOrder = await transitionOrder(tx, order, {
    action: getOrderAction(status, actor),
    actor,
    reason,
  });
  return changedOrder.status === 'ready' ? createJob(tx, changedOrder) : undefined;
}

/** Serves `PATCH /orders/:id` for the buyer, the trader, the courier and operators. */
export async function updateOrder(
  request: RouteRequest<UpdateOrder>
): Promise<RouteReply<UpdateOrder>> {
  const { context, session, params, body } = request;
  await runIdempotent(request, {
    async execute(tx) {
      const { order, delivery } = await lockOrderWithDelivery(tx, params.id);
      const viewer = getOrderViewer(order, session);
      if (viewer === 'operator') await applyOperatorChange(tx, order, body, session.userId);
      else if (viewer === 'courier' && delivery)
        await applyCourierChange(tx, { order, delivery }, body);
      else await applyPartyChange(tx, { order, delivery }, body, viewer);
      // The order holds the buyer's address, so it is not stored as the reply to replay.
      return {};
    },
  });
  return presentOrder(context.db, params.id, request);
}
