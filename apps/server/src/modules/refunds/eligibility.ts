import type { Refusal } from '@qamariya/contracts/http';
import type { OrderLine } from '@qamariya/contracts/orders';
import { isRefundOpen, refundRefusals } from '@qamariya/contracts/refunds';
import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';

import type { OrderRow } from '#modules/orders';

import { listRemainingLines } from './refund-amounts';
import type { RefundRow } from './refund-rows';

const MAX_REQUESTS_PER_ORDER = 10;

type Eligibility =
  | { refundable: { items: OrderLine[]; until: Date }; refusal?: never }
  | { refundable: null; refusal: Refusal };

/** Returns what the buyer of `order` can request at `now`, or the refusal that says why nothing. */
export function checkEligibility(
  order: OrderRow,
  previousRefunds: readonly RefundRow[],
  { now, refundWindowDays }: { now: Date; refundWindowDays: number }
): Eligibility {
  if (order.deliveredAt === null)
    return { refundable: null, refusal: refundRefusals.notDelivered() };
  if (previousRefunds.some(isRefundOpen))
    return { refundable: null, refusal: refundRefusals.alreadyOpen() };
  if (previousRefunds.length >= MAX_REQUESTS_PER_ORDER)
    return { refundable: null, refusal: refundRefusals.tooManyRequests() };

  const until = addMilliseconds(order.deliveredAt, refundWindowDays * DAY_MS);
  if (now > until) return { refundable: null, refusal: refundRefusals.windowClosed() };

  const refundedLines = previousRefunds
    .filter(({ status }) => status === 'refunded')
    .flatMap((refund) => refund.items);
  const items = listRemainingLines(order, refundedLines);
  if (items.length === 0) return { refundable: null, refusal: refundRefusals.exceedsOrder() };
  return { refundable: { items, until } };
}
