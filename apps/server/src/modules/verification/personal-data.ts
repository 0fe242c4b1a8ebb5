import { eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { verificationCases as cases, verificationDrafts as drafts } from '#schema/verification';

import { findDraft, listCases, presentApplication } from './applications';

export const personalData: PersonalDataPolicy = {
  name: 'verification',
  tables: [cases, drafts],
  async exportData(executor, user, keyring) {
    const [userCases, draft] = await Promise.all([
      listCases(executor, user.id),
      findDraft(executor, user.id),
    ]);
    return {
      draft: draft && presentApplication(keyring, draft),
      cases: userCases.map((row) => {
        const { status, reason, requestedItem, createdAt, decidedAt } = row;
        return {
          ...presentApplication(keyring, row),
          status,
          reason,
          requestedItem,
          createdAt,
          decidedAt,
        };
      }),
    };
  },
  async eraseData(tx, user) {
    await tx.delete(drafts).where(eq(drafts.userId, user.id));
    await tx.delete(cases).where(eq(cases.userId, user.id));
  },
};
