import { calculateAvailableCashLimit, type Courier } from '@qamariya/contracts/delivery';
import type { Governorate } from '@qamariya/contracts/geography';
import { addMilliseconds, MINUTE_MS } from '@qamariya/contracts/time';
import { and, arrayOverlaps, asc, eq, sql } from 'drizzle-orm';

import { type OrderRow, setOrderCourier } from '#modules/orders';
import { getSettings } from '#modules/settings';
import { type Executor, requireRow, type Transaction } from '#platform';
import { couriers, deliveries } from '#schema/delivery';

import { selectCouriers } from './courier-rows';
import {
  getCashDue,
  type JobRows,
  notifyCourier,
  notifyOrderParties,
  updateDelivery,
} from './job-rows';

/**
 * Serializes assignments across servers, so that each one sees the loads that the last one left.
 * Lock the orders first: the holder of this lock must never wait for an order.
 */
export async function lockDispatch(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('dispatch'))`);
}

/** The courier whose last delivery is the oldest comes first, and so wins a tie. */
export function listOnDutyCouriers(
  executor: Executor,
  governorates: Governorate[]
): Promise<Courier[]> {
  return selectCouriers(executor, {
    filter: and(eq(couriers.onDuty, true), arrayOverlaps(couriers.governorates, governorates)),
    orderBy: [sql`${couriers.lastDeliveredAt} nulls first`, asc(couriers.id)],
  });
}

function isEligible(courier: Courier, { order, delivery }: JobRows): boolean {
  const excludedIds = [
    order.buyerId,
    order.traderId,
    order.courierId,
    ...delivery.excludedCourierIds,
  ];
  return (
    courier.governorates.includes(order.origin) &&
    getCashDue(order) <= calculateAvailableCashLimit(courier) &&
    !excludedIds.includes(courier.id)
  );
}

function chooseCourier(candidates: readonly Courier[], job: JobRows): Courier | undefined {
  const [leastLoadedCourier] = candidates
    .filter((courier) => isEligible(courier, job))
    .sort((first, second) => first.openJobCount - second.openJobCount);
  return leastLoadedCourier;
}

async function calculatePickupDeadline(tx: Transaction): Promise<Date> {
  const { jobPickupMinutes } = await getSettings(tx);
  return addMilliseconds(tx.now, jobPickupMinutes * MINUTE_MS);
}

/** Removes the job's courier. Unless `canReturn`, automatic dispatch never chooses them again. */
export function unassignJob(tx: Transaction, job: JobRows, { canReturn = false } = {}): JobRows {
  const { courierId } = job.order;
  if (courierId === null) return job;
  const order = setOrderCourier(tx, job.order, null);
  const { formerCourierIds, excludedCourierIds } = job.delivery;
  const changes = {
    formerCourierIds: [...formerCourierIds, courierId],
    excludedCourierIds: canReturn ? excludedCourierIds : [...excludedCourierIds, courierId],
    reassignAt: null,
  };
  return updateDelivery(tx, { ...job, order }, changes);
}

/** Moves a job to `courierId` and notifies everyone concerned. The caller checks eligibility. */
export async function assignJob(
  tx: Transaction,
  job: JobRows,
  courierId: string
): Promise<JobRows> {
  const { number, courierId: previousCourierId } = job.order;
  if (previousCourierId === courierId) return job;
  if (previousCourierId !== null) {
    notifyCourier(tx, previousCourierId, {
      en: `Order ${number} went to another courier`,
      ar: `نُقل الطلب ${number} إلى مندوب آخر`,
    });
  }

  const { order, delivery } = unassignJob(tx, job);
  const assignedJob = { order: setOrderCourier(tx, order, courierId), delivery };
  notifyCourier(tx, courierId, {
    en: `New job: order ${number}`,
    ar: `مهمة جديدة: الطلب ${number}`,
  });
  notifyOrderParties(tx, order, {
    en: `A courier was assigned to order ${number}`,
    ar: `تم تكليف مندوب بتوصيل الطلب ${number}`,
  });
  if (order.status !== 'ready') return assignedJob;

  const deadline = await calculatePickupDeadline(tx);
  return updateDelivery(tx, assignedJob, { dueAt: deadline, reassignAt: deadline });
}

/** Assigns each locked, ready job that has an eligible courier, and leaves the others unchanged. */
export async function dispatchJobs(tx: Transaction, jobs: readonly JobRows[]): Promise<void> {
  if (jobs.length === 0) return;
  await lockDispatch(tx);
  const candidates = await listOnDutyCouriers(tx, [
    ...new Set(jobs.map(({ order }) => order.origin)),
  ]);

  for (const job of jobs) {
    const courier = chooseCourier(candidates, job);
    if (!courier) continue;
    courier.openJobCount += 1;
    courier.cashToCollect += getCashDue(job.order);
    await assignJob(tx, job, courier.id);
  }
}

/** Creates the job of an order that has just become ready, and assigns it if a courier is free. */
export async function createJob(tx: Transaction, order: OrderRow): Promise<void> {
  const dueAt = await calculatePickupDeadline(tx);
  const delivery = requireRow(
    await tx.insert(deliveries).values({ orderId: order.id, dueAt }).returning()
  );
  await dispatchJobs(tx, [{ order, delivery }]);
}
