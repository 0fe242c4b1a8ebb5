import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { recoveries, recoveryChallenges } from '#schema/recovery';

const { accountPhone, phone, videoRef, status, reason, createdAt } = recoveries;

export const personalData: PersonalDataPolicy = {
  name: 'recoveries',
  tables: [recoveries, recoveryChallenges],
  exportData: (executor, user) =>
    executor
      .select({ accountPhone, phone, videoRef, status, reason, createdAt })
      .from(recoveries)
      .where(eq(recoveries.userId, user.id)),
  async eraseData(tx, user) {
    await tx.delete(recoveryChallenges).where(eq(recoveryChallenges.userId, user.id));
    await tx.delete(recoveries).where(eq(recoveries.userId, user.id));
  },
};
