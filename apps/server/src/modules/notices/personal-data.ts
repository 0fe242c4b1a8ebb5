import { eq, or } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { inboxStates, notices } from '#schema/notices';

import { getInboxState } from './inbox-state';

export const personalData: PersonalDataPolicy = {
  name: 'notices',
  tables: [notices, inboxStates],
  exportData: async (executor, user) => ({
    mutedKinds: (await getInboxState(executor, user.id)).mutedKinds,
    notices: streamRows(
      executor.select({ ...getCreationKey(notices), text: notices.text }).from(notices),
      getCreationKey(notices),
      eq(notices.userId, user.id)
    ),
  }),
  async eraseData(tx, user) {
    await tx.delete(inboxStates).where(eq(inboxStates.userId, user.id));
    await tx
      .delete(notices)
      .where(or(eq(notices.userId, user.id), eq(notices.mentionedUserId, user.id)));
  },
};
