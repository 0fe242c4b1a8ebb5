import { sql } from 'drizzle-orm';

import { selectBranchName } from '#modules/branches';
import type { ActivitySource } from '#platform';
import { buildActivityStatus, cashOperations } from '#schema/cash-desk';

import { matchesType } from './operation-rows';
import { isCompletedReversal } from './receipts';

const commonColumns: Omit<ActivitySource, 'kind' | 'amount'> = {
  table: cashOperations,
  id: cashOperations.id,
  userId: cashOperations.userId,
  createdAt: cashOperations.createdAt,
  currency: cashOperations.currency,
  status: buildActivityStatus(cashOperations.status),
  selectCounterparty: (language) => selectBranchName(cashOperations.branchId, language),
};
const debitAmount = sql`-${cashOperations.amount}`;

export const activitySources: ActivitySource[] = [
  {
    ...commonColumns,
    kind: 'deposit',
    filter: matchesType('deposit'),
    amount: cashOperations.amount,
  },
  { ...commonColumns, kind: 'deposit_reversal', filter: isCompletedReversal, amount: debitAmount },
  { ...commonColumns, kind: 'withdrawal', filter: matchesType('withdrawal'), amount: debitAmount },
];
