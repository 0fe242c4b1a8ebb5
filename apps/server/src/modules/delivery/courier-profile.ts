import {
  type courierEndpoints,
  type CourierProfile,
  deliveryRefusals,
} from '@qamariya/contracts/delivery';
import { addDays, getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import { assertVerified, lockUser } from '#modules/identity';
import { getSettings } from '#modules/settings';
import {
  buildSum,
  type Context,
  createId,
  requireRow,
  type RouteRequest,
  runTransaction,
} from '#platform';
import { couriers, trips } from '#schema/delivery';

import { findCourier, lockCourier, updateCourier } from './courier-rows';
import { dispatchWaitingOrders } from './dispatch-sweeps';

async function sumEarnings(
  { db, clock }: Context,
  courierId: string
): Promise<CourierProfile['earnings']> {
  const today = getAdenDate(clock.now());
  const isToday = gte(trips.createdAt, getAdenDayStart(today));
  return requireRow(
    await db
      .select({
        today: sql`coalesce(sum(${trips.earning}) filter (where ${isToday}), 0)`.mapWith(Number),
        lastSevenDays: buildSum(trips.earning),
      })
      .from(trips)
      .where(
        and(
          eq(trips.courierId, courierId),
          gte(trips.createdAt, getAdenDayStart(addDays(today, -6)))
        )
      )
  );
}

export async function getCourierProfile(context: Context, userId: string): Promise<CourierProfile> {
  const [courier, earnings] = await Promise.all([
    findCourier(context.db, userId),
    sumEarnings(context, userId),
  ]);
  return { courier: courier ?? null, earnings };
}

/** Replaces a pending or rejected application. */
export async function submitApplication({
  context,
  session,
  body,
}: RouteRequest<typeof courierEndpoints.apply>): Promise<CourierProfile> {
  await runTransaction(context, async (tx) => {
    assertVerified(await lockUser(tx, session.userId));
    const { courierCashLimit } = await getSettings(tx);
    const application = {
      ...body,
      applicationId: createId(),
      status: 'pending',
      reason: null,
      cashLimit: courierCashLimit,
      appliedAt: tx.now,
    } as const;
    const savedRows = await tx
      .insert(couriers)
      .values({ ...application, id: session.userId })
      .onConflictDoUpdate({
        target: couriers.id,
        set: application,
        setWhere: inArray(couriers.status, ['pending', 'rejected']),
      })
      .returning({ id: couriers.id });
    if (savedRows.length === 0) throw deliveryRefusals.alreadyCourier();
  });
  return getCourierProfile(context, session.userId);
}

export async function updateCourierProfile({
  context,
  session,
  body,
}: RouteRequest<typeof courierEndpoints.update>): Promise<CourierProfile> {
  await runTransaction(context, async (tx) => {
    const { status, onDuty } = await lockCourier(tx, session.userId);
    if (status !== 'approved') throw deliveryRefusals.courierSuspended();
    updateCourier(tx, session.userId, { onDuty, ...body });
  });
  // One batch shows waiting jobs at once. The sweep takes the rest of a long backlog.
  await dispatchWaitingOrders(context, { maxBatchCount: 1 });
  return getCourierProfile(context, session.userId);
}
