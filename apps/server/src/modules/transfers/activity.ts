import { sql } from 'drizzle-orm';

import { selectUserName } from '#modules/identity';
import type { ActivitySource } from '#platform';
import { transfers } from '#schema/transfers';

const commonColumns = {
  table: transfers,
  id: transfers.id,
  createdAt: transfers.createdAt,
  currency: transfers.currency,
};

export const activitySources: ActivitySource[] = [
  {
    ...commonColumns,
    kind: 'transfer_sent',
    userId: transfers.fromUserId,
    amount: sql`-${transfers.amount}`,
    selectCounterparty: (language) => selectUserName(transfers.toUserId, language),
    masksCounterparty: true,
  },
  {
    ...commonColumns,
    kind: 'transfer_received',
    userId: transfers.toUserId,
    amount: transfers.amount,
    selectCounterparty: (language) => selectUserName(transfers.fromUserId, language),
  },
];
