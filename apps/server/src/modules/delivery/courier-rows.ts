import type { Courier } from '@qamariya/contracts/delivery';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { type Executor, requireRow, type Transaction } from '#platform';
import { couriers } from '#schema/delivery';
import { users } from '#schema/identity';
import { orders } from '#schema/orders';

import { IS_OPEN_JOB } from './job-rows';

/** Selects couriers with their load, which is summed from their open orders. */
export function selectCouriers(
  executor: Executor,
  { filter, orderBy = [], limit }: { filter: SQL | undefined; orderBy?: SQL[]; limit?: number }
): Promise<Courier[]> {
  const load = executor
    .select({
      openJobCount: count().as('open_job_count'),
      cashToCollect:
        sql`coalesce(sum(${orders.total}) filter (where ${orders.payMethod} = 'cod'), 0)`
          .mapWith(Number)
          .as('cash_to_collect'),
    })
    .from(orders)
    .where(and(eq(orders.courierId, couriers.id), IS_OPEN_JOB))
    .as('load');
  const query = executor
    .select({
      id: couriers.id,
      fullName: users.fullName,
      phone: users.phone,
      status: couriers.status,
      reason: couriers.reason,
      governorates: couriers.governorates,
      vehicle: couriers.vehicle,
      onDuty: couriers.onDuty,
      cashLimit: couriers.cashLimit,
      cashInHand: couriers.cashInHand,
      cashToCollect: load.cashToCollect,
      openJobCount: load.openJobCount,
      deliveredCount: couriers.deliveredCount,
      rating: sql<
        number | null
      >`${couriers.ratingSum}::float8 / nullif(${couriers.ratingCount}, 0)`,
      ratingCount: couriers.ratingCount,
    })
    .from(couriers)
    .innerJoin(users, eq(users.id, couriers.id))
    .crossJoinLateral(load)
    .where(filter)
    .orderBy(...orderBy);
  return limit === undefined ? query : query.limit(limit);
}

export async function findCourier(
  executor: Executor,
  courierId: string
): Promise<Courier | undefined> {
  const [courier] = await selectCouriers(executor, { filter: eq(couriers.id, courierId) });
  return courier;
}

/** Lock order: user, order, courier, wallet. */
export async function lockCourier(
  tx: Transaction,
  courierId: string
): Promise<typeof couriers.$inferSelect> {
  return requireRow(
    await tx.select().from(couriers).where(eq(couriers.id, courierId)).for('no key update')
  );
}

export function updateCourier(
  tx: Transaction,
  courierId: string,
  changes: PgUpdateSetSource<typeof couriers>
): void {
  tx.defer(tx.update(couriers).set(changes).where(eq(couriers.id, courierId)));
}
