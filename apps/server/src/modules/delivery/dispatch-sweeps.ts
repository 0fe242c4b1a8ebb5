import { calculateAvailableCashLimit } from '@qamariya/contracts/delivery';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@qamariya/contracts/time';
import { and, eq, gt, inArray, lte, or, type SQL } from 'drizzle-orm';

import {
  type Context,
  type Executor,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { couriers, deliveries } from '#schema/delivery';
import { orders } from '#schema/orders';

import { dispatchJobs, listOnDutyCouriers, unassignJob } from './dispatch';
import {
  getCourierId,
  getJobStage,
  IS_UNASSIGNED,
  type JobRows,
  lockAvailableJobs,
  notifyCourier,
  updateDelivery,
} from './job-rows';

const BATCH_SIZE = 100;
const REASSIGN_RETRY_MS = MINUTE_MS;

/** Matches the unassigned orders for which some on-duty courier has cash limit left, if any. */
async function buildAssignableFilter(executor: Executor): Promise<SQL | undefined> {
  const waitingOrigins = await executor
    .selectDistinct({ origin: orders.origin })
    .from(orders)
    .where(IS_UNASSIGNED);
  const origins = waitingOrigins.map(({ origin }) => origin);
  if (origins.length === 0) return undefined;

  const candidates = await listOnDutyCouriers(executor, origins);
  const originFilters = origins.flatMap((origin) => {
    const availableLimits = candidates
      .filter(({ governorates }) => governorates.includes(origin))
      .map(calculateAvailableCashLimit);
    if (availableLimits.length === 0) return [];
    const fitsLimit = or(
      eq(orders.payMethod, 'wallet'),
      lte(orders.total, Math.max(...availableLimits))
    );
    return and(eq(orders.origin, origin), fitsLimit);
  });
  return originFilters.length === 0 ? undefined : and(IS_UNASSIGNED, or(...originFilters));
}

/** Assigns waiting orders, oldest first, in one transaction for each batch. */
export async function dispatchWaitingOrders(
  context: Context,
  { maxBatchCount = Infinity }: { maxBatchCount?: number } = {}
): Promise<void> {
  let lastOrderId: string | undefined;
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount += 1) {
    const isAssignable = await buildAssignableFilter(context.db);
    if (!isAssignable) return;

    const batch = await context.db
      .select({ id: orders.id })
      .from(orders)
      .where(and(isAssignable, lastOrderId ? gt(orders.id, lastOrderId) : undefined))
      .orderBy(orders.id)
      .limit(BATCH_SIZE);
    const orderIds = batch.map(({ id }) => id);
    await runTransaction(context, async (tx) => {
      const jobs = await lockAvailableJobs(
        tx,
        and(IS_UNASSIGNED, inArray(orders.id, orderIds)),
        BATCH_SIZE
      );
      await dispatchJobs(
        tx,
        jobs.sort((first, second) => first.order.number - second.order.number)
      );
    });
    if (orderIds.length < BATCH_SIZE) return;
    lastOrderId = orderIds.at(-1);
  }
}

function unassignOffDutyCourier(tx: Transaction, job: JobRows): JobRows {
  const { number } = job.order;
  notifyCourier(tx, getCourierId(job.order), {
    en: `Order ${number} is no longer your job, because you went off duty before picking it up`,
    ar: `لم يعد الطلب ${number} من مهامك، لأنك أصبحت غير متاح قبل استلامه`,
  });
  return unassignJob(tx, job, { canReturn: true });
}

/** An on-duty courier keeps an overdue job until another courier can take it. */
async function reassignOverdueBatch(tx: Transaction): Promise<number> {
  const dueJobs = await lockAvailableJobs(tx, lte(deliveries.reassignAt, tx.now), BATCH_SIZE);
  if (dueJobs.length === 0) return 0;

  const onDutyCouriers = await tx
    .select({ id: couriers.id })
    .from(couriers)
    .where(eq(couriers.onDuty, true));
  const retryAt = addMilliseconds(tx.now, REASSIGN_RETRY_MS);
  const overdueJobs: JobRows[] = [];
  for (const job of dueJobs) {
    // The order may have been cancelled since it was assigned.
    if (getJobStage(job) !== 'assigned') updateDelivery(tx, job, { reassignAt: null });
    else if (onDutyCouriers.some(({ id }) => id === job.order.courierId))
      overdueJobs.push(updateDelivery(tx, job, { reassignAt: retryAt }));
    else overdueJobs.push(unassignOffDutyCourier(tx, job));
  }
  await dispatchJobs(tx, overdueJobs);
  return dueJobs.length;
}

async function reassignOverdueJobs(context: Context): Promise<void> {
  let jobCount = BATCH_SIZE;
  while (jobCount === BATCH_SIZE) jobCount = await runTransaction(context, reassignOverdueBatch);
}

export const sweeps: Sweep[] = [
  { name: 'dispatch-waiting-orders', intervalMs: 2 * SECOND_MS, run: dispatchWaitingOrders },
  { name: 'reassign-overdue-jobs', intervalMs: 30 * SECOND_MS, run: reassignOverdueJobs },
];
