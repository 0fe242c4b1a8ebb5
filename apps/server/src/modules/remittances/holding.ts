import { sum } from 'drizzle-orm';

import type { Holding } from '#platform';
import { remittances } from '#schema/remittances';

import { remittanceFilters } from './filters';

export const payableHolding: Holding = {
  account: 'remittances_payable',
  sumOpenItems: (executor) =>
    executor
      .select({ currency: remittances.currency, amount: sum(remittances.amount).mapWith(Number) })
      .from(remittances)
      .where(remittanceFilters.open)
      .groupBy(remittances.currency),
};
