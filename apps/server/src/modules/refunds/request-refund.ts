import { commonRefusals } from '@qamariya/contracts/http';
import { getLineKey, type OrderLine } from '@qamariya/contracts/orders';
import { isRefundOpen, type refundEndpoints, refundRefusals } from '@qamariya/contracts/refunds';
import { addMilliseconds, HOUR_MS } from '@qamariya/contracts/time';
import { eq } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import { attachFiles } from '#modules/media';
import { lockOrder, type OrderRow } from '#modules/orders';
import { getSettings } from '#modules/settings';
import {
  createId,
  requireRow,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';
import { refunds } from '#schema/refunds';

import { checkEligibility } from './eligibility';
import { priceRefund } from './refund-amounts';
import { notifyRefundStatus } from './refund-notices';
import { presentRefund, type RefundReply, selectOrderRefunds } from './refund-rows';

type RefundRequest = RouteRequest<typeof refundEndpoints.create>;

function selectRequestedLines(
  refundableLines: OrderLine[],
  requestedItems: RefundRequest['body']['items']
): OrderLine[] {
  if (!requestedItems) return refundableLines;
  return requestedItems.map((item) => {
    const line = refundableLines.find((candidate) => getLineKey(candidate) === getLineKey(item));
    if (!line || item.qty > line.qty) throw refundRefusals.exceedsOrder();
    return { ...line, qty: item.qty };
  });
}

export function requestRefund({
  context,
  session,
  params,
  body,
}: RefundRequest): Promise<RefundReply> {
  return runTransaction(context, async (tx) => {
    const order = await lockOrder(tx, params.id);
    if (order.buyerId !== session.userId) throw commonRefusals.notFound();

    const previousRefunds = await selectOrderRefunds(tx, order.id);
    const { refundable, refusal } = await checkEligibility(tx, order, previousRefunds, tx.now);
    if (refusal) throw refusal;
    // The trader's account cannot close between the check and the insert.
    await lockUser(tx, order.traderId);

    const items = selectRequestedLines(refundable.items, body.items);
    const { refundResponseHours } = await getSettings(tx);
    await attachFiles(tx, { ownerId: order.buyerId, visibility: 'private' }, body.photos);
    const refund = requireRow(
      await tx
        .insert(refunds)
        .values({
          id: createId(),
          orderId: order.id,
          orderNumber: order.number,
          buyerId: order.buyerId,
          traderId: order.traderId,
          status: 'requested',
          items,
          ...priceRefund(order, previousRefunds, items),
          reason: body.reason,
          photos: body.photos,
          escalatesAt: addMilliseconds(tx.now, refundResponseHours * HOUR_MS),
          createdAt: tx.now,
        })
        .returning()
    );
    notifyRefundStatus(tx, refund, 'buyer');
    return presentRefund(refund, 'buyer');
  });
}

/** Raises an open request that was capped by an earlier, lower `codCollected` of `order`. */
export async function repriceOpenRefund(tx: Transaction, order: OrderRow): Promise<void> {
  const orderRefunds = await selectOrderRefunds(tx, order.id);
  const refund = orderRefunds.find(isRefundOpen);
  if (!refund) return;
  const amounts = priceRefund(order, orderRefunds, refund.items);
  tx.defer(tx.update(refunds).set(amounts).where(eq(refunds.id, refund.id)));
}
