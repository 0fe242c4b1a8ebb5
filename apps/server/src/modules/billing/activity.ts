import { sql } from 'drizzle-orm';

import type { ActivitySource } from '#platform';
import { billPayments } from '#schema/billing';

export const activitySources: ActivitySource[] = billPayments.kind.enumValues.map((kind) => ({
  kind,
  table: billPayments,
  filter: sql`${billPayments.kind} = ${kind}`,
  id: billPayments.id,
  userId: billPayments.userId,
  createdAt: billPayments.createdAt,
  amount: sql`-${billPayments.amount}`,
  currency: sql`'YER'`,
  status: sql`case ${billPayments.status} when 'success' then 'completed' else ${billPayments.status} end`,
  selectCounterparty: (language) => sql`${billPayments.providerName} ->> ${language}::text`,
}));
