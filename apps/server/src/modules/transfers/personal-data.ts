import { eq, or, type SQL } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { transfers } from '#schema/transfers';

function involvesUser(userId: string): SQL | undefined {
  return or(eq(transfers.fromUserId, userId), eq(transfers.toUserId, userId));
}

export const personalData: PersonalDataPolicy = {
  name: 'transfers',
  tables: [transfers],
  exportData: (executor, user) =>
    Promise.resolve(
      streamRows(
        executor.select().from(transfers),
        getCreationKey(transfers),
        eq(transfers.fromUserId, user.id),
        eq(transfers.toUserId, user.id)
      )
    ),
  eraseData: (tx, user) => tx.update(transfers).set({ note: '' }).where(involvesUser(user.id)),
};
