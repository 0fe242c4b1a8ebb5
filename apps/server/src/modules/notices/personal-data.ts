import { eq, or } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { notices } from '#schema/notices';

export const personalData: PersonalDataPolicy = {
  name: 'notices',
  tables: [notices],
  exportData: (executor, user) =>
    executor
      .select({ text: notices.text, createdAt: notices.createdAt })
      .from(notices)
      .where(eq(notices.userId, user.id)),
  eraseData: (tx, user) =>
    tx.delete(notices).where(or(eq(notices.userId, user.id), eq(notices.mentionedUserId, user.id))),
};
