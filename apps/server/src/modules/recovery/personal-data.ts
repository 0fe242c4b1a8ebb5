import { eq } from 'drizzle-orm';

import { releaseFiles } from '#modules/media';
import type { PersonalDataPolicy, Transaction } from '#platform';
import { recoveries, recoveryChallenges } from '#schema/recovery';

const { accountPhone, phone, videoRef, status, reason, createdAt } = recoveries;

export async function eraseRecoveries(tx: Transaction, user: { id: string }): Promise<void> {
  await tx.delete(recoveryChallenges).where(eq(recoveryChallenges.userId, user.id));
  const rows = await tx
    .delete(recoveries)
    .where(eq(recoveries.userId, user.id))
    .returning({ videoRef });
  releaseFiles(
    tx,
    rows.map((row) => row.videoRef)
  );
}

export const personalData: PersonalDataPolicy = {
  name: 'recoveries',
  tables: [recoveries, recoveryChallenges],
  exportData: (executor, user) =>
    executor
      .select({ accountPhone, phone, videoRef, status, reason, createdAt })
      .from(recoveries)
      .where(eq(recoveries.userId, user.id)),
  eraseData: eraseRecoveries,
};
