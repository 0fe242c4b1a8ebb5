import { formatMoney } from '@qamariya/contracts/money';
import { and, eq, isNotNull, or } from 'drizzle-orm';

import type { ClosureBlocker, PersonalDataPolicy } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { addresses, debtPayments, orders, traderDebts } from '#schema/orders';

import { listAddresses } from './addresses';
import { IS_UNSETTLED } from './order-rows';
import { getTraderDebt } from './trader-debt';

const { id, number, status, items, total, payMethod, cancelReason, createdAt } = orders;
const exportedColumns = { id, number, status, items, total, payMethod, cancelReason, createdAt };

export const personalData: PersonalDataPolicy = {
  name: 'orders',
  tables: [orders, addresses, traderDebts, debtPayments],

  exportData: async (executor, user) => ({
    addresses: await listAddresses(executor, user.id),
    purchases: streamRows(
      executor
        .select({ ...exportedColumns, address: orders.address, note: orders.note })
        .from(orders),
      getCreationKey(orders),
      eq(orders.buyerId, user.id)
    ),
    sales: streamRows(
      executor.select({ ...exportedColumns, commission: orders.commission }).from(orders),
      getCreationKey(orders),
      eq(orders.traderId, user.id)
    ),
    debt: await getTraderDebt(executor, user.id),
    debtPayments: await executor
      .select()
      .from(debtPayments)
      .where(eq(debtPayments.traderId, user.id)),
  }),

  async listClosureBlockers(tx, user) {
    const [purchaseCount, saleCount, debt] = await Promise.all([
      tx.$count(orders, and(eq(orders.buyerId, user.id), IS_UNSETTLED)),
      tx.$count(orders, and(eq(orders.traderId, user.id), IS_UNSETTLED)),
      getTraderDebt(tx, user.id),
    ]);
    const blockers: ClosureBlocker[] = [];
    if (purchaseCount > 0)
      blockers.push({
        code: 'open_orders',
        text: { en: 'You have orders that are not finished', ar: 'لديك طلبات لم تكتمل بعد' },
        path: '/orders',
      });
    if (saleCount > 0)
      blockers.push({
        code: 'open_sales',
        text: {
          en: 'Your shop has orders that are not finished',
          ar: 'لدى متجرك طلبات لم تكتمل بعد',
        },
        path: '/shop',
      });
    if (debt > 0)
      blockers.push({
        code: 'trader_debt',
        text: {
          en: `Your shop owes ${formatMoney(debt, 'YER', 'en')} for refunds`,
          ar: `على متجرك ${formatMoney(debt, 'YER', 'ar')} عن استردادات سابقة`,
        },
        path: '/shop',
      });
    return blockers;
  },

  listSharedRecords: (tx, user) =>
    tx
      .select({ id: orders.id })
      .from(orders)
      .where(or(eq(orders.buyerId, user.id), eq(orders.traderId, user.id))),

  eraseData: (tx, user) =>
    Promise.all([
      tx.delete(addresses).where(eq(addresses.userId, user.id)),
      tx
        .update(orders)
        .set({ address: null, note: '', cancelReason: null })
        .where(eq(orders.buyerId, user.id)),
      tx
        .update(orders)
        .set({ cancelReason: null })
        .where(and(eq(orders.traderId, user.id), isNotNull(cancelReason))),
    ]),
};
