import {
  type exceptionEndpoints,
  exceptionQueue,
  listJobActions,
  type Resolution,
  RESOLUTIONS,
} from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import { isolateText, localizeText } from '@qamariya/contracts/language';
import { eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { fundEscrow } from '#modules/orders';
import { assertCanDecide, type Decision } from '#modules/queues';
import { requireRow, type RouteRequest, runTransaction, type Transaction } from '#platform';
import { deliveryExceptions as exceptions } from '#schema/delivery';

import { getShortfall } from './cash-delivery';
import { recordCashMovement, reverseReportedCash } from './cash-movements';
import { closeExceptions, type ExceptionRow } from './exception-rows';
import { getJobStage, type JobRows, lockJob, notifyCourier, updateDelivery } from './job-rows';
import { completeDelivery } from './job-steps';
import { applyReport, coverShortfall, payTrader, refundBuyer } from './resolve-conflict';

export function listResolutions(
  { kind, status, amount }: ExceptionRow,
  job: JobRows
): Resolution[] {
  if (status !== 'pending') return [];
  if (kind === 'short_cash') return ['charge_courier', 'charge_company'];
  if (kind === 'proof_photo') return ['confirm_delivery', 'reject_proof'];

  const { order } = job;
  const canReassign = listJobActions({ ...order, stage: getJobStage(job) }, 'operator').includes(
    'assign'
  );
  if (canReassign) return ['apply_report', 'dismiss_report'];
  if (amount === 0) return ['dismiss_report'];
  if (getShortfall(order) > 0) return ['cover_shortfall', 'dismiss_report'];
  return order.status === 'cancelled'
    ? ['pay_trader', 'refund_buyer', 'dismiss_report']
    : ['refund_buyer', 'dismiss_report'];
}

async function applyResolution(
  tx: Transaction,
  resolution: Resolution,
  exception: ExceptionRow,
  job: JobRows
): Promise<unknown> {
  const { order } = job;
  const { courierId, orderId, amount } = exception;
  switch (resolution) {
    case 'charge_company':
      return fundEscrow(tx, order, { source: 'company_loss', amount });
    case 'charge_courier':
      recordCashMovement(tx, { kind: 'charge', courierId, orderId, amount });
      return fundEscrow(tx, order, { source: 'courier_charge', courierId, amount });
    case 'confirm_delivery':
      return completeDelivery(tx, order);
    case 'reject_proof':
      return updateDelivery(tx, job, { proofPhotoRef: null });
    case 'apply_report':
      return applyReport(tx, exception, job);
    case 'pay_trader':
      return payTrader(tx, exception, order);
    case 'cover_shortfall':
      return coverShortfall(tx, exception, order);
    case 'refund_buyer':
      return refundBuyer(tx, exception, order);
    case 'dismiss_report':
      return reverseReportedCash(tx, exception);
    default:
      throw new Error(`Resolution ${resolution} cannot be chosen by an operator`);
  }
}

/** Closes an exception with the first open resolution for which `isChosen` holds. */
export async function resolveException(
  tx: Transaction,
  decision: Omit<Decision, 'status'>,
  isChosen: (resolution: Resolution) => boolean
): Promise<{ subjectUserId: string }> {
  const { id, reason, version } = decision;
  const matchesId = eq(exceptions.id, id);
  const { orderId } = requireRow(
    await tx.select({ orderId: exceptions.orderId }).from(exceptions).where(matchesId)
  );
  // The lock on the order guards its exceptions, so the exception is read again under it.
  const job = await lockJob(tx, orderId);
  const exception = requireRow(await tx.select().from(exceptions).where(matchesId));
  const { buyerId, traderId, number } = job.order;
  assertCanDecide(decision, {
    isOpen: exception.status === 'pending',
    involvedUserIds: [exception.courierId, buyerId, traderId],
  });

  const resolution = listResolutions(exception, job).find(isChosen);
  const hasAmountChanged = version !== undefined && version !== String(exception.amount);
  if (!resolution || hasAmountChanged) throw commonRefusals.invalidTransition();

  // The exception closes last, because a cash delivery reverses only a pending conflict.
  await applyResolution(tx, resolution, exception, job);
  closeExceptions(tx, matchesId, resolution, reason);
  const { label } = RESOLUTIONS[resolution];
  const reasonSuffix = localizeText((language) =>
    reason ? `. ${isolateText(reason, language)}` : ''
  );
  notifyCourier(tx, exception.courierId, {
    en: `Decision on order ${number}: ${label.en}${reasonSuffix.en}`,
    ar: `القرار بشأن الطلب ${number}: ${label.ar}${reasonSuffix.ar}`,
  });
  return { subjectUserId: exception.courierId };
}

export function chooseResolution({
  context,
  session,
  params,
  body,
}: RouteRequest<typeof exceptionEndpoints.resolve>): Promise<Record<string, never>> {
  const { resolution, reason, version } = body;
  const operatorId = session.userId;
  return runTransaction(context, async (tx) => {
    const { subjectUserId } = await resolveException(
      tx,
      { id: params.id, operatorId, reason, version },
      (candidate) => candidate === resolution
    );
    recordAudit(tx, {
      operatorId,
      action: `${exceptionQueue.name}.${resolution}`,
      summary: localizeText(
        (language) =>
          `${exceptionQueue.title[language]}: ${RESOLUTIONS[resolution].label[language]}`
      ),
      subjectUserId,
      refId: params.id,
      detail: reason,
    });
    return {};
  });
}
