import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { walletDayTotals } from '#schema/books';

export const personalData: PersonalDataPolicy = {
  name: 'wallet-day-totals',
  tables: [walletDayTotals],
  exportData: (executor, user) =>
    executor.select().from(walletDayTotals).where(eq(walletDayTotals.ownerId, user.id)),
};
