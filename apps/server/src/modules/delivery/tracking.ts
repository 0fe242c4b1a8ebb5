import {
  listJobActions,
  type Tracking,
  type trackingEndpoints,
} from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import { getFirstName } from '@qamariya/contracts/text';
import { and, eq, sql } from 'drizzle-orm';

import { readFileContent } from '#modules/media';
import { getOrderViewer, lockOrder } from '#modules/orders';
import { type FileReply, requireRow, type RouteRequest, runTransaction } from '#platform';
import { couriers, deliveries, deliveryExceptions as exceptions, trips } from '#schema/delivery';
import { users } from '#schema/identity';
import { files } from '#schema/media';
import { orders } from '#schema/orders';

import { getShortfall } from './cash-delivery';
import { updateCourier } from './courier-rows';
import { matchOpenException } from './exception-rows';
import { getJobStage, IS_OPEN_JOB } from './job-rows';

export async function getTracking({
  context,
  session,
  params,
}: RouteRequest<typeof trackingEndpoints.get>): Promise<Tracking> {
  const { order, delivery, vehicle, user, rating, isProofDisputed } = requireRow(
    await context.db
      .select({
        order: orders,
        delivery: deliveries,
        vehicle: couriers.vehicle,
        user: { fullName: users.fullName, phone: users.phone },
        rating: trips.rating,
        isProofDisputed: exceptions.isDisputed,
      })
      .from(orders)
      .leftJoin(deliveries, eq(deliveries.orderId, orders.id))
      .leftJoin(couriers, eq(couriers.id, orders.courierId))
      .leftJoin(users, eq(users.id, couriers.id))
      .leftJoin(trips, eq(trips.orderId, orders.id))
      .leftJoin(exceptions, matchOpenException(params.id, 'proof_photo'))
      .where(eq(orders.id, params.id))
  );
  const viewer = getOrderViewer(order, session);
  const stage = delivery && getJobStage({ order, delivery });

  return {
    stage,
    actions: stage ? listJobActions({ ...order, stage }, viewer) : [],
    courier: user &&
      vehicle && {
        firstName: getFirstName(user.fullName),
        phone: stage === 'closed' ? null : user.phone,
        vehicle,
      },
    attempts: delivery?.attempts ?? [],
    isProofDisputed: isProofDisputed ?? false,
    shortfall: getShortfall(order),
    canRate: viewer === 'buyer' && order.status === 'delivered',
    rating,
  };
}

export async function getProofPhoto({
  context,
  session,
  params,
}: RouteRequest<typeof trackingEndpoints.getProofPhoto>): Promise<FileReply> {
  const { file } = requireRow(
    await context.db
      .select({ file: files })
      .from(orders)
      .innerJoin(deliveries, eq(deliveries.orderId, orders.id))
      .innerJoin(files, eq(files.id, deliveries.proofPhotoRef))
      .where(and(eq(orders.id, params.id), eq(orders.buyerId, session.userId), IS_OPEN_JOB))
  );
  return { contentType: file.contentType, content: await readFileContent(context, file) };
}

/** A later rating of the same order replaces the earlier one. */
export function rateDelivery({
  context,
  session,
  params,
  body,
}: RouteRequest<typeof trackingEndpoints.rate>): Promise<Record<string, never>> {
  return runTransaction(context, async (tx) => {
    const order = await lockOrder(tx, params.id);
    if (getOrderViewer(order, session) !== 'buyer') throw commonRefusals.forbidden();
    if (order.status !== 'delivered') throw commonRefusals.invalidTransition();

    const trip = requireRow(await tx.select().from(trips).where(eq(trips.orderId, order.id)));
    tx.defer(tx.update(trips).set({ rating: body.rating }).where(eq(trips.id, trip.id)));
    updateCourier(tx, trip.courierId, {
      ratingSum: sql`${couriers.ratingSum} + ${body.rating - (trip.rating ?? 0)}`,
      ratingCount: sql`${couriers.ratingCount} + ${trip.rating === null ? 1 : 0}`,
    });
    return {};
  });
}
