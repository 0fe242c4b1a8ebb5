import { addMilliseconds, DAY_MS } from '@qamariya/contracts/time';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';

import { getSettings } from '#modules/settings';
import type { ClosureBlocker, PersonalDataPolicy } from '#platform';
import { orders } from '#schema/orders';
import { refunds } from '#schema/refunds';

import { presentRefund } from './refund-rows';

const REFUNDABLE_SALES: ClosureBlocker = {
  code: 'refundable_sales',
  text: {
    en: 'Buyers can still ask your shop for a refund of recent orders',
    ar: 'لم تنتهِ بعد مهلة الاسترداد لآخر مبيعات متجرك',
  },
  path: '/shop/sales',
};

function involvesUser(userId: string): SQL | undefined {
  return or(eq(refunds.buyerId, userId), eq(refunds.traderId, userId));
}

export const personalData: PersonalDataPolicy = {
  name: 'refunds',
  tables: [refunds],

  async exportData(executor, user) {
    const rows = await executor.select().from(refunds).where(involvesUser(user.id));
    return rows.map((refund) =>
      presentRefund(refund, refund.buyerId === user.id ? 'buyer' : 'trader')
    );
  },

  async listClosureBlockers(tx, user) {
    const { refundWindowDays } = await getSettings(tx);
    const windowStart = addMilliseconds(tx.now, -refundWindowDays * DAY_MS);
    const [openRefunds, refundableSaleCount] = await Promise.all([
      tx
        .select()
        .from(refunds)
        .where(and(involvesUser(user.id), isNull(refunds.closedAt))),
      tx.$count(orders, and(eq(orders.traderId, user.id), gt(orders.deliveredAt, windowStart))),
    ]);
    const blockers = openRefunds.map(({ orderId, orderNumber }) => ({
      code: 'open_refund',
      text: {
        en: `The refund request for order ${orderNumber} is still open`,
        ar: `استرداد الطلب ${orderNumber} لم يُحسم بعد`,
      },
      path: `/orders/${orderId}`,
    }));
    return refundableSaleCount > 0 ? [...blockers, REFUNDABLE_SALES] : blockers;
  },

  listSharedRecords: (tx, user) =>
    tx.select({ id: refunds.id }).from(refunds).where(involvesUser(user.id)),

  eraseData: (tx, user) =>
    Promise.all([
      tx
        .update(refunds)
        .set({ reason: '', traderNote: null, operatorNote: null })
        .where(involvesUser(user.id)),
      tx.update(refunds).set({ photos: [] }).where(eq(refunds.buyerId, user.id)),
    ]),
};
