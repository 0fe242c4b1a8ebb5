import {
  ATTEMPT_REASON_TEXTS,
  type AttemptInput,
  requiresReturn,
} from '@qamariya/contracts/delivery';
import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';
import { sql } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import { type OrderRow, transitionOrder } from '#modules/orders';
import { createId, type Transaction } from '#platform';
import { couriers, trips } from '#schema/delivery';

import { updateCourier } from './courier-rows';
import { closeExceptions, matchOpenException } from './exception-rows';
import {
  getCourierId,
  type JobRows,
  notifyCourier,
  notifyOrderParties,
  updateDelivery,
} from './job-rows';

const MAX_POSTPONEMENT_MS = 7 * DAY_MS;

function calculateTransitDeadline(tx: Transaction, order: OrderRow): Date {
  return addMilliseconds(tx.now, order.usualDays * DAY_MS);
}

function recordTrip(
  tx: Transaction,
  order: OrderRow,
  trip: Pick<typeof trips.$inferInsert, 'outcome' | 'earning'>
): void {
  tx.deferInsert(trips, [
    {
      ...trip,
      id: createId(),
      orderId: order.id,
      courierId: getCourierId(order),
      createdAt: tx.now,
    },
  ]);
}

export async function pickUpJob(tx: Transaction, job: JobRows): Promise<JobRows> {
  const order = await transitionOrder(tx, job.order, { action: 'pick_up', actor: 'courier' });
  return updateDelivery(
    tx,
    { ...job, order },
    { dueAt: calculateTransitDeadline(tx, order), reassignAt: null }
  );
}

function clampNextAttempt(now: Date, requestedTime = addMilliseconds(now, DAY_MS)): Date {
  const delayMs = requestedTime.getTime() - now.getTime();
  return addMilliseconds(now, Math.min(Math.max(delayMs, 0), MAX_POSTPONEMENT_MS));
}

export function recordAttempt(
  tx: Transaction,
  job: JobRows,
  { reason, note, nextAttemptAt }: AttemptInput
): void {
  const { order, delivery } = job;
  const isFinal = requiresReturn([...delivery.attempts, { reason }]);
  const dueAt = isFinal
    ? calculateTransitDeadline(tx, order)
    : clampNextAttempt(tx.now, nextAttemptAt);
  const attempt = {
    reason,
    note,
    createdAt: tx.now.toISOString(),
    nextAttemptAt: isFinal ? null : dueAt.toISOString(),
  };
  updateDelivery(tx, job, { attempts: [...delivery.attempts, attempt], dueAt });

  const reasonText = ATTEMPT_REASON_TEXTS[reason];
  const nextStep = isFinal
    ? { en: 'It is going back to the shop', ar: 'سيُعاد إلى المتجر' }
    : { en: 'The courier will try again', ar: 'سيحاول المندوب مرة أخرى' };
  notifyOrderParties(tx, order, {
    en: `Order ${order.number} could not be delivered. ${reasonText.en}. ${nextStep.en}`,
    ar: `تعذّر تسليم الطلب ${order.number}: ${reasonText.ar}. ${nextStep.ar}`,
  });
}

/** Records the delivered trip of the order's courier and credits its pay. */
export function payCourier(tx: Transaction, order: OrderRow): void {
  const courierId = getCourierId(order);
  recordTrip(tx, order, { outcome: 'delivered', earning: order.courierPay });
  updateCourier(tx, courierId, {
    deliveredCount: sql`${couriers.deliveredCount} + 1`,
    lastDeliveredAt: tx.now,
  });
  postEntries(tx, {
    kind: 'delivery',
    refId: order.id,
    currency: 'YER',
    entries: [
      { account: 'fees', amount: -order.courierPay },
      { account: 'wallet', ownerId: courierId, amount: order.courierPay },
    ],
  });
}

/** Marks the order delivered and pays its courier. The caller has checked the proof. */
export async function completeDelivery(tx: Transaction, order: OrderRow): Promise<OrderRow> {
  const deliveredOrder = await transitionOrder(tx, order, { action: 'deliver', actor: 'system' });
  closeExceptions(tx, matchOpenException(order.id, 'proof_photo'), 'confirm_delivery');
  payCourier(tx, order);
  return deliveredOrder;
}

/** Cancels, restocks and refunds an order whose parcel is back at the shop. */
export async function confirmReturn(tx: Transaction, order: OrderRow): Promise<void> {
  await transitionOrder(tx, order, { action: 'return', actor: 'system' });
  recordTrip(tx, order, { outcome: 'returned', earning: 0 });
}

/** Follows an operator's cancellation of an order that its courier is carrying. */
export function recallParcel(tx: Transaction, order: OrderRow): void {
  closeExceptions(tx, matchOpenException(order.id, 'proof_photo'), 'order_cancelled');
  notifyCourier(tx, getCourierId(order), {
    en: `Take the parcel of order ${order.number} back to the shop`,
    ar: `أعد طرد الطلب ${order.number} إلى المتجر`,
  });
}
