import {
  JOB_TRANSITIONS,
  type JobAction,
  type JobStage,
  requiresReturn,
} from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import type { LocalizedText } from '@qamariya/contracts/language';
import { isOrderOpen } from '@qamariya/contracts/orders';
import { getNextState } from '@qamariya/contracts/state-machine';
import { eq, type SQL, sql } from 'drizzle-orm';

import { sendNotice } from '#modules/notices';
import { getOrderViewer, lockOrder, type OrderRow } from '#modules/orders';
import { prepareStatement, type Session, type Transaction } from '#platform';
import { deliveries } from '#schema/delivery';
import { orders } from '#schema/orders';

type DeliveryRow = typeof deliveries.$inferSelect;

export interface JobRows {
  order: OrderRow;
  delivery: DeliveryRow;
}

// Literals instead of parameters, so that a prepared statement can use the partial indexes.
export const IS_OPEN_JOB = sql`${orders.status} in ('ready', 'picked_up')`;
export const IS_UNASSIGNED = sql`${orders.status} = 'ready' and ${orders.courierId} is null`;

const selectDelivery = prepareStatement((db) =>
  db
    .select()
    .from(deliveries)
    .where(eq(deliveries.orderId, sql.placeholder('orderId')))
);

/** `delivery` is read after the lock is granted. It is absent until the order is ready. */
export async function lockOrderWithDelivery(
  tx: Transaction,
  orderId: string
): Promise<{ order: OrderRow; delivery?: DeliveryRow }> {
  const [order, [delivery]] = await Promise.all([
    lockOrder(tx, orderId),
    selectDelivery(tx, { orderId }),
  ]);
  return { order, delivery };
}

export async function lockJob(tx: Transaction, orderId: string): Promise<JobRows> {
  const { order, delivery } = await lockOrderWithDelivery(tx, orderId);
  if (!delivery) throw commonRefusals.notFound();
  return { order, delivery };
}

/** Locks both rows of each matching job, and skips the jobs that another transaction holds. */
export function lockAvailableJobs(
  tx: Transaction,
  filter: SQL | undefined,
  limit: number
): Promise<JobRows[]> {
  return tx
    .select({ order: orders, delivery: deliveries })
    .from(orders)
    .innerJoin(deliveries, eq(deliveries.orderId, orders.id))
    .where(filter)
    .limit(limit)
    .for('no key update', { skipLocked: true });
}

export function getJobStage({ order, delivery }: JobRows): JobStage {
  if (!isOrderOpen(order)) return 'closed';
  if (order.status === 'ready') return order.courierId === null ? 'unassigned' : 'assigned';
  if (requiresReturn(delivery.attempts)) return 'returning';
  return delivery.proofPhotoRef === null ? 'in_transit' : 'awaiting_confirmation';
}

/** Locks a job and refuses unless the state table lets the caller take `action`. */
export async function lockJobForAction(
  tx: Transaction,
  { params, session }: { params: { id: string }; session: Session },
  action: JobAction
): Promise<JobRows> {
  const job = await lockJob(tx, params.id);
  const actor = getOrderViewer(job.order, session);
  getNextState(JOB_TRANSITIONS, { from: getJobStage(job), action, actor });
  return job;
}

export function updateDelivery(
  tx: Transaction,
  job: JobRows,
  changes: Partial<DeliveryRow>
): JobRows {
  tx.defer(tx.update(deliveries).set(changes).where(eq(deliveries.orderId, job.order.id)));
  return { ...job, delivery: { ...job.delivery, ...changes } };
}

export function getCashDue({ payMethod, total }: OrderRow): number {
  return payMethod === 'cod' ? total : 0;
}

/** For an order that has been picked up, which always has a courier. */
export function getCourierId({ id, courierId }: OrderRow): string {
  if (courierId === null) throw new Error(`Order ${id} has no courierId`);
  return courierId;
}

/** Sends a notice that opens the order's page to each of `userIds`. */
export function notifyOrderParties(
  tx: Transaction,
  order: OrderRow,
  text: LocalizedText,
  userIds = [order.buyerId, order.traderId]
): void {
  for (const userId of userIds)
    sendNotice(tx, { userId, kind: 'order', text, path: `/orders/${order.id}` });
}

export function notifyCourier(
  tx: Transaction,
  courierId: string,
  text: LocalizedText,
  path = '/courier'
): void {
  sendNotice(tx, { userId: courierId, kind: 'job', text, path });
}
