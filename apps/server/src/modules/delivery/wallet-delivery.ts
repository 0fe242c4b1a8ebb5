import {
  deliveryRefusals,
  type jobEndpoints,
  MAX_CODE_ATTEMPTS,
  type trackingEndpoints,
} from '@qamariya/contracts/delivery';

import { attachFiles } from '#modules/media';
import { isSameSecret, type RouteRequest, runTransaction, type Transaction } from '#platform';

import { matchOpenException, saveException, updateExceptions } from './exception-rows';
import {
  getCourierId,
  type JobRows,
  lockJobForAction,
  notifyCourier,
  notifyOrderParties,
  updateDelivery,
} from './job-rows';
import { completeDelivery } from './job-steps';

/** Call it before any write: a wrong code commits the transaction to keep its counter. */
export async function deliverWithCode(
  tx: Transaction,
  job: JobRows,
  handoverCode: string
): Promise<void> {
  const { order, delivery } = job;
  if (delivery.failedCodeCount >= MAX_CODE_ATTEMPTS) throw deliveryRefusals.handoverCodeLocked();

  if (!isSameSecret(handoverCode, order.handoverCode ?? '')) {
    const failedCodeCount = delivery.failedCodeCount + 1;
    const remainingAttempts = MAX_CODE_ATTEMPTS - failedCodeCount;
    updateDelivery(tx, job, { failedCodeCount });
    await tx.commitAndThrow(
      remainingAttempts > 0
        ? deliveryRefusals.wrongHandoverCode({ remainingAttempts })
        : deliveryRefusals.handoverCodeLocked()
    );
  }
  await completeDelivery(tx, order);
}

export function submitProof(
  request: RouteRequest<typeof jobEndpoints.submitProof>
): Promise<Record<string, never>> {
  const courierId = request.session.userId;
  const { photoRef } = request.body;

  return runTransaction(request.context, async (tx) => {
    const job = await lockJobForAction(tx, request, 'submit_proof');
    const { order } = job;
    if (order.payMethod === 'cod') throw deliveryRefusals.cashAmountRequired();

    await attachFiles(tx, { ownerId: courierId, visibility: 'private' }, [photoRef]);
    updateDelivery(tx, job, { proofPhotoRef: photoRef });
    saveException(tx, { kind: 'proof_photo', orderId: order.id, courierId, photoRef });
    const text = {
      en: `Did you receive order ${order.number}? The courier sent a photo for you to confirm`,
      ar: `هل استلمت طلبك ${order.number}؟ أرسل المندوب صورة للتسليم بانتظار تأكيدك`,
    };
    notifyOrderParties(tx, order, text, [order.buyerId]);
    return {};
  });
}

/** Flags the proof for the operator who decides it. The order and its money do not move. */
export function disputeProof(
  request: RouteRequest<typeof trackingEndpoints.disputeProof>
): Promise<Record<string, never>> {
  return runTransaction(request.context, async (tx) => {
    const { order } = await lockJobForAction(tx, request, 'dispute_proof');
    updateExceptions(tx, matchOpenException(order.id, 'proof_photo'), { isDisputed: true });
    notifyCourier(tx, getCourierId(order), {
      en: `The buyer says that order ${order.number} did not arrive. Our staff will look into it`,
      ar: `أفاد المشتري بأنه لم يستلم الطلب ${order.number}. سيراجع موظفونا الأمر`,
    });
    return {};
  });
}
