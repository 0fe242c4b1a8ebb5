import { sql } from 'drizzle-orm';

import type { ActivitySource } from '#platform';
import { exchanges } from '#schema/exchange';

const commonColumns = {
  table: exchanges,
  refId: exchanges.id,
  userId: exchanges.userId,
  createdAt: exchanges.createdAt,
};

export const activitySources: ActivitySource[] = [
  {
    ...commonColumns,
    kind: 'exchange_sold',
    id: exchanges.id,
    amount: sql`-${exchanges.fromAmount}`,
    currency: exchanges.fromCurrency,
  },
  {
    ...commonColumns,
    kind: 'exchange_bought',
    id: exchanges.creditId,
    amount: exchanges.toAmount,
    currency: exchanges.toCurrency,
  },
];
