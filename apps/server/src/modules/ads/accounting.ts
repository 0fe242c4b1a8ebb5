import { sql } from 'drizzle-orm';

import { type ActivitySource, buildSum, type Holding, requireRow } from '#platform';
import { ads } from '#schema/ads';

import { isAdOpen } from './ad-rows';

/** An open ad shows its held budget, and a closed one what it cost. */
export const activitySources: ActivitySource[] = [
  {
    kind: 'ad',
    table: ads,
    userId: ads.advertiserId,
    id: ads.id,
    createdAt: ads.createdAt,
    amount: sql`-coalesce(nullif(${ads.chargedAmount}, 0), ${ads.budget})`,
    currency: sql`'YER'`,
    status: sql`case when ${isAdOpen} then 'pending'
      when ${ads.chargedAmount} = 0 then 'cancelled' else 'completed' end`,
    selectCounterparty: () => ads.title,
  },
];

export const holdings: Holding[] = [
  {
    account: 'ad_budgets',
    async sumOpenItems(executor) {
      const { amount } = requireRow(
        await executor
          .select({ amount: buildSum(ads.budget) })
          .from(ads)
          .where(isAdOpen)
      );
      return [{ amount, currency: 'YER' }];
    },
  },
];
