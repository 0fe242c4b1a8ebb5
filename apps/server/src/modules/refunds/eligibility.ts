import type { Refusal } from '@qamariya/contracts/http';
import type { OrderLine } from '@qamariya/contracts/orders';
import { isRefundOpen, refundRefusals } from '@qamariya/contracts/refunds';
import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';
import { and, eq, gt, isNotNull } from 'drizzle-orm';

import type { OrderRow } from '#modules/orders';
import { getSettings } from '#modules/settings';
import type { Executor, Transaction } from '#platform';
import { users } from '#schema/identity';
import { orders } from '#schema/orders';

import { calculateMaxAmount, listRemainingLines } from './refund-amounts';
import type { RefundRow } from './refund-rows';

const MAX_REQUESTS_PER_ORDER = 10;

type Eligibility =
  | { refundable: { items: OrderLine[]; maxAmount: number; until: Date }; refusal?: never }
  | { refundable: null; refusal: Refusal };

export async function hasRefundableSales(tx: Transaction, traderId: string): Promise<boolean> {
  const { refundWindowDays } = await getSettings(tx);
  const windowStart = addMilliseconds(tx.now, -refundWindowDays * DAY_MS);
  const isRefundableSale = and(eq(orders.traderId, traderId), gt(orders.deliveredAt, windowStart));
  return (await tx.$count(orders, isRefundableSale)) > 0;
}

async function isAccountClosed(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(users, and(eq(users.id, userId), isNotNull(users.closedAt)))) > 0;
}

/** Returns what the buyer of `order` can request at `now`, or the refusal that says why nothing. */
export async function checkEligibility(
  executor: Executor,
  order: OrderRow,
  previousRefunds: readonly RefundRow[],
  now: Date
): Promise<Eligibility> {
  if (order.deliveredAt === null)
    return { refundable: null, refusal: refundRefusals.notDelivered() };
  if (previousRefunds.some(isRefundOpen))
    return { refundable: null, refusal: refundRefusals.alreadyOpen() };
  if (previousRefunds.length >= MAX_REQUESTS_PER_ORDER)
    return { refundable: null, refusal: refundRefusals.tooManyRequests() };

  const { refundWindowDays } = await getSettings(executor);
  const until = addMilliseconds(order.deliveredAt, refundWindowDays * DAY_MS);
  // A trader's account closes after the window, which a raised setting must not reopen.
  if (now > until || (await isAccountClosed(executor, order.traderId)))
    return { refundable: null, refusal: refundRefusals.windowClosed() };

  const refundedLines = previousRefunds
    .filter(({ status }) => status === 'refunded')
    .flatMap((refund) => refund.items);
  const items = listRemainingLines(order, refundedLines);
  if (items.length === 0) return { refundable: null, refusal: refundRefusals.exceedsOrder() };

  const maxAmount = calculateMaxAmount(order, previousRefunds);
  if (maxAmount === 0) return { refundable: null, refusal: refundRefusals.exceedsCash() };
  return { refundable: { items, maxAmount, until } };
}
