import {
  type BoardView,
  calculateAvailableCashLimit,
  type Courier,
  deliveryRefusals,
  type dispatchEndpoints,
} from '@qamariya/contracts/delivery';
import { idSchema, type Page } from '@qamariya/contracts/http';
import { queueRefusals } from '@qamariya/contracts/queues';
import { and, count, desc, eq, inArray, isNotNull, lt, min, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { recordAudit } from '#modules/audit';
import { buildUserSearch } from '#modules/identity';
import { buildNumberSearch } from '#modules/orders';
import {
  buildPage,
  type Context,
  decodeCursor,
  encodeCursor,
  type Queue,
  requireRow,
  type RouteReply,
  type RouteRequest,
  runTransaction,
} from '#platform';
import { couriers, deliveries } from '#schema/delivery';
import { orders } from '#schema/orders';

import { findCourier, selectCouriers } from './courier-rows';
import { assignJob, lockDispatch } from './dispatch';
import { getCashDue, IS_OPEN_JOB, IS_UNASSIGNED, lockJobForAction } from './job-rows';
import { listOpenJobs } from './list-jobs';

type ListJobs = typeof dispatchEndpoints.listJobs;

const courierCursorSchema = z.tuple([z.boolean(), idSchema]);

function buildViewFilter(view: BoardView, now: Date): SQL {
  return {
    unassigned: IS_UNASSIGNED,
    active: isNotNull(orders.courierId),
    late: lt(deliveries.dueAt, now),
    failed: sql`${deliveries.attempts} <> '[]'`,
  }[view];
}

export async function countBoardJobs({ db, clock }: Context): Promise<Record<BoardView, number>> {
  const countView = (view: BoardView): SQL<number> =>
    sql`count(*) filter (where ${buildViewFilter(view, clock.now())})`.mapWith(Number);
  return requireRow(
    await db
      .select({
        unassigned: countView('unassigned'),
        active: countView('active'),
        late: countView('late'),
        failed: countView('failed'),
      })
      .from(orders)
      .innerJoin(deliveries, eq(deliveries.orderId, orders.id))
      .where(IS_OPEN_JOB)
  );
}

/** Counts the orders without a courier beside the other queues. The board has its own routes. */
export const unassignedQueue: Queue = {
  name: 'dispatch',
  routes: [],
  summarize: async (executor) =>
    requireRow(
      await executor
        .select({ openCount: count(), oldestAt: min(orders.readyAt) })
        .from(orders)
        .where(IS_UNASSIGNED)
    ),
};

export function listBoardJobs(request: RouteRequest<ListJobs>): Promise<RouteReply<ListJobs>> {
  const { q, view } = request.query;
  const filter = q
    ? (buildNumberSearch(q) ?? sql`false`)
    : buildViewFilter(view, request.context.clock.now());
  return listOpenJobs(request, 'operator', filter);
}

export async function listBoardCouriers({
  context,
  query,
}: RouteRequest<typeof dispatchEndpoints.listCouriers>): Promise<Page<Courier>> {
  const cursor = query.cursor ? decodeCursor(query.cursor, courierCursorSchema) : undefined;
  const rows = await selectCouriers(context.db, {
    filter: and(
      inArray(couriers.status, ['approved', 'suspended']),
      buildUserSearch(query.q),
      cursor && sql`(${couriers.onDuty}, ${couriers.id}) < (${cursor[0]}, ${cursor[1]})`
    ),
    orderBy: [desc(couriers.onDuty), desc(couriers.id)],
    limit: query.limit + 1,
  });
  return buildPage(rows, query.limit, ({ onDuty, id }) => encodeCursor([onDuty, id]));
}

/** An operator overrides duty, governorates and earlier declines, but not the cash limit. */
export function assignManually(
  request: RouteRequest<typeof dispatchEndpoints.assign>
): Promise<Record<string, never>> {
  const operatorId = request.session.userId;
  const { courierId } = request.body;
  if (courierId === operatorId) throw queueRefusals.ownCase();

  return runTransaction(request.context, async (tx) => {
    const job = await lockJobForAction(tx, request, 'assign');
    const { order } = job;
    if (order.courierId === courierId) return {};

    await lockDispatch(tx);
    const courier = await findCourier(tx, courierId);
    if (courier?.status !== 'approved' || [order.buyerId, order.traderId].includes(courierId))
      throw deliveryRefusals.courierNotEligible();
    const available = calculateAvailableCashLimit(courier);
    if (getCashDue(order) > available) throw deliveryRefusals.cashLimitExceeded({ available });

    await assignJob(tx, job, courierId);
    recordAudit(tx, {
      operatorId,
      action: 'dispatch.assign',
      summary: {
        en: `Assigned order ${order.number} to a courier`,
        ar: `إسناد الطلب ${order.number} إلى مندوب`,
      },
      subjectUserId: courierId,
      refId: order.id,
    });
    return {};
  });
}
