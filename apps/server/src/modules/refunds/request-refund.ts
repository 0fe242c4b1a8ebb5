import { commonRefusals } from '@qamariya/contracts/http';
import { getLineKey, type OrderLine, sumLines } from '@qamariya/contracts/orders';
import { type refundEndpoints, refundRefusals } from '@qamariya/contracts/refunds';
import { addMilliseconds, HOUR_MS } from '@qamariya/contracts/time';

import { attachFiles } from '#modules/media';
import { lockOrder } from '#modules/orders';
import { getSettings } from '#modules/settings';
import { createId, requireRow, type RouteRequest, runTransaction } from '#platform';
import { refunds } from '#schema/refunds';

import { checkEligibility } from './eligibility';
import { calculateCommissionReversal } from './refund-amounts';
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

    const { refundWindowDays, refundResponseHours } = await getSettings(tx);
    const previousRefunds = await selectOrderRefunds(tx, order.id);
    const { refundable, refusal } = checkEligibility(order, previousRefunds, {
      now: tx.now,
      refundWindowDays,
    });
    if (refusal) throw refusal;

    const items = selectRequestedLines(refundable.items, body.items);
    const amount = sumLines(items);
    const previousAmount = sumLines(order.items) - sumLines(refundable.items);
    if (order.codCollected !== null && previousAmount + amount > order.codCollected)
      throw refundRefusals.exceedsCash({ remaining: order.codCollected - previousAmount });
    // An order has one open request at most, so the share cannot change before it is paid.
    const traderShare = amount - calculateCommissionReversal(order, previousAmount, amount);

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
          amount,
          traderShare,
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
