import { and, isNotNull, sql } from 'drizzle-orm';

import { buildShopName } from '#modules/catalog';
import type { ActivitySource } from '#platform';
import { shops } from '#schema/catalog';
import { buildActivityStatus, debtPayments, orders } from '#schema/orders';

import { EARNINGS } from './escrow';
import { IS_NOT_CANCELLED } from './order-rows';

const commonColumns = { table: orders, id: orders.id, currency: sql`'YER'` };

export const activitySources: ActivitySource[] = [
  {
    ...commonColumns,
    kind: 'purchase',
    // A cash order moves nothing in the buyer's wallet.
    filter: sql`${orders.payMethod} = 'wallet'`,
    userId: orders.buyerId,
    createdAt: orders.createdAt,
    amount: sql`-${orders.total}`,
    status: buildActivityStatus(orders.status),
    selectCounterparty: (language) =>
      sql`(select ${buildShopName(language)} from ${shops} where ${shops.id} = ${orders.shopId})`,
  },
  {
    ...commonColumns,
    kind: 'sale',
    filter: and(IS_NOT_CANCELLED, isNotNull(orders.settledAt)),
    userId: orders.traderId,
    createdAt: orders.settledAt,
    amount: sql`${EARNINGS} - ${orders.debtRepaid}`,
    selectCounterparty: () => orders.number,
  },
  {
    kind: 'debt_payment',
    table: debtPayments,
    id: debtPayments.id,
    userId: debtPayments.traderId,
    createdAt: debtPayments.createdAt,
    amount: sql`-${debtPayments.amount}`,
    currency: commonColumns.currency,
  },
];
