import { sql } from 'drizzle-orm';

import type { ActivitySource } from '#platform';
import { billPayments, buildActivityStatus } from '#schema/billing';

export const activitySources: ActivitySource[] = billPayments.kind.enumValues.map((kind) => ({
  kind,
  table: billPayments,
  filter: sql`${billPayments.kind} = ${kind}`,
  id: billPayments.id,
  userId: billPayments.userId,
  createdAt: billPayments.createdAt,
  amount: sql`-${billPayments.amount}`,
  currency: sql`'YER'`,
  status: buildActivityStatus(billPayments.status),
  selectCounterparty: (language) => sql`${billPayments.providerName} ->> ${language}::text`,
}));
