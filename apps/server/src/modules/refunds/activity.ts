import { sql } from 'drizzle-orm';

import { buildShopName } from '#modules/catalog';
import type { ActivitySource } from '#platform';
import { shops } from '#schema/catalog';
import { refunds } from '#schema/refunds';

const commonColumns = {
  table: refunds,
  id: refunds.id,
  refId: refunds.orderId,
  createdAt: refunds.closedAt,
  currency: sql`'YER'`,
};

export const activitySources: ActivitySource[] = [
  {
    ...commonColumns,
    kind: 'refund_received',
    filter: sql`${refunds.status} = 'refunded'`,
    userId: refunds.buyerId,
    amount: refunds.amount,
    selectCounterparty: (language) =>
      sql`(select ${buildShopName(language)} from ${shops} where ${shops.ownerId} = ${refunds.traderId})`,
  },
  {
    ...commonColumns,
    kind: 'refund_paid',
    filter: sql`${refunds.decidedBy} = 'trader'`,
    userId: refunds.traderId,
    amount: sql`-${refunds.traderShare}`,
    selectCounterparty: () => refunds.orderNumber,
  },
];
