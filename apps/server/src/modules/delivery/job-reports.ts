import {
  type AttemptInput,
  type jobEndpoints,
  listJobActions,
  type ReportedAction,
} from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import { and, ne } from 'drizzle-orm';

import { type IdempotentRequest, postEntries, runIdempotent } from '#modules/ledger';
import type { OrderRow } from '#modules/orders';
import { type RouteReply, type RouteRequest, runTransaction, type Transaction } from '#platform';
import { deliveryExceptions as exceptions } from '#schema/delivery';

import {
  assertValidCash,
  deliverForCash,
  getShortfall,
  recordRemainingCash,
} from './cash-delivery';
import { recordCashMovement } from './cash-movements';
import { dispatchJobs, unassignJob } from './dispatch';
import { matchReportedDelivery, saveException } from './exception-rows';
import { getJobStage, type JobRows, lockJob, lockJobForAction, notifyCourier } from './job-rows';
import { pickUpJob, recordAttempt } from './job-steps';

type ReportReply = RouteReply<typeof jobEndpoints.reportPickup>;

interface Report {
  action: ReportedAction;
  /** Set for a cash delivery. */
  codCollected?: number;
  attemptReason?: AttemptInput['reason'];
  apply: (tx: Transaction, job: JobRows) => Promise<unknown> | void;
}

/** Sends a report to the operators and books its cash as the courier's debt, once. */
async function recordConflict(
  tx: Transaction,
  order: OrderRow,
  courierId: string,
  { action: reportedAction, codCollected: amount = 0, attemptReason }: Report
): Promise<void> {
  const orderId = order.id;
  const isReportedDelivery = and(
    matchReportedDelivery(orderId, courierId),
    ne(exceptions.status, 'rejected')
  );
  if ((await tx.$count(exceptions, isReportedDelivery)) > 0) return;

  saveException(tx, {
    kind: 'conflict',
    orderId,
    courierId,
    reportedAction,
    amount,
    attemptReason,
  });
  notifyCourier(tx, courierId, {
    en: `Order ${order.number} changed before your update arrived. Our staff will review it`,
    ar: `تغيّر وضع الطلب ${order.number} قبل وصول تحديثك. سيراجعه موظفونا`,
  });
  if (amount === 0) return;
  recordCashMovement(tx, { kind: 'collection', courierId, orderId, amount });
  postEntries(tx, {
    kind: 'cash_collection',
    refId: orderId,
    currency: 'YER',
    entries: [
      { account: 'courier_cash', ownerId: courierId, amount: -amount },
      { account: 'unmatched_cash', amount },
    ],
  });
}

/** Handles a report of a step that the courier's own job has passed, such as a second pickup. */
async function applyRepeatedReport(
  tx: Transaction,
  order: OrderRow,
  { action, codCollected = 0 }: Report
): Promise<void> {
  const isRepeated = action === 'pick_up' || (action === 'deliver' && order.status === 'delivered');
  if (!isRepeated) throw commonRefusals.invalidTransition();
  if (getShortfall(order) > 0 && codCollected > (order.codCollected ?? 0))
    await recordRemainingCash(tx, order, codCollected);
}

function processReport(
  request: IdempotentRequest & { params: { id: string } },
  report: Report
): Promise<ReportReply> {
  return runIdempotent(request, {
    async execute(tx, courier): Promise<ReportReply> {
      const job = await lockJob(tx, request.params.id);
      const { order, delivery } = job;
      const isOwnJob = order.courierId === courier.id;
      if (!isOwnJob && !delivery.formerCourierIds.includes(courier.id))
        throw commonRefusals.notFound();
      if (report.codCollected !== undefined) assertValidCash(order, report.codCollected);

      // The pickup is missing when it was itself a conflict and the job then came back.
      const lacksPickup = order.status === 'ready' && report.action !== 'pick_up';
      if (!isOwnJob || order.status === 'cancelled' || lacksPickup) {
        await recordConflict(tx, order, courier.id, report);
        return { outcome: 'conflict' };
      }

      const actions = listJobActions({ ...order, stage: getJobStage(job) }, 'courier');
      if (actions.includes(report.action)) await report.apply(tx, job);
      else await applyRepeatedReport(tx, order, report);
      return { outcome: 'applied' };
    },
  });
}

export function reportPickup(
  request: RouteRequest<typeof jobEndpoints.reportPickup>
): Promise<ReportReply> {
  return processReport(request, { action: 'pick_up', apply: pickUpJob });
}

export function reportAttempt(
  request: RouteRequest<typeof jobEndpoints.reportAttempt>
): Promise<ReportReply> {
  return processReport(request, {
    action: 'record_attempt',
    attemptReason: request.body.reason,
    apply: (tx, job) => recordAttempt(tx, job, request.body),
  });
}

export function reportCashDelivery(
  request: RouteRequest<typeof jobEndpoints.reportCashDelivery>
): Promise<ReportReply> {
  const { codCollected } = request.body;
  return processReport(request, {
    action: 'deliver',
    codCollected,
    apply: (tx, { order }) => deliverForCash(tx, order, codCollected),
  });
}

export function declineJob(
  request: RouteRequest<typeof jobEndpoints.decline>
): Promise<Record<string, never>> {
  return runTransaction(request.context, async (tx) => {
    const job = await lockJobForAction(tx, request, 'decline');
    await dispatchJobs(tx, [unassignJob(tx, job)]);
    return {};
  });
}
