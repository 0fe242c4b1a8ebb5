import {
  type jobEndpoints,
  type jobSchema,
  listJobActions,
  MAX_CODE_ATTEMPTS,
} from '@qamariya/contracts/delivery';
import type { Page, PageQuery } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import type { Address, OrderViewer } from '@qamariya/contracts/orders';
import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { selectUserName } from '#modules/identity';
import { buildPage, type Context, type RouteReply, type RouteRequest } from '#platform';
import { shops } from '#schema/catalog';
import { deliveries, trips } from '#schema/delivery';
import { orders } from '#schema/orders';

import { getCashDue, getJobStage, IS_OPEN_JOB } from './job-rows';

type ListHistory = typeof jobEndpoints.listHistory;

/** Lists open jobs only, so a buyer's address is never shown after the job ends. */
export async function listOpenJobs(
  { context, query, language }: { context: Context; query: PageQuery; language: Language },
  viewer: OrderViewer,
  filter: SQL | undefined
): Promise<Page<z.output<typeof jobSchema>>> {
  const rows = await context.db
    .select({
      order: orders,
      delivery: deliveries,
      shopName: shops.name,
      pickup: {
        governorate: shops.governorate,
        district: shops.district,
        landmark: shops.landmark,
        phone: shops.phone,
      },
      buyerName: selectUserName(orders.buyerId, language),
      // An open order blocks erasure, so its address is never null.
      dropOff: sql<Address>`${orders.address}`,
      courierName: selectUserName(orders.courierId, language),
    })
    .from(orders)
    .innerJoin(deliveries, eq(deliveries.orderId, orders.id))
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .where(and(IS_OPEN_JOB, filter, query.cursor ? gt(orders.id, query.cursor) : undefined))
    .orderBy(orders.id)
    .limit(query.limit + 1);

  const jobs = rows.map(({ order, delivery, ...details }) => {
    const { id, number, note, items, payMethod, courierPay, courierId, pickedUpAt } = order;
    const stage = getJobStage({ order, delivery });
    return {
      ...details,
      id,
      number,
      note,
      items,
      payMethod,
      courierPay,
      courierId,
      pickedUpAt,
      stage,
      actions: listJobActions({ stage, payMethod }, viewer),
      cashDue: getCashDue(order),
      attempts: delivery.attempts,
      remainingCodeAttempts: MAX_CODE_ATTEMPTS - delivery.failedCodeCount,
      dueAt: delivery.dueAt,
    };
  });
  return buildPage(jobs, query.limit, (job) => job.id);
}

export async function listTrips({
  context,
  session,
  query,
}: RouteRequest<ListHistory>): Promise<RouteReply<ListHistory>> {
  const isAfterCursor = query.cursor
    ? sql`(${trips.createdAt}, ${trips.id}) < (select created_at, id from ${trips} previous where previous.id = ${query.cursor})`
    : undefined;
  const rows = await context.db
    .select({
      id: trips.id,
      number: orders.number,
      shopName: shops.name,
      destination: orders.destination,
      outcome: trips.outcome,
      earning: trips.earning,
      rating: trips.rating,
      createdAt: trips.createdAt,
    })
    .from(trips)
    .innerJoin(orders, eq(orders.id, trips.orderId))
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .where(and(eq(trips.courierId, session.userId), isAfterCursor))
    .orderBy(desc(trips.createdAt), desc(trips.id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (trip) => trip.id);
}
