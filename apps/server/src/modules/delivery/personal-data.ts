import { formatMoney } from '@qamariya/contracts/money';
import { and, eq, gt, inArray, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import { releaseFiles } from '#modules/media';
import type { ClosureBlocker, PersonalDataPolicy, Transaction } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import {
  courierCashMovements,
  couriers,
  deliveries,
  deliveryExceptions as exceptions,
  trips,
} from '#schema/delivery';
import { orders } from '#schema/orders';

import { findCourier } from './courier-rows';
import { lockDispatch } from './dispatch';
import { IS_PENDING, updateExceptions } from './exception-rows';

async function listCourierBlockers(tx: Transaction, userId: string): Promise<ClosureBlocker[]> {
  if ((await tx.$count(couriers, eq(couriers.id, userId))) === 0) return [];
  // No job can be assigned between this check and the closure.
  await lockDispatch(tx);
  const { openJobCount = 0, cashInHand = 0 } = (await findCourier(tx, userId)) ?? {};
  const openExceptionCount = await tx.$count(
    exceptions,
    and(eq(exceptions.courierId, userId), IS_PENDING)
  );

  const blockers: ClosureBlocker[] = [];
  if (openJobCount + openExceptionCount > 0)
    blockers.push({
      code: 'open_jobs',
      text: {
        en: 'You have delivery jobs that are not finished',
        ar: 'لديك مهام توصيل لم تكتمل بعد',
      },
      path: '/courier',
    });
  if (cashInHand > 0)
    blockers.push({
      code: 'courier_cash',
      text: {
        en: `Hand in the ${formatMoney(cashInHand, 'YER', 'en')} that you collected`,
        ar: `ورّد عهدتك النقدية البالغة ${formatMoney(cashInHand, 'YER', 'ar')}`,
      },
      path: '/courier/cash',
    });
  return blockers;
}

/** An operator may yet pay the cash of a pending conflict to the buyer or the trader. */
async function listConflictBlockers(tx: Transaction, userId: string): Promise<ClosureBlocker[]> {
  const rows = await tx
    .selectDistinct({ id: orders.id, number: orders.number })
    .from(exceptions)
    .innerJoin(orders, eq(orders.id, exceptions.orderId))
    .where(
      and(
        IS_PENDING,
        eq(exceptions.kind, 'conflict'),
        gt(exceptions.amount, 0),
        or(eq(orders.buyerId, userId), eq(orders.traderId, userId))
      )
    );
  return rows.map(({ id, number }) => ({
    code: 'unmatched_cash',
    text: {
      en: `Our staff are still reviewing the cash paid for order ${number}`,
      ar: `ما زال موظفونا يراجعون المبلغ المدفوع نقداً للطلب ${number}`,
    },
    path: `/orders/${id}`,
  }));
}

async function eraseExceptionDetails(tx: Transaction, filter: SQL): Promise<void> {
  const photos = await tx
    .select({ id: sql<string>`${exceptions.photoRef}` })
    .from(exceptions)
    .where(and(filter, isNotNull(exceptions.photoRef)));
  releaseFiles(
    tx,
    photos.map(({ id }) => id)
  );
  updateExceptions(tx, filter, { photoRef: null, reason: null });
}

export const personalData: PersonalDataPolicy = {
  name: 'delivery',
  tables: [couriers, deliveries, trips, courierCashMovements, exceptions],

  exportData: async (executor, user) => ({
    courier: (await findCourier(executor, user.id)) ?? null,
    trips: streamRows(
      executor.select().from(trips),
      getCreationKey(trips),
      eq(trips.courierId, user.id)
    ),
    cashMovements: streamRows(
      executor.select().from(courierCashMovements),
      { id: courierCashMovements.id },
      eq(courierCashMovements.courierId, user.id)
    ),
    exceptions: await executor.select().from(exceptions).where(eq(exceptions.courierId, user.id)),
    receivedDeliveries: streamRows(
      executor
        .select({
          ...getCreationKey(orders),
          number: orders.number,
          attempts: deliveries.attempts,
          rating: trips.rating,
        })
        .from(orders)
        .innerJoin(deliveries, eq(deliveries.orderId, orders.id))
        .leftJoin(trips, eq(trips.orderId, orders.id)),
      getCreationKey(orders),
      eq(orders.buyerId, user.id)
    ),
  }),

  listClosureBlockers: async (tx, user) => [
    ...(await listCourierBlockers(tx, user.id)),
    ...(await listConflictBlockers(tx, user.id)),
  ],

  listSharedRecords: (tx, user) =>
    tx
      .select({ id: exceptions.id })
      .from(exceptions)
      .innerJoin(orders, eq(orders.id, exceptions.orderId))
      .where(eq(orders.buyerId, user.id)),

  async eraseData(tx, user) {
    // Attempt notes and proof photos describe the buyer and their home.
    const purchaseIds = tx
      .select({ id: orders.id })
      .from(orders)
      .where(eq(orders.buyerId, user.id));
    const attemptsWithoutNotes = sql`(select coalesce(jsonb_agg(attempt || '{"note": ""}'), '[]')
      from jsonb_array_elements(${deliveries.attempts}) attempt)`;
    await tx
      .update(deliveries)
      .set({ attempts: attemptsWithoutNotes, proofPhotoRef: null })
      .where(inArray(deliveries.orderId, purchaseIds));
    await eraseExceptionDetails(tx, inArray(exceptions.orderId, purchaseIds));
    await eraseExceptionDetails(tx, eq(exceptions.courierId, user.id));
    await tx.delete(couriers).where(eq(couriers.id, user.id));
  },
};
