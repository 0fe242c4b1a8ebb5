import { and, eq, isNull, or, type SQL } from 'drizzle-orm';

import type { ClosureBlocker, PersonalDataPolicy } from '#platform';
import { refunds } from '#schema/refunds';

import { hasRefundableSales } from './eligibility';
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
    const openRefunds = await tx
      .select()
      .from(refunds)
      .where(and(involvesUser(user.id), isNull(refunds.closedAt)));
    const blockers = openRefunds.map(({ orderId, orderNumber }) => ({
      code: 'open_refund',
      text: {
        en: `The refund request for order ${orderNumber} is still open`,
        ar: `استرداد الطلب ${orderNumber} لم يُحسم بعد`,
      },
      path: `/orders/${orderId}`,
    }));
    return (await hasRefundableSales(tx, user.id)) ? [...blockers, REFUNDABLE_SALES] : blockers;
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
