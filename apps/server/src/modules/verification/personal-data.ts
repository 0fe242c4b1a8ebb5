import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { verificationCases } from '#schema/verification';

export const personalData: PersonalDataPolicy = {
  name: 'verification',
  tables: [verificationCases],
  exportData: (executor, user) =>
    executor.select().from(verificationCases).where(eq(verificationCases.userId, user.id)),
  eraseData: (tx, user) =>
    tx.delete(verificationCases).where(eq(verificationCases.userId, user.id)),
};
