import { formatMoney } from '@qamariya/contracts/money';
import { sql } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import { sendNotice } from '#modules/notices';
import type { Transaction } from '#platform';
import { orders } from '#schema/orders';

import { type OrderRow, updateOrder } from './order-rows';
import { repayTraderDebt } from './trader-debt';

/** What the trader earns from an order: the goods less the commission. */
export function calculateEarnings({ total, deliveryFee, commission }: OrderRow): number {
  return total - deliveryFee - commission;
}

/** `calculateEarnings` as an SQL expression. */
export const EARNINGS = sql`${orders.total} - ${orders.deliveryFee} - ${orders.commission}`;

interface Payout {
  /** What reached the trader's wallet. */
  proceeds: number;
  debtRepaid: number;
}

function notifyPayout(tx: Transaction, order: OrderRow, { proceeds, debtRepaid }: Payout): void {
  const { number } = order;
  const text = {
    en: `${formatMoney(proceeds, 'YER', 'en')} from order ${number} is in your wallet`,
    ar: `أُضيف إلى محفظتك ${formatMoney(proceeds, 'YER', 'ar')} من الطلب ${number}`,
  };
  if (debtRepaid > 0) {
    text.en += `, after ${formatMoney(debtRepaid, 'YER', 'en')} owed for refunds`;
    text.ar += ` بعد خصم ${formatMoney(debtRepaid, 'YER', 'ar')} عن استردادات سابقة`;
  }
  sendNotice(tx, { userId: order.traderId, kind: 'money', text, path: `/orders/${order.id}` });
}

/** Splits the total of `order`, held in `sourceAccount`, into fees, repaid debt and proceeds. */
export async function payProceeds(
  tx: Transaction,
  order: OrderRow,
  sourceAccount: 'order_escrow' | 'unmatched_cash'
): Promise<Payout> {
  const { traderId } = order;
  const earnings = calculateEarnings(order);
  const debtRepaid = await repayTraderDebt(tx, traderId, earnings);
  const payout = { proceeds: earnings - debtRepaid, debtRepaid };
  postEntries(tx, {
    kind: 'sale',
    refId: order.id,
    currency: 'YER',
    entries: [
      { account: sourceAccount, amount: -order.total },
      { account: 'wallet', ownerId: traderId, amount: payout.proceeds },
      { account: 'trader_debt', ownerId: traderId, amount: debtRepaid, kind: 'debt' },
      { account: 'fees', amount: order.commission, kind: 'commission' },
      { account: 'fees', amount: order.deliveryFee, kind: 'delivery' },
    ],
  });
  notifyPayout(tx, order, payout);
  return payout;
}

/** Pays the trader, once, when the order is delivered and its escrow holds the whole total. */
export async function payTraderIfDue(tx: Transaction, order: OrderRow): Promise<OrderRow> {
  const { total, escrowAmount } = order;
  if (order.status !== 'delivered' || order.settledAt !== null || escrowAmount < total)
    return order;

  const { debtRepaid } = await payProceeds(tx, order, 'order_escrow');
  return updateOrder(tx, order, {
    escrowAmount: escrowAmount - total,
    debtRepaid,
    settledAt: tx.now,
  });
}

const FUNDING_SOURCES = {
  collected_cash: { account: 'courier_cash', isPaidByBuyer: true },
  late_report: { account: 'unmatched_cash', isPaidByBuyer: true },
  courier_charge: { account: 'courier_cash', isPaidByBuyer: false },
  company_loss: { account: 'losses', isPaidByBuyer: false },
} as const;

export type EscrowFunding = { amount: number } & (
  | { source: 'collected_cash' | 'courier_charge'; courierId: string }
  | { source: 'late_report' | 'company_loss'; courierId?: never }
);

/**
 * Moves `amount` into the escrow of a cash order, and pays the trader if that completes the total of
 * a delivered order. Only what the buyer paid counts towards `codCollected`.
 */
export function fundEscrow(
  tx: Transaction,
  order: OrderRow,
  { source, courierId, amount }: EscrowFunding
): Promise<OrderRow> {
  const { account, isPaidByBuyer } = FUNDING_SOURCES[source];
  postEntries(tx, {
    kind: 'cash_collection',
    refId: order.id,
    currency: 'YER',
    entries: [
      { account, ownerId: courierId, amount: -amount },
      { account: 'order_escrow', amount },
    ],
  });
  const collectedAmount = isPaidByBuyer ? amount : 0;
  const fundedOrder = updateOrder(tx, order, {
    escrowAmount: order.escrowAmount + amount,
    codCollected: (order.codCollected ?? 0) + collectedAmount,
  });
  return payTraderIfDue(tx, fundedOrder);
}

/** Returns whatever the order's escrow holds to the buyer's wallet. */
export function refundEscrow(tx: Transaction, order: OrderRow): OrderRow {
  if (order.escrowAmount === 0) return order;
  postEntries(tx, {
    kind: 'refund',
    refId: order.id,
    currency: 'YER',
    entries: [
      { account: 'order_escrow', amount: -order.escrowAmount },
      { account: 'wallet', ownerId: order.buyerId, amount: order.escrowAmount },
    ],
  });
  return updateOrder(tx, order, { escrowAmount: 0 });
}
